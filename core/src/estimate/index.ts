export {
  type EstimateComp,
  type EstimateRequest,
  type Estimator,
  FittedEstimator,
  noEstimator,
} from './estimator';
export type { Home } from './facts';
export { fitPriceModel, MODEL_FORMAT, MOST_SALES, type PriceModel } from './fit';
export { type RecordedSale, usableSales } from './sales';
