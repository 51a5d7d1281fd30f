import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';

const CONFIRM_MS = 2000;

/** `copied` is true for a moment after text has reached the clipboard. */
export function useCopy() {
  const [copied, setCopied] = useState(false);
  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(() => setCopied(false), CONFIRM_MS);
    return () => clearTimeout(timer);
  }, [copied]);
  return { copied, copy: (text: string) => void setStringAsync(text).then(setCopied) };
}
