export { fitEstimator, loadEstimator } from './estimators';
export { refit, refitJob, requestRefit } from './refit';
