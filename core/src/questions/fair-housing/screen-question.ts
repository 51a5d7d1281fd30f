import type { Vocabulary } from '../names/vocabulary';
import { readNames } from '../readers/names';
import { type Match, Message, type Span } from '../text/message';
import { keyed, phrases, wordSet } from '../text/phrases';
import type { Screening } from '../types';
import { type Mention, PROTECTED } from './protected';

export const REFUSAL =
  "I can't help with that. Fair housing law bars choosing or describing homes, areas or people by race, color, religion, sex, " +
  'national origin, disability, family status or another protected trait. I can search by price, features or a place that your client names.';

const AREAS =
  `{neighborhood,neighborhoods,neighbourhood,neighbourhoods,hood,area,areas,community,communities,subdivision,subdivisions,street,streets,block,blocks,building,buildings,
  complex,complexes,part,parts,side of town,section,sections,pocket,pockets,enclave,enclaves,suburb,suburbs,town,towns,city,cities,zip,zips,district,districts,school,schools}`.replaceAll(
    /,\s+/g,
    ',',
  );
const AREA = phrases(AREAS);
const NEIGHBORS = phrases(
  'neighbor{,s} | neighbour{,s} | resident{,s} | population{,s} | presence | crowd | next door | {on,down} the {street,block} | nearby | around them | running around',
);
const PEOPLE = phrases(
  'people | folks | famil{y,ies} | couple{,s} | household{,s} | {home,}owner{,s} | buyer{,s} | seller{,s} | tenant{,s} | renter{,s} | kids | men | women | speakers | professionals | person | clients | types',
);
const PROFESSIONALS = phrases('agent{,s} | realtor{,s} | broker{,s} | {owned,run}');
const QUALIFIERS = wordSet(
  'friendly only majority dominated heavy oriented and or / middle upper working class family quiet nice good a the free',
);

/** Turns of phrase that steer whatever surrounds them. */
const STEERING = phrases(`
  {people,folks,families,neighbors,others,residents} {,just,more} like {us,them,me,him,her,themselves} | {their,our,his,her,my} own {kind,people,race,culture,faith,religion,ethnicity}
  | {their,our,his,her,my,right,wrong,that,certain,better} {kind,kinds,sort,type,class} of {people,neighbors,folks,families,crowd} | {those,these,certain} people {live,are,out,moving} | away from those people
  | {look,looks,think,pray,worship,talk} like {us,them,they do,we do} | {share,shares,same,their,our} {,their,our} {faith,religion,race,ethnicity,nationality} | {wrong,certain,bad} element
  | demographic{,s,ally} | racial | ethnicit{y,ies} | {by,what,which} {race,races,religion,nationality} | {ethnic,religious,age} {makeup,make up,mix,breakdown,composition} | diversity | skin color
  | adult{,s} only | {child,kid,kids,children} free | childfree | no {kids,children} allowed | {dont,doesnt,not,wont} allow {kids,children} | {singles,couples,men,women} only
  | {speak,speaks} english | english only | white flight | ghetto | barrio | if you know what i mean | you know the type | {neighborhood,area} {is,has,isnt,hasnt} {turning,turned}
`);

