export { rankProducers, type Standing } from './ranking';
export { productionHeadline, productionReply } from './reply';
