import { type Match, type Message, spanAt } from '../text/message';
import { phrases } from '../text/phrases';

const NUMBERED = phrases('# | number | no | option | comp | comps | result | choice');
const NOUN = phrases('1 | listing | home | house | property | result | option | comp | condo | choice');
const LAST = phrases(
  '{last,bottom,final} {1,listing,home,house,property,result,option,comp} | the {last,latter}',
);
const FIRST = phrases('top {1,listing,result} | the former');

/** A place in a list, from 1, or −1 for the last: "the second one", "#3". */
export function positionAt(message: Message, at: number): Match<number> | undefined {
  const first = message.at(FIRST, at);
  if (first) return { ...first, value: 1 };
  const last = message.at(LAST, at);
  if (last)
    return message.word(last.to - 1) === 'last' && message.sameClause(at, last.to)
      ? undefined
      : message.sameClause(at, last.to) && /^(day|week|month|year)/.test(message.word(last.to))
        ? undefined
        : { ...last, value: -1 };

  const label = message.at(NUMBERED, at);
  const start = label?.to ?? at;
  const figure = message.isFree(start + Number(message.word(start) === '#'))
    ? message.tokens[start + Number(message.word(start) === '#')]?.number
    : undefined;
  if (!figure || figure.value > 50 || figure.value < 1 || !Number.isInteger(figure.value)) return undefined;
  if (label) return { from: at, to: start + 1 + Number(message.word(start) === '#'), value: figure.value };
  const noun = message.after(spanAt(at), NOUN);
  const isBare =
    (message.word(at - 1) === 'the' || at === 0) &&
    (!message.sameClause(at, at + 1) || /^(and|or|please|is)$/.test(message.word(at + 1)));
  return figure.ordinal && (noun ?? isBare)
    ? { from: at, to: noun?.to ?? at + 1, value: figure.value }
    : undefined;
}

export const itemAt = <Item>(items: readonly Item[], position: number) =>
  items.at(position > 0 ? position - 1 : position);
