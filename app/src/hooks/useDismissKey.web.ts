import { useEffect, useEffectEvent } from 'react';

/** Escape closes what is on top. A dialog closes itself, and what is under it stays. */
export function useDismissKey(dismiss: () => void) {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const dialogs = document.querySelectorAll('[aria-modal="true"]');
    if (event.key === 'Escape' && dialogs.length <= 1) dismiss();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
