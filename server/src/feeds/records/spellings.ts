import { ListingStatus, ListingType, type SaleCondition } from '@mls/core/contracts';
import { z } from 'zod';

/** `ignore` is for what is not a home on the market or in its history: Coming Soon, a draft, an office building. */
export const StatusMeaning = z.enum([...ListingStatus.options, 'ignore']);
export const TypeMeaning = z.enum([...ListingType.options, 'ignore']);

/** A value means the first row that lists it among its codes or whose pattern it matches, both in `squash` form. */
export type Spellings<Meaning> = [meaning: Meaning, codes: string, pattern?: RegExp][];

export type StatusSpelling = z.infer<typeof StatusMeaning> | 'leased';

export const STATUSES: Spellings<StatusSpelling> = [
  [
    'ignore',
    'csn coms soon inc del priv',
    /comingsoon|^incomplete|^delete|^draft|^private|^incoming|^delayed|^registered/,
  ],
  ['leased', 'lsd rntd rnt rent', /^leased|^rented/],
  [
    'closed',
    's sld cls clsd clo clos cld som',
    /^sold|^closed|^settled|^pastsale|^comp(arable)?(only|sale|sold)/,
  ],
  ['active', '', /no(n|t)?contingen/],
  [
    'pending',
    'p u b pnd pen pend pndg uc uag auc aco ctg ctgo cts ctn cont cnt con ucb ccbs op ps psho pb pi pf bu bup awc ai fin ko',
    /pending|contingen|contract|underagreement|backup|kickout|activeoption|firstright|rightofrefusal|attorneyreview|escrow|^deposit|offeraccepted|acceptedoffer|^h[sc]\d+$|^activeko$|^pend/,
  ],
  ['expired', 'x e exp expd expr', /^expired/],
  [
    'withdrawn',
    'w k h t wd wdn wdrn wth with wit wtd wthd can canc cncl cnl cxl term tom temp hld toff',
    /^withdr|^cancel|^terminated|^released|^temp(orar(il)?y)?(off|no|with|un)|^(on)?hold/,
  ],
  [
    'active',
    'a act actv new pcg pchg pch bom bomk ext ract rac',
    /^active|^newlisting|^price(change|reduc|increase|decrease)|^backon|^extend|^reactiv|^forsale|^available/,
  ],
];

/** `residential` and `attached` say little, and `farm` is a house only if it has a dwelling. */
export type TypeSpelling = z.infer<typeof TypeMeaning> | 'residential' | 'attached' | 'farm';

export const TYPES: Spellings<TypeSpelling> = [
  [
    'ignore',
    'ci bu com comm coml cm office retail industrial warehouse',
    /commercial|business|timeshare|fractional|coownership|boatslip|dock$|parking|hotelmotel|mixeduse/,
  ],
  ['lease', 'rn rnt rlse lse rl rr', /lease(?!hold|dland)|rental|^(for)?rent$/],
  ['manufactured', 'mh mfh mfd mob manu mobl', /manuf|mfg|mobile|(single|double|triple)wide/],
  ['attached', 'at att twin', /condo.*town|town.*condo|(half|12)(a)?duplex|semidetached|twinhome/],
  [
    'townhouse',
    'th twn twnh thse twnhs twnhsa twnhsd',
    /town(house|home|hse)|twnh|rowh|endofrow|interiorrow/,
  ],
  [
    'condo',
    'cc cnd con cond coop tic apt',
    /condo|coop|apartment|unitflat|(high|hi|mid|low)rise|^loft|penthouse|tenancyincommon|ownyourown/,
  ],
  [
    'multifamily',
    'mf mu mfr mul mult rinc dplx tplx',
    /multi(fam|unit|dwell|ple|res)|income|plex|(two|three|four|[2-5])(to(four|4)|plus)?(family|unit|flat)|(houses|homes)on(a|one|1)?lot/,
  ],
  ['farm', 'frm ranch', /^farm(?!house)|^ranchland|^agricultur/],
  ['land', 'ld lnd vl vac ll', /^(vacant|unimproved|residential|improved|raw)?(land|lots?|acreage)/],
  ['attached', '', /attached|^villa/],
  [
    'house',
    'sf sfr sfd sfh sfrd sfra de det ds house',
    /single(fam|res)|^sfr|detached|cabin|stor(y|ies)|(split|tri|bi|multi)(level|entry)|sitebuilt|stickbuilt|freestanding|patio(home)?|gardenhome|modular|colonial|bungalow|capecod/,
  ],
  ['residential', 'res resi re', /^residential/],
];

export const SALE_CONDITIONS: [SaleCondition, RegExp][] = [
  ['foreclosure', /foreclos|notice ?of ?default/i],
  ['bankOwned', /real ?estate ?owned|(bank|lender|hud) ?owned|\breo\b/i],
  ['shortSale', /short ?sale/i],
  ['auction', /auction/i],
  ['relatedParty', /related ?part|non.?arm/i],
];

export const FLAGS: Spellings<boolean> = [
  [false, 'n no false f 0 none'],
  [true, 'y yes true t x mandatory required', /^[1-9]$/],
];

/** Whether a pool is the home's own. */
export const POOLS: Spellings<boolean> = [
  ...FLAGS,
  [false, '', /^no(pool|private)/],
  [true, '', /private/],
  [false, '', /community|association|common|shared|hoa/],
  [true, '', /inground|aboveground|gunite/],
];

export const PAYMENTS_A_YEAR: Spellings<number> = [
  [365, 'daily'],
  [52, 'weekly'],
  [26, 'biweekly'],
  [24, 'semimonthly'],
  [12, 'monthly month permonth mo m'],
  [6, 'bimonthly'],
  [4, 'quarterly quarter qtr q'],
  [2, 'semiannually semiannual'],
  [1, 'annually annual yearly year peryear yr'],
];

export const SQFT_PER_UNIT: Spellings<number> = [
  [1, 'squarefeet sqft sf'],
  [10.7639, 'squaremeters sqm'],
  [43_560, 'acres acre ac'],
];

export const STORIES: Spellings<number> = [
  [1, 'one onestory single'],
  [1.5, 'oneandonehalf'],
  [2, 'two twostory'],
  [3, 'three'],
];

export const ACTIVE_MEMBERS: Spellings<boolean> = [[true, 'active a act']];

/** What people type where there is nothing to say. */
export const NO_VALUE = /^(n\/?a|#n\/a|null|unk(nown)?|tbd|[-–—/.?*]+)$/i;
