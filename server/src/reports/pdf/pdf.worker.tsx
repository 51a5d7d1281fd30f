import { renderToBuffer } from '@react-pdf/renderer';
import type { Content, Pictures } from '../content';
import { typeset } from './fonts';
import { MarketDocument } from './market-document';
import { Materials } from './materials';
import { PricingDocument } from './pricing/document';
import { SearchDocument } from './search-document';

export interface PdfTask {
  content: Content;
  pictures: Pictures;
}

function documentOf(content: Content) {
  switch (content.kind) {
    case 'comps':
      return <PricingDocument report={content} />;
    case 'search':
      return <SearchDocument search={content} />;
    case 'stats':
      return <MarketDocument report={content} />;
  }
}

export default async function renderPdf(task: PdfTask): Promise<Uint8Array> {
  const { content, fontFamily } = await typeset(task.content);
  return renderToBuffer(
    <Materials value={{ fontFamily, pictures: task.pictures }}>{documentOf(content)}</Materials>,
  );
}
