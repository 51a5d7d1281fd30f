import type { Criteria } from '@mls/core/contracts';
import { joinWords } from '@mls/core/format';
import { pointOf } from '@mls/core/geo';
import { findHome } from '../addresses';
import { AppError } from '../platform/errors';
import type { PlacedCriteria } from './criteria-sql';
import type { Mls } from './mls';

/** Finds the center of a radius search. */
export async function placeCriteria(mls: Mls, { near, ...criteria }: Criteria): Promise<PlacedCriteria> {
  if (!near) return criteria;
  const finding = await findHome(mls, { address: near.address });
  const center = finding.kind === 'found' && pointOf(finding.home);
  if (center) return { ...criteria, near: { center, miles: near.miles } };

  const candidates = finding.kind === 'found' ? finding.alternatives : (finding.answer.candidates ?? []);
  const labels = candidates.map(({ label }) => `“${label}”`);
  const advice =
    labels.length > 0 ? `Ask again with ${joinWords(labels, 'or')}.` : 'Try a city or ZIP instead.';
  throw new AppError('notFound', `I could not place ${near.address}. ${advice}`);
}
