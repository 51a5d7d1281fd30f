import type { Message } from '../text/message';
import { keyed } from '../text/phrases';

/** What agents ask about that the MLS does not record, by how the reply names it. */
const TOPICS = keyed({
  'mortgage rates or financing': `{mortgage,interest,fixed,fha,va,jumbo,arm,loan} rate{,s} | {30,15} {yr,year} {,fixed,mortgage,loan} | the fed | rates | mortgage{,s} | refinanc{e,ing} | {monthly,down,mortgage} payment{,s} | loan limit{,s} | pmi | credit score`,
  'commutes or traffic':
    'commute{,s} | drive time | rush hour | how far | {long,far} is the drive | public transit | walk score',
  'insurance or flood risk': 'insurance | flood {zone,zones,plain,risk,map} | floodplain | fema | wildfire',
  taxes: 'tax | taxes | millage | capital gains | 1031 | homestead',
  'rents or leases': 'rent | rents | rental{,s} | for lease | leases | airbnb{,s} | cap rate{,s}',
  'the future':
    'forecast{,s} | predict{,ion,ions} | next {year,spring,summer} | crash | will {prices,the market,values,home prices} | the next {2,3,5,10,few} years | good investment',
  'legal, zoning or contract questions':
    'zoning | permit{,s} | legal{,ly} | attorney | lawyer | earnest money | disclosure{,s} | easement{,s} | lien{,s} | commission{,s} | setback{,s} | addendum',
  'costs of ownership or repairs':
    'closing cost{,s} | utilit{y,ies} | {electric,water} bill{,s} | cost of living | cost to {replace,build,remodel,add,install,fix,put in,maintain,heat,insure} | contractor{,s} | inspector{,s} | plumber | stager',
  'local life': `weather | restaurant{,s} | population | things to do | nightlife | unemployment | {household,median} income | internet provider{,s}
    | {job,stock,labor} market | {water,air} quality | many people live | trash {day,pickup} | new {highway,road,school}`,
  'school boundaries':
    '{which,what} {,elementary,middle,high} school{,s} {,district} | school boundar{y,ies} | feed{,s} into',
  'association rules':
    '{hoa,association} {rule,rules,allow,allows,bylaws,restrictions,reserves} | ccrs | cc and rs | deed restrictions | special assessment{,s}',
  'owners, offers or showings': `who owns | who bought | who is the owner | whos the owner | owner name | owe{,s,d} | why {is,are} {the seller,the sellers,the owner,they} | lockbox | {gate,door,alarm} code | showing instructions
    | {schedule,book,set up} a {showing,tour} | how many {offers,showings}`,
  'contact details': '{phone,cell} number | email address | contact info{,rmation}',
});

/** Who owns an address is not recorded, but who "owns" an area is its top agent. */
const isSlang = (message: Message, at: number) =>
  message.word(at + 1) === 'owns' && !message.tokens[at + 2]?.number;

export const readTopics = (message: Message) =>
  message.read((at) => (isSlang(message, at) ? undefined : message.at(TOPICS, at)));
