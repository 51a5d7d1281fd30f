import { addressKeys, wordsOf } from '../addresses';
import type { Comp, CompReference } from '../contracts';

type Named = Pick<Comp, 'address' | 'mlsNumber' | 'city' | 'adjustedPrice' | 'included'>;

/** An address's words as its keys spell them, so that "Elm St" finds Elm Street. */
function keyWords(line: string | null) {
  const { houseNumber, streetKey, unit } = addressKeys(line);
  return wordsOf([houseNumber, streetKey, unit].join(' '));
}

function isNamedBy(comp: Named, words: string) {
  const known = new Set([...keyWords(comp.address), ...wordsOf(`${comp.address ?? ''} ${comp.city ?? ''}`)]);
  const isAllKnown = (typed: string[]) => typed.length > 0 && typed.every((word) => known.has(word));
  return (
    comp.mlsNumber.toLowerCase() === words.trim().toLowerCase() ||
    isAllKnown(keyWords(words)) ||
    isAllKnown(wordsOf(words))
  );
}

/** The comps that a reference may mean, among those that `wanted` would change. */
export function compsMeantBy<Each extends Named>(reference: CompReference, comps: Each[], wanted: boolean) {
  if ('rank' in reference) return comps.slice(reference.rank - 1, reference.rank);
  const wouldChange = ({ included }: Each) => included !== wanted;
  if ('extreme' in reference) {
    const byPrice = comps.filter(wouldChange).sort((a, b) => a.adjustedPrice - b.adjustedPrice);
    return reference.extreme === 'lowest' ? byPrice.slice(0, 1) : byPrice.slice(-1);
  }
  const named = comps.filter((comp) => isNamedBy(comp, reference.words));
  return named.some(wouldChange) ? named.filter(wouldChange) : named;
}
