import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { IconButton } from '@/components/ui';
import { size } from '@/theme';

const CONFIRM_MS = 2000;

export function CopyButton({ text }: { text: string }) {
  const [copied, setCopied] = useState(false);
  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(() => setCopied(false), CONFIRM_MS);
    return () => clearTimeout(timer);
  }, [copied]);

  return (
    <IconButton
      icon={copied ? 'checkmark' : 'copy-outline'}
      label={copied ? 'Copied' : 'Copy reply'}
      tone={copied ? 'good' : 'faint'}
      size={size.iconSmall}
      onPress={() => void setStringAsync(text).then(setCopied)}
    />
  );
}
