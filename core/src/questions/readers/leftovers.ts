import type { Message, Span } from '../text/message';
import { wordSet } from '../text/phrases';
import { isSmallTalk } from '../text/small-words';

/** Words about a home or its setting: a criterion wherever they turn up. */
const OF_HOMES = wordSet(`
  kitchen roof yard backyard deck patio porch balcony elevator cellar sauna spa jacuzzi tub dock slip barn stable shop workshop shed loft den study attic
  closet pantry laundry suite primary master downstairs upstairs ceilings flooring carpet tile granite quartz countertops appliances gas stove
  facing brick stucco septic sewer hvac ac heating generator charger parking driveway carport furnished updated remodeled renovated turnkey modern
  craftsman colonial victorian bungalow farmhouse luxury starter acreage trees wooded private quiet walkable walking downtown beach golf trail
  school schools elementary district zoned flood foreclosure foreclosures reo auction assumable financing va fha usda pets pet horses adu
  gym theater garden storage stairs ramp concept layout floorplan cheap affordable big large small spacious older newer bigger smaller larger
`);
const WISHES = wordSet(
  'with w need needs want wants wanting must require requires prefer prefers no without near zoned only',
);
const JOINTS = wordSet('in on at and or + plus has have having to from');
const ARTICLES = wordSet('a an the some any have be');
const NARRATION = wordSet(
  'i im ive id ill we were they theyre theyve theyd he hes she shes my our her his their sorry thanks',
);
/** Small words that belong to the phrase around them. */
const INNER = wordSet('in to of from the a at on house side lot size area');

function runAt(message: Message, from: number): Span | undefined {
  const isContent = (at: number) =>
    message.isFree(at) &&
    message.sameClause(from, at) &&
    !isSmallTalk(message.word(at)) &&
    message.word(at) !== '1' &&
    message.word(at) !== '1st' &&
    message.word(at).length > Number(!message.tokens[at]?.number);
  if (!isContent(from)) return undefined;
  let to = from + 1;
  for (let at = to; message.isFree(at) && message.sameClause(from, at) && at <= to + 2; at++) {
    if (isContent(at)) to = at + 1;
    else if (!INNER.has(message.word(at))) break;
  }
  return { from, to };
}

/**
 * The free words that look like criteria. In a terse sentence that is all of them; in a story, only those that are
 * about homes or are wished for.
 */
export function findLeftovers(message: Message, criteria: Span[]): Span[] {
  const { tokens } = message;
  const stories = new Set(tokens.filter(({ word }) => NARRATION.has(word)).map(({ sentence }) => sentence));
  const sentences = new Set(criteria.map(({ from }) => tokens[from]?.sentence));
  const clauses = new Set(criteria.map(({ from }) => tokens[from]?.clause));
  const isOneSentence = tokens.at(-1)?.sentence === 0;

  return message
    .scan((at) => runAt(message, at))
    .filter(({ from, to }) => {
      const { sentence = 0, clause = 0 } = tokens[from] ?? {};
      const words = tokens.slice(from, to);
      if (words.some(({ word, number }) => OF_HOMES.has(word) || number?.money)) return true;
      let lead = from - 1;
      while (ARTICLES.has(message.word(lead))) lead--;
      const isBusiness = sentences.has(sentence) || isOneSentence;
      if (!stories.has(sentence)) return isBusiness || WISHES.has(message.word(lead));
      if (WISHES.has(message.word(lead))) return isBusiness || !/^(with|w|no|only)$/.test(message.word(lead));
      return clauses.has(clause) && (JOINTS.has(message.word(lead)) || !message.isFree(lead));
    })
    .map((span) =>
      /^(near|no|without|not)$/.test(message.word(span.from - 1)) && message.isFree(span.from - 1)
        ? { ...span, from: span.from - 1 }
        : span,
    );
}
