import type { ReactElement } from 'react';

/** On a phone, the navigator itself keeps a covered screen from touch and screen readers. */
export const ScreenLayer = ({ children }: { children: ReactElement }) => children;
