import { type Criteria, PLACE_FIELDS } from '../../contracts';
import type { Message, Span } from '../text/message';
import { phrases, wordSet } from '../text/phrases';
import { type Feature, type FeatureMention, FIELD_NAMES } from './features';
import type { NameMention } from './names';
import type { Quantity } from './quantities';
import { readStances, type Stance } from './stances';

/** A place, person or feature, and what the agent wants done with it. */
export interface Wish extends Span {
  feature: Feature;
  stance: Stance;
  /** Joined to the mention before it by "or" or "and". */
  isAlternative: boolean;
  /** Said in place of what came before: "Lakemont, no wait, Cedar Hollow". */
  isCorrection: boolean;
}

const ANY = phrases('any | all | whatever | every');
const CORRECTION =
  /\b(no,? wait|wait,? no|i meant?|scratch that|make that|or rather|actually|sorry)\W+(make (it|that) |in |an? )?$/i;
const ARTICLE = wordSet('the');

const familyOf = ({ field }: Feature) =>
  PLACE_FIELDS.some((place) => place === field)
    ? 'place'
    : field === 'type' || field === 'status'
      ? field
      : 'feature';

/** Settles what is wanted, unwanted or no longer of interest. */
export function readWishes(
  message: Message,
  names: NameMention[],
  features: FeatureMention[],
  quantities: Quantity[],
) {
  const named = names.map(({ kind, names: found, ...span }): FeatureMention => ({
    ...span,
    feature: { field: kind, values: found.map(({ value }) => value) },
  }));
  // Only "drop the 3 bed" and "no two story" take a stance on a number: "drop it to 400" sets one.
  const counted = quantities.filter(
    ({ from, field }) => ARTICLE.has(message.word(from - 1)) || field === 'stories',
  );
  const fields = message.find(FIELD_NAMES);
  const mentions = readStances(
    message,
    [
      ...[...named, ...features].map((mention) => ({
        ...mention,
        family: familyOf(mention.feature),
        quantity: undefined,
        fields: undefined,
      })),
      ...counted.map((quantity) => ({
        from: quantity.from,
        to: quantity.to,
        family: 'field',
        quantity,
        feature: undefined,
        fields: [quantity.field],
      })),
      ...fields.map(({ value, ...span }) => ({
        ...span,
        family: 'field',
        fields: value,
        feature: undefined,
        quantity: undefined,
      })),
    ].sort((a, b) => a.from - b.from),
  );

  const wishes: Wish[] = [];
  const waived: (keyof Criteria)[] = [];
  const changed = new Map<Quantity, Quantity[]>();
  for (const { feature, quantity, fields: keys, stance, isAlternative, from, to } of mentions) {
    const isUnwanted = stance !== 'want' && stance !== 'add';
    if (feature) {
      const start = message.tokens[from]?.start ?? 0;
      wishes.push({
        from,
        to,
        feature,
        stance,
        isAlternative,
        isCorrection: CORRECTION.test(message.text.slice(Math.max(0, start - 30), start)),
      });
    } else if (quantity?.field === 'stories' && stance === 'reject') {
      const { eq = 2 } = quantity.range;
      changed.set(quantity, [{ ...quantity, range: eq === 1 ? { gt: 1 } : { lt: eq }, isAssumed: false }]);
    } else if (isUnwanted || (!quantity && message.before({ from, to }, ANY))) {
      message.claim({ from, to });
      waived.push(...keys);
      if (quantity) changed.set(quantity, []);
    }
  }
  return {
    wishes,
    waived,
    quantities: quantities.flatMap((quantity) => changed.get(quantity) ?? [quantity]),
  };
}
