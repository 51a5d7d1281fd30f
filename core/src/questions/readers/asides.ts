import { type Message, type Span, spanAt } from '../text/message';
import { phrases, wordSet } from '../text/phrases';
import { type Cue, findCues } from './cues';
import { FEATURES } from './features';
import { MEASURES, METRICS } from './figures';

/** Turns of speech whose words would otherwise pass for criteria. */
const IDIOMS = phrases(`
  open house{,s} | house hunt{,ing} | in house | a lot {more,less} | a lot of {money,people,time,room,space,stuff,homes,houses} | act {fast,quickly,now} | to act | {thanks,matters} a lot | point of view | to view
  | {listing,list} {appointment,appt,presentation}{,s} | new {agent,agents,job,baby,puppy,to town,to the area} | {long,short,back,whole,true} story
  | {buyer,agent,talent} pool | pool of | {car,office} {ride,meeting} | sales meeting | team meeting | {at,in,from} the office | real estate
  | first time {,home} buyer{,s} | {high,low} priority | sold on {it,the idea} | {1st,2nd} home | {give me,wait,just} {a,1} {2nd,sec}
  | to land | close to closing | {easy,quick,fast} {1,question} | {1,1 more,1 last} {thing,question} | no {rush,worries,problem,idea,pressure,luck} | in the market for | single {mom,dad,mother,father,guy,woman,man,parent}
  | not sure | too {few,many} | {worth,the} {a look,seeing,showing,a shot,trying} | {good,best} deal{,s} | big deal | deal with | if {not,any} | why not
`);

/** Only the first word misleads: brand new listings are not new construction, and lots of light is not land. */
const FALSE_STARTS = phrases('brand new {listing,listings,to,on} | lots of');

/** What opens a piece of the client's history, up to the end of its clause. */
const STORY = phrases(`
  {sold,selling,sell,listed,listing,outgrew,outgrown,outgrowing,leaving,closed on,closing on} {their,his,her}
  | {i,we,they,he,she} {,just,finally,already,recently} {bought,toured,saw,lost,paid,rented,own,owns,called,texted,emailed,met}
  | {they,he,she,who} {just,finally,already} {sold,closed} | {i,we} just {sold,closed,showed,got} | met {a,this,some,them,her,him}
  | {moving,relocating,relocated,moved,downsizing,upsizing,transferring,coming,flying} {,here,in,up,down,over} {from,out of}
  | {currently,now,been,are,is,theyre,shes,hes} {renting,living} | {they,he,she,who} {,currently,both} {live,lives,rent,rents}
  | {theyre,shes,hes,are,is} currently in | {works,working,teaches,job,job is,commutes,commuting} {in,at,to} | {they,both} work {in,at}
  | {got,were,was,been,getting} outbid | {missed,lost} out on | lease {is up,ends,runs out} | fell through | backed out
  | {need,needs,have,has,want,wants} to {close,move,be in,be moved in} by | family of
  | {was,were} {,originally,initially} {thinking,considering,set on} | {originally,initially,at first} {wanted,said,asked} | used to | {who,they,he,she,we} {,already} {looked at,passed on}
  | {client,clients,buyer,buyers,seller,sellers,owner,owners} {bought,paid} | been {an agent,a realtor,licensed,in the business,doing this} | {phone,call} with
  | {theyre,shes,hes,currently} paying | {has,have} a {condo,house,home,townhouse,townhome} to sell | been {looking,searching,shopping} since | referral from | referred by
`);

/** The home that they have now: history in a search, but the very subject of comps. */
const PRESENT_HOME = phrases(`
  {their,his,her} {current,old,last,previous,existing} | {their,his,her} {house,condo,place,townhouse,townhome} {in,just,finally,is,was,sold,went,closed}
`);

const BACK_TO_BUSINESS = phrases(`
  and | but | so | to | want{,s} | need{,s} | looking | would | show | find | pull | what{,s} | how | who wants | can you | now
`);

/** Sets aside what the agent tells about the client, so that "they sold their condo" asks for no sold condos. */
export function skipAsides(message: Message, isAboutOneHome: boolean) {
  const openings = [...message.find(STORY), ...(isAboutOneHome ? [] : message.find(PRESENT_HOME))];
  for (const opening of openings) {
    const rest = message.runFrom(opening.to, (at) => message.at(BACK_TO_BUSINESS, at) !== undefined);
    // "Family of five 4 beds" goes straight on to the search.
    message.claim(
      opening,
      message.word(opening.from) === 'family' ? { from: opening.to, to: opening.to + 1 } : rest,
    );
  }
}

const FIGURE_CUES = new Set<Cue>(['middle', 'mean', 'market', 'survey', 'how', 'agents', 'offices']);
const COMPARING = new Set<Cue>(['compare']);
const TELLING = wordSet('i im ive my we they he she her his client clients buyer buyers seller sellers');
/** Words by which the story and the question lean on each other. */
const LEANING = wordSet(
  'want wants need needs looking shopping those these them similar such that theirs hers',
);

/**
 * Sets aside the story before a question about figures: in "My seller listed at 725k. What's the median DOM?" the
 * price is no criterion. The story still supplies the type of home, and the place if the question names none.
 */
export function skipBackground<Name extends Span>(message: Message, names: Name[]): Name[] {
  const asking = [...message.find(METRICS), ...message.find(MEASURES), ...findCues(message, FIGURE_CUES)];
  const sentence = message.tokens[Math.min(...asking.map(({ from }) => from))]?.sentence;
  const story = { from: 0, to: message.tokens.findIndex((token) => token.sentence === sentence) };
  if (story.to <= 0 || !message.includes(TELLING, story) || message.includes(LEANING)) return names;
  const types = message
    .find(FEATURES)
    .filter(({ from, value }) => value.field === 'type' && message.word(from) !== 'house');
  for (let at = 0; at < story.to; at++)
    if (!types.some(({ from, to }) => from <= at && at < to)) message.claim(spanAt(at));
  const asked = names.filter(({ from }) => from >= story.to);
  return asked.length > 0 && findCues(message, COMPARING).length === 0 ? asked : names;
}

export function skipIdioms(message: Message) {
  message.take(IDIOMS);
  message.claim(...message.find(FALSE_STARTS).map(({ from }) => spanAt(from)));
}
