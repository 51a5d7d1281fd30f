import type { Message } from '../text/message';
import { keyed } from '../text/phrases';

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
