import { createContext } from 'react';
import type { Pictures } from '../content';

/** The fonts and photos that were loaded for the document being made. */
export const Materials = createContext<{ fontFamily: string[]; pictures: Pictures }>({
  fontFamily: [],
  pictures: new Map(),
});
