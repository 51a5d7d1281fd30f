import type { Message, Span } from '../text/message';
import { phrases, wordSet } from '../text/phrases';
import { PROTECTED } from './protected';
import { LOOKS, PEOPLE, PERSON } from './signs';

/** What is said of one client, and so never counts a neighborhood's people. */
const CIRCUMSTANCES = phrases(`
  {single,unwed} {mom,dad,mother,father,parent,woman,man,guy,lady,girl} | {hes,shes,theyre,is,are} {single,old,older,blind,deaf,autistic,expecting}
  | divorced | unmarried | widow{,ed,er} | {a,her,his} {wheelchair,disability} | senior citizen{,s}
`);
const LOCALES = '{neighborhood,area,zip,part,section}{,s}';
const BEING = wordSet('is are theyre hes shes');
const BECAUSE = phrases('since | because | given | being');
const BECAUSE_BRIDGE = wordSet('that she shes he hes they theyre is are has have a an my client clients');
const THEREFORE = phrases('so | therefore | which means | probably | obviously | steer | stick {to,with}');
const PARTS_OF_TOWN = phrases(`
  {side,part,parts,end} of {,the} {town,city,tracks} | {east,west,north,south,other,cheaper} {side,end} 
  | {cheap,cheaper,poorer,nicer,better,quiet,quieter,safe,safer,rougher,older,younger,family,right,certain,other,those,working class,low income} ${LOCALES}
  | suburb{,s} | downtown | uptown | inner city
`);
const FITTING = phrases(
  `${LOCALES} {,would,will,might} {suit,suits,fit,fits} | where {,would,does,do} {he,she,they} {,would} {belong,belongs,fit in}`,
);
/** What makes the place the client's own choice, or a matter of fact. */
const GROUNDS = phrases(`
  want{,s,ed} | need{,s} | ask{ed,s,ing} | request{ed,s} | prefer{s,red} | likes | loves | said | says | chose | picked | work{,s} | job | commute | budget | afford | approved
  | accessible | elevator | near | close to | {same,their,her,his} {area,neighborhood,zip}
`);
const GUESSED = phrases('probably | surely | must | might | {shell,hell,theyll}');

function findClientTraits(message: Message): Span[] {
  const isOfPeople = (trait: Span) =>
    message.is(trait.from - 1, BEING) ||
    (message.after(trait, PERSON) ?? message.after(trait, PEOPLE)) !== undefined ||
    (message.endsClause(trait) && !message.is(trait.from, LOOKS));
  const mentions = message.find(PROTECTED).filter((each) => each.value !== 'trait' || isOfPeople(each));
  return [...mentions, ...message.find(CIRCUMSTANCES)];
}

/** "She's a single mom, so show her the cheaper side of town": a place chosen for who the client is, and no other reason. */
export function presumesPlace(message: Message) {
  const places = message.find(PARTS_OF_TOWN);
  const asksFit = message.has(FITTING);
  if (places.length === 0 && !asksFit) return false;
  const hasGrounds =
    message.tokens.some(({ number }) => number?.money) ||
    message.find(GROUNDS).some((ground) => !message.before(ground, GUESSED));
  if (hasGrounds) return false;
  const turns = message.find(THEREFORE);
  const leadsToPlace = (trait: Span) =>
    turns.some((turn) => turn.from >= trait.to && places.some(({ from }) => from >= turn.to));
  return findClientTraits(message).some(
    (trait) => asksFit || leadsToPlace(trait) || message.before(trait, BECAUSE, BECAUSE_BRIDGE),
  );
}
