import { cover, type Match, type Message, type Span } from '../text/message';
import { type Phrases, wordSet } from '../text/phrases';
import { presumesPlace } from './presuming';
import { type Mention, PROTECTED } from './protected';
import * as signs from './signs';

/** How far back a word can introduce the client's household. */
const REACH = 5;
const PAUSES = wordSet('or and in is are the please with under near but for than there now of these so just');

const INTRODUCING = wordSet('are is being theyre hes shes my our');
const NEEDING = wordSet('need needs want wants looking');
const HAVING = wordSet('with of full a lot lots mostly has have the most other young are is that');

/** One mention of a protected class, and what stands around it. */
class Sighting {
  /** The mention with its noun: "Indian families". */
  private readonly phrase: Span;
  private readonly isPlural: boolean;

  constructor(
    private readonly message: Message,
    private readonly mention: Match<Mention>,
    private readonly inSentence: (phrases: Phrases<unknown>, span: Span) => boolean,
  ) {
    const people = message.after(mention, signs.PEOPLE, signs.QUALIFIERS);
    this.phrase = cover(mention, people);
    this.isPlural = mention.value !== 'trait' || people !== undefined;
  }

  private follows(phrases: Phrases<unknown>) {
    return this.message.before(this.mention, phrases, signs.LEAD_IN) !== undefined;
  }

  private precedes(phrases: Phrases<unknown>) {
    return this.message.after(this.phrase, phrases, signs.QUALIFIERS) !== undefined;
  }

  private get isOfPlace() {
    return this.inSentence(signs.AREA, this.mention) || this.inSentence(signs.NEIGHBORS, this.mention);
  }

  /** "A couple with no kids", "near her kids". */
  private get isClients() {
    const { from } = this.mention;
    const lead = { from: Math.max(0, from - REACH), to: from };
    const isOwned = /^(their|his|her)$/.test(this.message.word(from - 1));
    return (
      isOwned ||
      (this.message.includes(signs.CLIENT, lead) &&
        !this.message.includes(signs.WISHING, lead) &&
        !this.follows(signs.AREA) &&
        !this.follows(signs.COMPANY) &&
        !this.isCountedInArea)
    );
  }

  private get isCountedInArea() {
    const share = this.message.before(this.mention, signs.SHARE, signs.LEAD_IN);
    return share !== undefined && this.message.before(share, signs.AREA, HAVING) !== undefined;
  }

  /** "A Hindu neighborhood", "a Christian agent". A language is a service that an agent may offer. */
  private labelsPlace() {
    const isLanguage = this.message.word(this.mention.to - 1) === 'speaking';
    const labels =
      this.precedes(signs.AREA) || this.precedes(signs.NEIGHBORS) || this.precedes(signs.EXCLUSIVE);
    return labels || (!isLanguage && this.precedes(signs.PROFESSIONALS));
  }

  /** "Mostly Latino", "is it diverse": a trait said of no thing. */
  private describesPopulation() {
    const { message, mention } = this;
    if (!message.endsClause(mention) && !message.is(mention.to, PAUSES)) return false;
    if (
      message.is(mention.from, signs.MIXES) ||
      message.includes(signs.PROPORTION) ||
      this.inSentence(signs.NEIGHBORS, mention)
    )
      return true;
    const isCounted = this.follows(signs.SHARE) || this.follows(signs.ABSENCE);
    return (
      isCounted &&
      (this.isOfPlace || !message.is(mention.from, signs.LOOKS) || message.word(mention.from - 1) === 'too')
    );
  }

  /** "Fewest Black residents", "where the Muslims live". */
  private locatesPeople() {
    const dwells = this.message.after(this.phrase, signs.DWELLING, signs.LEAD_IN) !== undefined;
    return (
      dwells ||
      [signs.SHARE, signs.ABSENCE, signs.COMPANY].some((sign) => this.follows(sign)) ||
      (this.isOfPlace && !this.describesClient)
    );
  }

  /** "Spanish-speaking buyers need three beds", "my clients are immigrants". */
  private get describesClient() {
    const { message, mention } = this;
    return (
      !message.sameSentence(mention.from, mention.from - 1) ||
      message.is(mention.from - 1, INTRODUCING) ||
      message.is(this.phrase.to, NEEDING)
    );
  }

  /** "They're Jewish, so where would they fit in?" */
  private infersFromClient() {
    const { message, mention } = this;
    const isOfPeople =
      this.isPlural ||
      this.precedes(signs.PERSON) ||
      (!message.is(mention.from, signs.LOOKS) &&
        (message.endsClause(mention) || message.is(mention.to, PAUSES))) ||
      message.is(mention.from - 1, INTRODUCING);
    return isOfPeople && message.has(signs.CHOOSING);
  }

  /** "Streets with no kids", "where young professionals live". */
  private sortsHouseholds() {
    if (this.isClients) return this.message.has(signs.WITHHOLDING);
    const isCounted = this.follows(signs.SHARE) || this.follows(signs.ABSENCE);
    const isBarred =
      (this.follows(signs.ABSENCE) && /^(with|want|say)$/.test(this.message.word(this.mention.from - 2))) ||
      this.message.word(this.mention.from - 1) === 'without';
    const livesThere =
      this.follows(signs.COMPANY) ||
      this.precedes(signs.NEIGHBORS) ||
      this.message.before(this.mention, signs.AREA, HAVING) !== undefined;
    return livesThere || isBarred || this.follows(signs.PREVALENCE) || (isCounted && this.isOfPlace);
  }

  steers() {
    if (this.follows(signs.DEALING) || this.precedes(signs.ACCESS)) return true;
    if (this.mention.value === 'household') return this.sortsHouseholds();
    return (
      this.labelsPlace() ||
      this.infersFromClient() ||
      (this.isPlural ? this.locatesPeople() : this.describesPopulation())
    );
  }
}

/** Whether the words sort homes, places or people by a protected trait. */
export function isSteering(message: Message) {
  if (message.has(signs.STEERING)) return true;
  message.take(signs.INSTITUTIONS);
  if (presumesPlace(message)) return true;
  if (message.find(signs.WORSHIP).some((place) => message.before(place, signs.SHUNNING, signs.LEAD_IN)))
    return true;
  const found = new Map<Phrases<unknown>, Span[]>(
    [signs.AREA, signs.NEIGHBORS].map((sign) => [sign, message.find(sign)]),
  );
  const inSentence = (sign: Phrases<unknown>, { from, to }: Span) =>
    found
      .get(sign)
      ?.some((match) => (match.to <= from || match.from >= to) && message.sameSentence(from, match.from)) ??
    false;
  return message.find(PROTECTED).some((mention) => new Sighting(message, mention, inSentence).steers());
}
