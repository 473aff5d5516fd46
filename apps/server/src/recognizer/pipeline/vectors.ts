export function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += (first[index] ?? 0) * (second[index] ?? 0);
  }
  return sum;
}

export function normalizeVector(vector: Float32Array): Float32Array {
  return scaleVector(vector, 1 / Math.sqrt(computeDotProduct(vector, vector)));
}

export function scaleVector(vector: Float32Array, factor: number): Float32Array {
  return vector.map((value) => value * factor);
}

/** `vectors` must not be empty. */
export function sumVectors(vectors: Float32Array[]): Float32Array {
  return vectors.reduce((sum, vector) => sum.map((value, index) => value + (vector[index] ?? 0)));
}
