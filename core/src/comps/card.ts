import type { CompsCard, CompSet, CompsQuery } from '../contracts';
import { formatRange } from './labels';

export function compsCard(compSet: CompSet, queryParams: CompsQuery): CompsCard {
  const { comps, subjectAddress, dataDate } = compSet;
  const included = comps.filter((comp) => comp.included).length;
  return {
    type: 'comps',
    queryParams,
    resultIds: comps.map(({ listingKey }) => listingKey),
    total: comps.length,
    summary: `Comps for ${subjectAddress}: ${included} of ${comps.length} included, suggested range ${formatRange(compSet) ?? 'none'}`,
    dataDate,
    data: { compSet },
  };
}
