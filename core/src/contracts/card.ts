import { z } from 'zod';
import { ListingsCard } from './search';

export const Card = z.discriminatedUnion('type', [ListingsCard]);
export type Card = z.infer<typeof Card>;