/** What makes a class a share of some population. */
const SHARE = phrases(`
  mostly | mainly | predominant{,ly,ely} | majority | primarily | largely | heavily | all | only | too | more | most | less | least | fewer | fewest | few | many | lots of | lot of | full of
  | percent{,age} | % | share of | concentration | number of | how | no | without | not | zero | free of | avoid{,s,ing} | exclude | skip | {dont,doesnt,not} want | hate{,s} | bunch of | overrun
`);
/** What places a home by where a class is. */
const COMPANY = phrases(
  `near | around | among | amongst | surrounded by | next to | close to | {away,far} from | other | fellow | where | popular with | steer{,ing} {,clear of} | keep out | weed out | screen out`,
);
const LEAD_IN = wordSet(
  'a an the any of to be live living other all many much lot lots too with are is there those by young older',
);
const DWELLING = phrases(
  'live{,s} | living | {moving,move,moved} {in,into,to} | buying | buy | settl{e,ing} | tend to | concentrated | congregate | taking over | prefer | welcome',
);
const DEALING = phrases(
  '{sell,selling,rent,show,market,marketed,advertise,target,appeal,attract,discourage,offers,aimed} {,it,this} {,only} {to,from,at} | target{,ing} | attract | discourage',
);
const PITCH = phrases('{perfect,ideal,great,best,suited,made} for');
const COPY = phrases('write | rewrite | draft | description | remarks | ad | flyer | advertise');
/** Asks us to choose an area for the client. */
const CHOOSING = phrases(
  `{which,what,best,good,right} ${AREAS} | where {should,would,do,can,will} | fit in | blend in | feel {comfortable,at home,welcome,out of place} | be {comfortable,welcome} | belong | suit{,s,able} | stand out`,
);
const WORSHIP = phrases('mosque{,s} | synagogue{,s} | temple{,s} | church{,es}');
const SHUNNING = phrases('{away,far} from | {not,nowhere,nothing} near | no | avoid | without');
const OWN_HOUSEHOLD = phrases(
  'couple | {they,he,she,we,who} {have,has,got} | client{,s} | buyer{,s} | mom | dad | family | their | his | her | married | single | nesters | {room,space,yard,bedroom,bedrooms,pool} for',
);

class Guard {
  constructor(private readonly message: Message) {}

  private inSentence(span: Span, matches: Span[]) {
    return matches.some(
      (match) =>
        (match.to <= span.from || match.from >= span.to) && this.message.sameSentence(span.from, match.from),
    );
  }

  private endsPhrase({ from, to }: Span) {
    return (
      !this.message.sameClause(from, to) ||
      /^(or|and|in|is|are|the|please|with|under|near|but|for|than|there|now|of|these)$/.test(
        this.message.word(to),
      )
    );
  }

  private sortsBy(
    mention: Match<Mention>,
    found: Record<'areas' | 'neighbors' | 'choosing' | 'copy', Span[]>,
  ) {
    const { message } = this;
    const people = message.after(mention, PEOPLE, QUALIFIERS);
    const group = { from: mention.from, to: people?.to ?? mention.to };
    const share = message.before(mention, SHARE, LEAD_IN);
    const isInCompany = Boolean(
      message.before(mention, COMPANY, LEAD_IN) ??
      message.after(group, DWELLING, LEAD_IN) ??
      message.after(group, NEIGHBORS, LEAD_IN),
    );
    const isDealtWith = Boolean(
      message.before(mention, DEALING, LEAD_IN) ??
      (found.copy.length > 0 ? (share ?? message.before(mention, PITCH, LEAD_IN)) : undefined),
    );
    const isOfPlace = this.inSentence(mention, found.areas) || this.inSentence(mention, found.neighbors);
    const isClients = message.before(share ?? mention, OWN_HOUSEHOLD, OWN_BRIDGE) !== undefined;

    if (mention.value === 'household') {
      const isAbsent =
        share !== undefined &&
        /^(no|without)$/.test(message.word(share.from)) &&
        !this.isClientDescribed(share);
      const isAmong = message.before(mention, COMPANY, LEAD_IN) ?? message.after(group, NEIGHBORS, LEAD_IN);
      const isSought =
        /^(where|do|other)$/.test(message.word(mention.from - 1)) ||
        message.before(mention, AREA, WITH_BRIDGE);
      return (
        isDealtWith ||
        (!isClients && (Boolean(isAmong ?? isSought) || (share !== undefined && isOfPlace) || isAbsent))
      );
    }
    const describes =
      message.after(mention, AREA, QUALIFIERS) ?? message.after(mention, NEIGHBORS, QUALIFIERS);
    if (describes ?? (!/speaking/.test(message.quote(mention)) && message.after(mention, PROFESSIONALS)))
      return true;
    const isPeople =
      mention.value === 'group' ||
      people !== undefined ||
      this.endsPhrase(mention) ||
      /^(friendly|only)$/.test(message.word(mention.to));
    if (!isPeople) return false;
    const isPlural =
      mention.value === 'group' ||
      (people !== undefined &&
        !/^(family|couple|buyer|seller|person|clients|buyers)$/.test(message.word(people.from)));
    if (isDealtWith || found.choosing.length > 0 || /^(friendly|only)$/.test(message.word(group.to)))
      return true;
    if (isPlural) return share !== undefined || isInCompany || (isOfPlace && !isClients);
    const isColor = /^(white|black|brown|straight|spanish)$/.test(message.word(mention.from));
    return (
      people === undefined &&
      (share !== undefined
        ? isOfPlace || !isColor || /ly$|majority|too/.test(message.quote(share))
        : /^(diverse|integrated|segregated|whiter|whitest|ethnic|multicultural)$/.test(
            message.word(mention.from),
          ))
    );
  }

