export { answerComps, pullComps } from './answer-comps';
export { answerCompsEdit } from './answer-edit';
export { formulaPrice } from './formula-price';
