import { type Message, spanAt } from '../text/message';
import { phrases, wordSet } from '../text/phrases';
import { UNITS } from './units';

/** Turns of speech whose words would otherwise pass for criteria. */
const IDIOMS = phrases(`
  open house{,s} | house hunt{,ing} | in house | a lot {more,less} | a lot of {money,people,time,room,space,stuff,homes,houses} | act {fast,quickly,now} | to act | {thanks,matters} a lot | point of view | to view
  | {listing,list} {appointment,appt,presentation}{,s} | new {agent,agents,job,baby,puppy,to town,to the area} | {long,short,back,whole,true} story
  | {buyer,agent,talent} pool | pool of | {car,office} {ride,meeting} | sales meeting | team meeting | {at,in,from} the office | real estate
  | first time {,home} buyer{,s} | {high,low} priority | sold on {it,the idea} | {1st,2nd} home | {give me,wait,just} {a,1} {2nd,sec}
  | to land | close to closing | {easy,quick,fast} {1,question} | {1,1 more,1 last} {thing,question} | no {rush,worries,problem,idea,pressure,luck} | in the market for | single {mom,dad,mother,father,guy,woman,man,parent}
  | not sure | too {few,many} | {worth,the} {a look,seeing,showing,a shot,trying} | {good,best} deal{,s} | big deal | deal with | if {not,any} | why not | not a {penny,dime,dollar} more | wish list
  | {client,clients,buyer,buyers,friend,friends,investor,neighbor} of mine | pool {guy,man,company} | in view of | land {a,the,this} | hoa {president,board,meeting}
  | chang{e,ed,es,ing} {their,his,her,my,our} mind{,s} | change of {plan,plans,heart} | plans {,have} changed | {my,his,her,their,our,for,a} mom
`);

/** Only the first word misleads: lots of light is not land, and a mom who needs something is not month over month. */
const FALSE_STARTS = phrases(
  'brand new {listing,listings,to,on} | lots of | mom {is,was,has,will,cant,needs,wants,moved,moves,moving,lives,and dad}',
);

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
  | {cooling,cooled,soured} {,off} on
`);

/** The home that they have now: history in a search, but the very subject of comps. */
const PRESENT_HOME = phrases(`
  {their,his,her} {current,old,last,previous,existing} | {their,his,her} {house,condo,place,townhouse,townhome} {in,just,finally,is,was,sold,went,closed}
`);

const BACK_TO_BUSINESS = phrases(`
  and | but | so | to | want{,s} | need{,s} | looking | would | show | find | pull | what{,s} | how | who wants | can you | now | {dont,doesnt} want
`);
const DESCRIBING = wordSet('a an their his her the that this with was had from of');
/** After these, the place in the story is the place to search. */
const STAYING = phrases(
  '{live,stay,be,buy,something,anything,house,home,condo,townhouse} there | stay in {the,that,their} {neighborhood,area,town} | stay put',
);
const APPOINTMENT_AT = phrases('{appointment,appt,presentation,showing,showings,meeting,tour} at');

/** Dictation has no commas, so "3 bed" ends a story too, unless it is "their 3 bed". */
const startsSearch = (message: Message, at: number) =>
  message.numberAt(at) !== undefined &&
  !message.is(at - 1, DESCRIBING) &&
  (message.at(UNITS, at + 1)?.value.field === 'beds' ||
    /^\d\/\d$/.test(message.quote({ from: at, to: at + 3 })));

/** Sets aside what the agent tells about the client, so that "they sold their condo" asks for no sold condos. */
export function skipAsides(message: Message, isAboutOneHome: boolean) {
  const openings = [...message.find(STORY), ...(isAboutOneHome ? [] : message.find(PRESENT_HOME))];
  const isStaying = message.has(STAYING);
  for (const opening of openings) {
    const endsAt = (at: number) =>
      message.at(BACK_TO_BUSINESS, at) !== undefined ||
      (at > opening.to && startsSearch(message, at)) ||
      (isStaying && message.word(at - 1) === 'in');
    const rest = message.runFrom(opening.to, endsAt);
    // "Family of five 4 beds" goes straight on to the search.
    message.claim(
      opening,
      message.word(opening.from) === 'family' ? { from: opening.to, to: opening.to + 1 } : rest,
    );
  }
}

export function skipIdioms(message: Message) {
  for (const { to } of message.find(APPOINTMENT_AT))
    if (message.numberAt(to)?.plain) message.claim(spanAt(to));
  message.take(IDIOMS);
  message.claim(...message.find(FALSE_STARTS).map(({ from }) => spanAt(from)));
}
