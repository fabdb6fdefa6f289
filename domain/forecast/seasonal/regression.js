const ROUNDS = 4;
const SMALLEST_ERROR = 0.03;
const RIDGE = 10;

export function dot(a, b) {
  let total = 0;
  for (let index = 0; index < b.length; index += 1) total += a[index] * b[index];
  return total;
}

/** Solves equations that each end in their right-hand side. The ridge keeps every pivot above zero. */
function solve(equations) {
  equations.forEach((pivot, at) => {
    for (const equation of equations) {
      if (equation === pivot) continue;
      const factor = equation[at] / pivot[at];
      for (let column = at; column < pivot.length; column += 1) equation[column] -= factor * pivot[column];
    }
  });
  return equations.map((equation, at) => equation[equations.length] / equation[at]);
}

/**
 * The coefficients that give `{inputs, outcome, weight}` examples the least absolute error, drawn towards zero where
 * examples are few. Each round is least squares, with less weight on what the round before missed by most.
 */
export function fitLeastError(examples) {
  const size = examples[0].inputs.length;
  const meanWeight = examples.reduce((total, { weight }) => total + weight, 0) / examples.length;
  let coefficients = Array(size).fill(0);

  for (let round = 0; round < ROUNDS; round += 1) {
    const equations = coefficients.map(() => new Float64Array(size + 1));
    for (const { inputs, outcome, weight } of examples) {
      const pull = weight / meanWeight / Math.max(SMALLEST_ERROR, Math.abs(outcome - dot(inputs, coefficients)));
      for (let row = 0; row < size; row += 1) {
        const equation = equations[row];
        const scaled = pull * inputs[row];
        for (let column = row; column < size; column += 1) equation[column] += scaled * inputs[column];
        equation[size] += scaled * outcome;
      }
    }
    equations.forEach((equation, row) => {
      equation[row] += RIDGE;
      for (let column = 0; column < row; column += 1) equation[column] = equations[column][row];
    });
    coefficients = solve(equations);
  }
  return coefficients;
}
