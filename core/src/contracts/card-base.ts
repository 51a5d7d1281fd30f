import { z } from 'zod';
import { Day } from './common';

/** What every card has. A saved card is a record: it keeps the figures that the agent saw, and renders offline. */
export const CardBase = z.object({
  resultIds: z.array(z.string()),
  summary: z.string(),
  /** All matches, not just the ids shown. */
  total: z.int(),
  /** The day on which the MLS data was last current. */
  dataDate: Day,
});