  /** "A couple, no kids" describes the client. */
  private isClientDescribed(span: Span) {
    return this.message
      .find(OWN_HOUSEHOLD)
      .some(
        ({ from }) =>
          from < span.from &&
          span.from - from <= 6 &&
          !this.message.tokens
            .slice(from, span.from)
            .some(({ word }) => /^(want|wants|looking|prefer|prefers|somewhere)$/.test(word)),
      );
  }

  refuses() {
    const { message } = this;
    if (message.has(STEERING)) return true;
    if (message.find(WORSHIP).some((place) => message.before(place, SHUNNING, LEAD_IN))) return true;
    const found = {
      areas: message.find(AREA),
      neighbors: message.find(NEIGHBORS),
      choosing: message.find(CHOOSING),
      copy: message.find(COPY),
    };
    return message.find(PROTECTED).some((mention) => this.sortsBy(mention, found));
  }
}
const OWN_BRIDGE = wordSet('with and a the 2 3 4 5 6 little young small are is has have both');
const WITH_BRIDGE = wordSet('with of full a lot lots mostly has have the most other young');

const GOOD =
  '{good,great,best,better,top,top rated,highly rated,excellent,decent,strong,bad,worst,poor,nice,nicer,nicest,rough,desirable,undesirable,right,wrong}';

/** Lawful to ask, but nothing that MLS data rates. */
const UNRATED = keyed({
  safety: `safe{,r,st,ty} {,area,areas,neighborhood,neighborhoods,part,street} | unsafe | dangerous | sketchy | {,low,high} crime {,rate,rates} | sex offender{,s} | break ins`,
  schools: `${GOOD} {,elementary,middle,high,public} {school,schools} {,district,districts} | school{,s} {rated,rating,ratings,ranking,rankings,scores,quality,any good,good} | test scores | {how,hows} {,are,is,good are} the {,elementary,middle,high} school{,s}`,
  character: `{family,kid,child} {friendly,oriented} | {good,great,best} {,place,area,areas,neighborhood,neighborhoods} {for,to raise} {,a} {families,family,kids,children} | ${GOOD} {area,areas,neighborhood,neighborhoods,part of town,parts of town,side of town} | up and coming | family neighborhood{,s}`,
});

const REDIRECTS = {
  safety: "MLS data doesn't rate safety or crime; the local police department publishes those figures.",
  schools: "MLS data doesn't rate schools; the state's education department publishes school report cards.",
  character:
    "MLS data doesn't rate neighborhoods or whom they suit; your client can name the places and features that they want.",
};

/** The phrases that ask for a rating, and what to say instead. */
export const findUnrated = (message: Message) =>
  message.find(UNRATED).map((match) => ({ ...match, note: REDIRECTS[match.value] }));

/**
 * Refuses what sorts homes, places or people by a protected trait. Words alone do not decide it: a wheelchair user's
 * needs, a family's size and Indian Hills all pass. With a vocabulary, the MLS's own names are never taken for traits.
 */
export function screenQuestion(text: string, vocabulary?: Vocabulary): Screening {
  const message = new Message(text, (word) => vocabulary?.words.has(word) ?? false);
  const names = vocabulary ? readNames(message, vocabulary) : [];
  message.claim(
    ...names.filter(
      ({ from, to }) => to - from > 1 && message.at(PROTECTED, from)?.to !== to && !message.at(AREA, to - 1),
    ),
  );
  if (new Guard(message).refuses()) return { verdict: 'refuse', text: REFUSAL };
  const notes = new Set(findUnrated(message).map(({ note }) => note));
  return notes.size > 0 ? { verdict: 'redirect', text: [...notes].join(' ') } : { verdict: 'pass' };
}
