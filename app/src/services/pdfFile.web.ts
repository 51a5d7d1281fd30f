import type { PdfExport } from '@mls/core/contracts';
import { api } from '@/api/client';
import type { PdfAction, PdfFile } from './pdfFile.types';

/** A blob, because the link expires and the preview may stay open. */
export async function downloadPdf({ url, fileName }: PdfExport & { url: string }): Promise<PdfFile> {
  const uri = URL.createObjectURL(await api.blob(url));
  return { uri, fileName, discard: () => URL.revokeObjectURL(uri) };
}

export const PDF_ACTIONS: PdfAction[] = [
  {
    label: 'Download',
    icon: 'download-outline',
    run: ({ uri, fileName }) => {
      Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
      return Promise.resolve();
    },
  },
];
