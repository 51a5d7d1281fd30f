import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

/** Hides a covered screen from the keyboard and screen readers, but keeps its layout and scroll position. */
export function ScreenLayer({ children }: { children: ReactElement }) {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ display: 'flex', flex: 1, minHeight: 0, visibility }}>{children}</div>;
}
