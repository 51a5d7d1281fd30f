/**
 * Solves A·x = b for a symmetric positive definite A, given as its lower triangle row by row, which it overwrites.
 * A refit solves tens of thousands of these, and a general matrix library takes several times as long.
 */
export function solveCholesky(triangle: Float64Array, b: readonly number[]) {
  const x = [...b];
  let logDeterminant = 0;
  for (let i = 0, rowI = 0; i < x.length; rowI += ++i) {
    let forward = x[i] ?? 0;
    for (let j = 0, rowJ = 0; j <= i; rowJ += ++j) {
      let rest = triangle[rowI + j] ?? 0;
      for (let k = 0; k < j; k++) rest -= (triangle[rowI + k] ?? 0) * (triangle[rowJ + k] ?? 0);
      if (j < i) {
        triangle[rowI + j] = rest /= triangle[rowJ + j] ?? 1;
        forward -= rest * (x[j] ?? 0);
      } else {
        x[i] = forward / (triangle[rowI + i] = Math.sqrt(rest));
        logDeterminant += Math.log(rest);
      }
    }
  }
  for (let i = x.length - 1; i >= 0; i--) {
    const row = (i * (i + 1)) / 2;
    const solved = (x[i] = (x[i] ?? 0) / (triangle[row + i] ?? 1));
    for (let j = 0; j < i; j++) x[j] = (x[j] ?? 0) - solved * (triangle[row + j] ?? 0);
  }
  return { x, logDeterminant };
}
