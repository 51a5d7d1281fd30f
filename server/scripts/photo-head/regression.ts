import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { dot, evaluate, type Linear, sigmoid } from '../../src/photos/model/head';
import type { Embedding } from './examples';

const NEWTON_STEPS = 10;
/** Keeps a confidently classed example from dividing by zero. */
const LEAST_VARIANCE = 1e-6;

export interface Example {
  embedding: Embedding;
  target: number;
  weight: number;
}

const totalWeight = (examples: Pick<Example, 'weight'>[]) =>
  examples.reduce((total, { weight }) => total + weight, 0);

export function meanEmbedding(examples: Omit<Example, 'target'>[]) {
  const shares = Matrix.rowVector(examples.map(({ weight }) => weight)).div(totalWeight(examples));
  return shares.mmul(new Matrix(examples.map(({ embedding }) => embedding))).to1DArray();
}

/** Weighted least squares, with wᵀ · penalty · w added to the loss. */
export function fitRidge(examples: Example[], penalty: Matrix): Linear {
  const center = meanEmbedding(examples);
  const meanTarget =
    examples.reduce((total, { target, weight }) => total + target * weight, 0) / totalWeight(examples);
  const roots = examples.map(({ weight }) => Math.sqrt(weight));
  const rows = new Matrix(examples.map(({ embedding }) => embedding))
    .subRowVector(center)
    .mulColumnVector(roots);
  const targets = Matrix.columnVector(examples.map(({ target }) => target - meanTarget)).mulColumnVector(
    roots,
  );
  const weights = new CholeskyDecomposition(rows.gram().add(penalty))
    .solve(rows.transpose().mmul(targets))
    .to1DArray();
  return { weights, bias: meanTarget - dot(weights, center) };
}

/** Logistic regression on targets of 0 and 1, by iteratively reweighted least squares. */
export function fitLogistic(examples: Example[], penalty: Matrix): Linear {
  let fit: Linear = { weights: [], bias: 0 };
  for (let step = 0; step < NEWTON_STEPS; step++) {
    const linearized = examples.map(({ embedding, target, weight }) => {
      const logOdds = evaluate(fit, embedding);
      const chance = sigmoid(logOdds);
      const variance = Math.max(chance * (1 - chance), LEAST_VARIANCE);
      return { embedding, target: logOdds + (target - chance) / variance, weight: weight * variance };
    });
    fit = fitRidge(linearized, penalty);
  }
  return fit;
}
