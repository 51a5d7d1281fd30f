import { z } from 'zod';
import { CompsCard } from './comps';
import { ListingsCard } from './search';

export const Card = z.discriminatedUnion('type', [ListingsCard, CompsCard]);
export type Card = z.infer<typeof Card>;
