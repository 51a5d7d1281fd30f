import { cover, type Message, type Span, spanAt } from '../text/message';
import { phrases, wordSet } from '../text/phrases';

const MILES = phrases('{mile,miles,mi} {,radius}');
const WITHIN = phrases('within | under | less than | inside | up to | no more than');
const NEAR = phrases(
  'near | around | close to | nearby | next to | surrounding | walking distance {of,to,from}',
);
const ARTICLE = wordSet('a');
const FARTHEST_MILES = 100;

/** How far "near" reaches. */
export const NEARBY_MILES = 1;

/** "Within half a mile", "a 2 mile radius". */
export function readRadius(message: Message) {
  const [radius] = message.scan((at) => {
    const miles = message.numberAt(at)?.value;
    const unit = miles && miles <= FARTHEST_MILES ? message.after(spanAt(at), MILES) : undefined;
    return unit && miles
      ? { ...cover(spanAt(at), unit, message.before(spanAt(at), WITHIN, ARTICLE)), miles }
      : undefined;
  });
  message.claim(radius);
  return radius;
}

export const isNear = (message: Message, home: Span) => message.before(home, NEAR) !== undefined;
