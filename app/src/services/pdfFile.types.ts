import type { IconName } from '@/components/ui';

/** A PDF that has been brought to this device. */
export interface PdfFile {
  uri: string;
  fileName: string;
  discard: () => void;
}

export interface PdfAction {
  label: string;
  icon: IconName;
  run: (file: PdfFile) => Promise<void>;
}
