import { IconButton } from '@/components/ui';
import { useCopy } from '@/hooks/useCopy';
import { size } from '@/theme';
import { plainText } from '@/utils/markdown';

export function CopyButton({ text }: { text: string }) {
  const { copied, copy } = useCopy();
  return (
    <IconButton
      icon={copied ? 'checkmark' : 'copy-outline'}
      label={copied ? 'Copied' : 'Copy reply'}
      tone={copied ? 'good' : 'faint'}
      size={size.iconSmall}
      onPress={() => copy(plainText(text))}
    />
  );
}
