import { median, quantile } from 'simple-statistics';
import type { Day } from '../contracts';
import type { Kernel } from './kernel';
import { tuneKernel } from './kriging';
import { LEAST_NEIGHBORS, neighborFinder } from './neighbors';
import { evenSample, meanOf, robustSpread, trimmed } from './numbers';
import { fitRates, ratedValue } from './rates';
import { chooseReading, type Reading, type RecordedSale, toSoldSites, usableSales } from './sales';
import { DAYS_TO_CLOSE, type Evidence, type SoldSite } from './site';
import { boost, type Boosting } from './trees';
import { firstLook, type Market, valueSite } from './valuation';

/** Raise it when a stored model would mean something else to this code. */
export const MODEL_FORMAT = 1;

/** Only the newest sales are used, which bounds a refit's time and a model's size. */
export const MOST_SALES = 60_000;
export const LEAST_SALES = 200;

export const LIKELY_SHARE = 0.8;

/** How the method did on the newest sales, fitted without them. */
interface Calibration {
  testedSales: number;
  typicalError: number;
  /** The likely range reaches this many of a home's usual misses to each side. */
  reach: number;
}

/** Plain data, so that it can be stored as JSON. */
export interface PriceModel extends Market, Calibration {
  reading: Reading;
  salesThrough: Day;
  sales: Evidence[];
}

const TESTED = { days: 60, least: 400, most: 2000, largestShare: 0.25 };
const TUNING_NEIGHBORHOODS = 60;
const TREE_ROWS = { trial: 8000, final: 20_000 };

const CORRECTIONS: Omit<Boosting, 'missLimit'> = {
  trees: 200,
  depth: 5,
  learningRate: 0.04,
  leastLeafRows: 15,
  columnShare: 0.4,
};
const HUBER_SPREADS = 1.2;
const DIRECT_TREES = 500;
const DIFFICULTY: Omit<Boosting, 'missLimit'> = {
  trees: 60,
  depth: 3,
  learningRate: 0.05,
  leastLeafRows: 50,
  columnShare: 0.4,
};

function fitMarket(sites: SoldSite[], treeRows: number, tuned?: Kernel) {
  const rates = fitRates(sites);
  const sales = sites.map((site): Evidence => ({
    type: site.type,
    place: site.place,
    facts: site.facts,
    day: site.day,
    listingKey: site.listingKey,
    logPrice: site.logPrice,
    residual: trimmed(site.logPrice - ratedValue(rates, site)),
  }));
  const findNeighbors = neighborFinder(sales);
  const sampled = (count: number) =>
    evenSample(sales, count)
      .map((sale) => ({ sale, neighbors: findNeighbors(sale, (other) => other !== sale) }))
      .filter(({ neighbors }) => neighbors.length >= LEAST_NEIGHBORS);
  const kernel = tuned ?? tuneKernel(sampled(TUNING_NEIGHBORHOODS).map(({ neighbors }) => neighbors));

  // Each sale is priced from the others, so the trees learn from honest misses.
  const looks = sampled(treeRows).map(({ sale, neighbors }) => {
    const { logPrice, clues, plain, drift } = firstLook({ rates, kernel }, sale, neighbors);
    return { clues, miss: sale.logPrice - logPrice, plain, y: sale.logPrice - drift };
  });
  if (looks.length === 0) return null;
  const rows = looks.map(({ clues }) => clues);
  const misses = looks.map(({ miss }) => miss);
  const spread = robustSpread(misses);
  const roots = misses.map((miss) => Math.sqrt(Math.abs(miss) + 0.01));
  const usual = meanOf(roots, (root) => root);
  const y = meanOf(looks, (l) => l.y);
  const market: Market = {
    rates,
    kernel,
    corrections: boost(rows, misses, { ...CORRECTIONS, missLimit: HUBER_SPREADS * spread }),
    difficulty: {
      usual,
      trees: boost(
        rows,
        roots.map((root) => root - usual),
        { ...DIFFICULTY, missLimit: usual },
      ),
    },
    direct: {
      usual: y,
      trees: boost(
        looks.map((l) => l.plain),
        looks.map((l) => l.y - y),
        {
          ...CORRECTIONS,
          trees: DIRECT_TREES,
          learningRate: 0.07,
          leastLeafRows: 8,
          missLimit: 2.5 * spread,
        },
      ),
    },
  };
  return { market, sales, findNeighbors };
}

/** Fits to the older sales alone, and prices the newest ones as of the day before the first of them. */
function trial(sites: SoldSite[]) {
  const since = (sites.at(-1)?.day ?? 0) - TESTED.days;
  const recent = Math.max(TESTED.least, sites.filter(({ day }) => day > since).length);
  const heldBack = Math.min(recent, Math.floor(TESTED.largestShare * sites.length));
  const fitted = fitMarket(sites.slice(0, -heldBack), TREE_ROWS.trial);
  if (!fitted) return null;

  const day = (fitted.sales.at(-1)?.day ?? 0) + DAYS_TO_CLOSE;
  const tests = evenSample(sites.slice(-heldBack), TESTED.most).flatMap((sale) => {
    const site = { type: sale.type, place: sale.place, facts: sale.facts, day };
    const neighbors = fitted.findNeighbors(site, () => true);
    if (neighbors.length < LEAST_NEIGHBORS) return [];
    const { logPrice, usualMiss } = valueSite(fitted.market, site, neighbors);
    return { miss: logPrice - sale.logPrice, usualMiss };
  });
  if (tests.length < heldBack / 2 && tests.length < TESTED.least) return null;

  const calibration: Calibration = {
    testedSales: tests.length,
    typicalError: median(tests.map(({ miss }) => Math.abs(Math.expm1(miss)))),
    reach: quantile(
      tests.map(({ miss, usualMiss }) => Math.abs(miss) / usualMiss),
      LIKELY_SHARE,
    ),
  };
  return { kernel: fitted.market.kernel, calibration };
}

/** Fits a model to an MLS's closed sales. Null where they are too few to fit it and test it. */
export function fitPriceModel(recorded: readonly RecordedSale[]): PriceModel | null {
  const sales = usableSales(recorded).slice(-MOST_SALES);
  const newest = sales.at(-1);
  if (!newest || sales.length < LEAST_SALES) return null;

  const reading = chooseReading(sales);
  const sites = toSoldSites(sales, reading);
  const tried = trial(sites);
  const fitted = tried && fitMarket(sites, TREE_ROWS.final, tried.kernel);
  if (!fitted) return null;
  return {
    ...fitted.market,
    ...tried.calibration,
    reading,
    salesThrough: newest.closeDate,
    sales: fitted.sales,
  };
}
