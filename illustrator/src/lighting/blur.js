function blurRows(source, target, width, radius) {
  const weight = 1 / (2 * radius + 1);
  for (let first = 0; first < source.length; first += width) {
    const last = first + width - 1;
    let sum = source[first] * radius;
    for (let index = first; index <= first + radius; index++) sum += source[index];
    for (let index = first; index <= last; index++) {
      target[index] = sum * weight;
      const entering = index + radius + 1;
      const leaving = index - radius;
      sum += source[entering < last ? entering : last] - source[leaving > first ? leaving : first];
    }
  }
}

function blurColumns(source, target, width, radius) {
  const height = source.length / width;
  const weight = 1 / (2 * radius + 1);
  const sums = new Float64Array(width);
  for (let row = -radius; row <= radius; row++) {
    const start = Math.max(0, row) * width;
    for (let column = 0; column < width; column++) sums[column] += source[start + column];
  }
  for (let row = 0; row < height; row++) {
    const start = row * width;
    const entering = Math.min(height - 1, row + radius + 1) * width;
    const leaving = Math.max(0, row - radius) * width;
    for (let column = 0; column < width; column++) {
      target[start + column] = sums[column] * weight;
      sums[column] += source[entering + column] - source[leaving + column];
    }
  }
}

/** A blurred copy of a map of values: two passes of a box of `radius` pixels. */
export function blur(values, { width, radius }) {
  const wholeRadius = Math.max(1, Math.round(radius));
  const scratch = new Float32Array(values.length);
  const blurred = new Float32Array(values.length);
  for (const source of [values, blurred]) {
    blurRows(source, scratch, width, wholeRadius);
    blurColumns(scratch, blurred, width, wholeRadius);
  }
  return blurred;
}
