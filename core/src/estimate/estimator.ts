import { daysBetween } from '../calendar';
import type { AdjustmentLine, Day, EstimateResult, NoEstimateReason } from '../contracts';
import { adjustmentLines, gapCauses, type Side, totalOf } from './adjustments';
import { FACT_NAMES, FACTS, type Home, readFacts } from './facts';
import type { PriceModel } from './fit';
import { krige } from './kriging';
import { type FindNeighbors, LEAST_NEIGHBORS, neighborFinder } from './neighbors';
import { huberWeight, sumOf } from './numbers';
import { isDwelling, type Sale } from './sales';
import { dayNumber, DAYS_PER_YEAR, DAYS_TO_CLOSE, type Evidence, placeOf, type Site } from './site';
import { surveyor } from './survey';
import { valueSite } from './valuation';

export interface EstimateComp extends Sale {
  included: boolean;
  /** The agent's own dollars, on this comp alone. */
  adjustment?: number;
}

export interface EstimateRequest {
  subject: Home;
  comps: EstimateComp[];
  /** The listing keys of the subject's own records, which are history and never evidence. */
  ownSales: readonly string[];
  /** The agent's own dollars on the subject. */
  adjustment: number;
  /** The middle of the suggested range. */
  suggestedPrice: number | null;
  today: Day;
}

export interface Estimator {
  estimate(request: EstimateRequest): EstimateResult;
}

/** The wider market counts as much as this many comps that need no adjustment. */
const WIDER_MARKET_WEIGHT = 12;
/** A comp whose lines, signs ignored, come to this share of its price counts half. */
const HALF_WEIGHT_GROSS = 0.3;
/** A comp further than this many usual misses from the wider market pulls no harder than one that far. */
const OUTLIER_MISSES = 2;
/** 80% of a normal distribution lies within this many standard deviations. */
const LIKELY_DEVIATIONS = 1.28;

const unavailable = (reason: NoEstimateReason): EstimateResult => ({ status: 'unavailable', reason });

/** Stands in where an MLS has no model. */
export const noEstimator = (reason: NoEstimateReason): Estimator => ({ estimate: () => unavailable(reason) });

/** As an appraiser would, trusts most the comps that need the least adjustment. */
function trustIn(soldPrice: number, lines: AdjustmentLine[], widerPrice: number, usualMiss: number) {
  const gross = sumOf(lines, ({ amount }) => Math.abs(amount)) / soldPrice;
  const miss = (soldPrice + totalOf(lines)) / widerPrice - 1;
  return huberWeight(miss, OUTLIER_MISSES * usualMiss) / (1 + (gross / HALF_WEIGHT_GROSS) ** 2);
}

export class FittedEstimator implements Estimator {
  private readonly findNeighbors: FindNeighbors;
  private readonly survey: ReturnType<typeof surveyor>;

  constructor(private readonly model: PriceModel) {
    this.findNeighbors = neighborFinder(model.sales);
    this.survey = surveyor(model);
  }

  estimate(request: EstimateRequest): EstimateResult {
    const { subject, ownSales, today } = request;
    const { model } = this;
    const comps = request.comps.filter(
      (comp) => comp.closePrice >= 1 && comp.closeDate <= today && !ownSales.includes(comp.listingKey),
    );
    const daysOld = daysBetween(model.salesThrough, today);
    if (daysOld < 0) return unavailable('notFitted');
    if (comps.length > 0 && !comps.some((comp) => comp.included)) return unavailable('allExcluded');

    const barred = new Set([...ownSales, ...comps.flatMap((comp) => (comp.included ? [] : comp.listingKey))]);
    const near = (site: Site) => this.findNeighbors(site, (sale) => !barred.has(sale.listingKey));
    const survey =
      isDwelling(subject) && daysOld <= DAYS_PER_YEAR
        ? this.survey(subject, dayNumber(today) + DAYS_TO_CLOSE, near)
        : null;
    if (!survey?.neighbors.some((sale) => sale.type === subject.propertyType))
      return unavailable('noSimilarSales');

    const { logPrice, location, usualMiss } = valueSite(model, survey.site, survey.neighbors);
    const widerPrice = Math.round(Math.exp(logPrice));
    const subjectSide: Side = { known: survey.known, day: survey.site.day, location };
    const adjusted = comps.map((comp) => {
      const soldPrice = Math.round(comp.closePrice);
      const lines = adjustmentLines(
        model.rates,
        soldPrice,
        this.sideOf(comp, survey.site, near),
        subjectSide,
      );
      const trust = comp.included ? trustIn(soldPrice, lines, widerPrice, usualMiss) : 0;
      const own = Math.round(request.adjustment) + Math.round(comp.adjustment ?? 0);
      if (own !== 0) lines.push({ kind: 'agent', amount: own });
      const scaling =
        subject.livingSqft && comp.livingSqft ? soldPrice * (subject.livingSqft / comp.livingSqft - 1) : 0;
      return {
        listingKey: comp.listingKey,
        soldPrice,
        lines,
        adjustedPrice: soldPrice + totalOf(lines),
        trust,
        scaling,
      };
    });

    const allTrust = WIDER_MARKET_WEIGHT + sumOf(adjusted, ({ trust }) => trust);
    const widerMarket = {
      price: widerPrice + Math.round(request.adjustment),
      weight: WIDER_MARKET_WEIGHT / allTrust,
      sales: survey.neighbors.length,
    };
    const weighted = adjusted.map(({ trust, scaling, ...comp }) => ({ ...comp, weight: trust / allTrust }));
    const price = Math.max(
      0,
      Math.round(
        widerMarket.weight * widerMarket.price + sumOf(weighted, (comp) => comp.weight * comp.adjustedPrice),
      ),
    );
    const reach = Math.exp(Math.hypot(model.reach * usualMiss, LIKELY_DEVIATIONS * survey.doubt));
    return {
      status: 'ready',
      price,
      likelyLow: Math.round(price / reach),
      likelyHigh: Math.round(price * reach),
      typicalError: model.typicalError,
      testedSales: model.testedSales,
      fittedSales: model.sales.length,
      salesThrough: model.salesThrough,
      comps: weighted,
      widerMarket,
      gapCauses: gapCauses(
        adjusted.filter(({ trust }) => trust > 0),
        price,
        request.suggestedPrice,
      ),
      assumed: [
        ...new Set(FACT_NAMES.filter((name) => survey.known[name] === null).map((name) => FACTS[name].kind)),
      ],
    };
  }

  /** A comp's location is what the subject would fetch on the comp's spot. */
  private sideOf(comp: Sale, subject: Site, near: (site: Site) => Evidence[]): Side {
    const { reading, kernel } = this.model;
    const site = { ...subject, place: placeOf(comp, reading.latitude) };
    const neighbors = near(site);
    return {
      known: readFacts(comp, reading.blankMeansNo),
      day: dayNumber(comp.closeDate),
      location: neighbors.length < LEAST_NEIGHBORS ? null : krige(kernel, site, neighbors).location,
    };
  }
}
