import { z } from 'zod';
import { CompsCard } from './comps';
import { ProductionCard } from './production';
import { ListingsCard } from './search';
import { StatsCard } from './stats';

export const Card = z.discriminatedUnion('type', [ListingsCard, CompsCard, StatsCard, ProductionCard]);
export type Card = z.infer<typeof Card>;
