import { EmptyState } from '@/components/ui';
import type { PdfFile } from '@/services/pdfFile.types';
import { size } from '@/theme';

const FRAME = { flex: 1, alignSelf: 'center', width: '100%', maxWidth: size.content, border: 0 };

export function PdfViewer({ file }: { file: PdfFile }) {
  if (!navigator.pdfViewerEnabled) {
    return (
      <EmptyState
        icon="document-text-outline"
        title="Your PDF is ready"
        text="This browser can’t show it here. Download it to read or send it."
      />
    );
  }
  return <iframe title={file.fileName} src={`${file.uri}#toolbar=0&view=FitH`} style={FRAME} />;
}
