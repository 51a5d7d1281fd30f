import type { Match, Message, Span } from '../text/message';
import { phrases } from '../text/phrases';

const LABEL = phrases('{mls,ml,listing} {#,number,no,id} {,#} | mls');
const LABELLED = /^[a-z]{0,4}-?\d{3,}[a-z]?$/i;
const UNLABELLED = /^(?!over|max|min|zip|sub)([a-z]{1,4}\d{5,}|#\d{6,})$/i;

const LONGEST_RUN = 4;

/** Tokens typed without a space between them: "4B", "XK40021". */
export const gluedRun = (message: Message, from: number): Span => ({
  from,
  to: message.runFrom(
    from + 1,
    (at) => at > from + LONGEST_RUN || !message.tokens[at]?.glued || message.word(at) === '/',
  ).to,
});

/** An MLS number, in the form in which addresses are looked up. */
export function mlsNumberAt(message: Message, from: number): Match<string> | undefined {
  const label = message.at(LABEL, from);
  if (!label && !message.tokens[from + 1]?.number) return undefined;
  const start = label?.to ?? from;
  const isSpaced = message.word(start) === 'ml' && message.numberAt(start + 1) !== undefined;
  const span = isSpaced ? { from: start, to: start + 2 } : gluedRun(message, start);
  const id = message.quote(span).replaceAll(' ', '');
  const isZipOrYear = label?.to === from + 1 && /^\d{4,5}$/.test(id);
  if (isZipOrYear || id.length > 20 || !(label ? LABELLED : UNLABELLED).test(id)) return undefined;
  return { from, to: span.to, value: /^[a-z]+\d{5,}/i.test(id) ? id : `MLS# ${id.replace('#', '')}` };
}
