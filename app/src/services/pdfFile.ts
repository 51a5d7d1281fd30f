import type { PdfExport } from '@mls/core/contracts';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { absoluteUrl } from '@/api/client';
import type { PdfAction, PdfFile } from './pdfFile.types';

/** Each export has a folder, so that the file can keep the name that a client will see. */
export async function downloadPdf({ id, url, fileName }: PdfExport & { url: string }): Promise<PdfFile> {
  const folder = new Directory(Paths.cache, 'exports', id);
  folder.create({ intermediates: true, idempotent: true });
  const { uri } = await File.downloadFileAsync(absoluteUrl(url), new File(folder, fileName));
  return {
    uri,
    fileName,
    discard: () => {
      if (folder.exists) folder.delete();
    },
  };
}

/** The main action comes last. */
export const PDF_ACTIONS: PdfAction[] = [
  {
    label: 'Print',
    icon: 'print-outline',
    run: ({ uri }) =>
      printAsync({ uri }).catch((error: unknown) => {
        // iOS rejects when the agent closes the print sheet.
        if (!(error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE'))
          throw error;
      }),
  },
  {
    label: 'Share',
    icon: 'share-outline',
    run: ({ uri, fileName }) =>
      shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName }),
  },
];
