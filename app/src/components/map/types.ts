import type { Point } from '@mls/core/contracts';

export type PinKind = 'comp' | 'excluded' | 'active' | 'pending' | 'expired';

export interface MapPin {
  key: string;
  point: Point;
  kind: PinKind;
  /** A character or two, drawn on the pin. */
  mark?: string;
  title: string;
}

export interface HomeMapProps {
  /** What a screen reader says. */
  label: string;
  /** The middle of the map and of its distance rings. */
  center: Point;
  /** Where the home's own pin stands, if anywhere. */
  home: Point | null;
  pins?: MapPin[];
  /** Given while the home's pin may be moved. */
  onMove?: (point: Point) => void;
}
