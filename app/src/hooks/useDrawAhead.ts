import { startTransition, useState } from 'react';
import { size } from '@/theme';

/** Props for a list that paints the rows in view first, and only then draws those beyond the screen's edges. */
export function useDrawAhead() {
  const [painted, setPainted] = useState(false);
  return {
    drawDistance: painted ? size.drawAhead : 0,
    onLoad: () => requestAnimationFrame(() => startTransition(() => setPainted(true))),
  };
}
