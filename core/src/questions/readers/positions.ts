import { cover, type Match, type Message, spanAt } from '../text/message';
import { phrases, table, wordSet } from '../text/phrases';

const ITEM = '{1,listing,home,house,property,result,option,comp,condo,choice}';
const LONGEST_LIST = 50;

const NUMBERED = phrases('{number,no,option,comp,comps,result,choice} {,#} | #');
const NOUN = phrases(ITEM);
const ENDS = table([
  [1, 'top {1,listing,result} | the former'],
  [-1, `{last,bottom,final} ${ITEM} | the latter`],
]);
const PAUSES = wordSet('and or please is');
const TIMES = wordSet('day week month year');

/** A place in a list, from 1, or −1 for the last: "the second one", "#3". */
export function positionAt(message: Message, at: number): Match<number> | undefined {
  const end = message.at(ENDS, at);
  if (end) return message.is(end.to, TIMES) ? undefined : end;

  const label = message.at(NUMBERED, at);
  const number = spanAt(label?.to ?? at);
  const figure = message.isFree(number.from) ? message.tokens[number.from]?.number : undefined;
  if (!figure || !Number.isInteger(figure.value) || figure.value < 1 || figure.value > LONGEST_LIST)
    return undefined;
  if (label) return { ...cover(label, number), value: figure.value };
  const noun = message.after(number, NOUN);
  const isBare =
    (at === 0 || message.word(at - 1) === 'the') &&
    (message.endsClause(number) || message.is(number.to, PAUSES));
  return figure.ordinal && (noun ?? isBare) ? { ...cover(number, noun), value: figure.value } : undefined;
}

export const itemAt = <Item>(items: readonly Item[], position: number) =>
  items.at(position > 0 ? position - 1 : position);
