import type { NumberRange } from '../../contracts';
import { keyed, phrases, wordSet } from '../text/phrases';

/** `about` is a band around the number; `older` and `newer` are `lt` and `gt` of a year, even when said of an age. */
export type Bound = keyof NumberRange | 'about' | 'older' | 'newer';

export const BOUND_BEFORE = keyed<Bound>({
  lt: `under | below | beneath | {less,fewer,smaller,cheaper,lower} {than,then} | < | sub | south of | shy of | before | pre | prior to
    | earlier than | inside {,of}`,
  lte: `up {to,until} | upto | max | maximum | max{,ed,es,ing} out | at {,the} most | cap{,s,ped} | ceiling | top{,s,ped,ping} out | tops
    | limit | nte | {at,equal to} or {under,below,less than} | {less than,under} or equal to | within | <= | as {high,much,many} as | top end | {stretch,go,afford} to | in or before | {,pre} approved | preapproved`,
  gt: `over | above | {more,greater,bigger,larger,higher,longer} {than,then} | > | north of | after | post | later than | beyond | past
    | exceed{,s,ing} | in excess of`,
  gte: `at {,the very} least | atleast | min | minimum | start{,s,ing} | since | from | >= | upwards of | as {low,little,few} as | floor of
    | {at,equal to} or {over,above,more than} | {more than,greater than,over} or equal to | in or after`,
  eq: 'exactly | precisely',
  about: 'around | about | roughly | approx | approximately | ~ | near | close to | circa | ballpark',
  older: 'older than',
  newer: 'newer than | younger than',
});

export const BOUND_AFTER = keyed<Bound>({
  gte: `+ | plus | {or,and} {more,up,above,over,higher,bigger,larger,greater,better,newer,later,after,longer} | on up | onward{,s}
    | {,is} {,the,their,a,bare} {min,minimum} | at {,the,the very} least | at {,a} minimum`,
  lte: `{or,and} {less,under,below,lower,fewer,smaller,cheaper,older,earlier,before,down} | tops | at {,the,the very} most
    | {,is} {,the,their,her,his} {,absolute,hard} {max,maximum,ceiling,cap,limit} | budget`,
  eq: 'exactly | on the nose | {,only} no more no less',
  about: 'ish | or so | or thereabouts | give or take | range | mark',
});

export const NEGATION = phrases(
  'no | not | nothing | never | none | dont | doesnt | cant | cannot | wont | without | shouldnt | isnt | arent | avoid | exclude',
);

export const REMOVE = '{drop,remove,skip,lose,ditch,scratch,scrap,kill,delete,omit,hide,toss,eliminate}';

/** "Drop anything under 400k" sets a floor, where "drop it under 400k" sets a ceiling. */
export const REMOVAL = phrases(`${REMOVE} | {take,leave,filter,cut,weed} out | get rid of`);
export const REMOVAL_BRIDGE = wordSet(
  'anything everything any all the those ones homes houses listings stuff with thats are priced listed been on',
);

/** What may stand between a negation and its bound: "don't want to spend a dime over". */
export const NEGATION_BRIDGE = wordSet(`
  want wants wanna to go going spend spending pay paying be been anything any a dime penny dollar look at see show me consider do
  that thats is are the ones homes houses listings with has have get afford really much it priced listed way on for stuff
`);

export const OPPOSITE: Partial<Record<Bound, Bound>> = {
  lt: 'gte',
  lte: 'gt',
  gt: 'lte',
  gte: 'lt',
  older: 'gte',
  newer: 'lte',
};
