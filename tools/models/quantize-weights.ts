export const QUANTIZATION_BLOCK_SIZE = 64;

const ZERO_POINT = 128;
const MAX_MAGNITUDE = 127;

export interface QuantizedWeights {
  bytes: Uint8Array;
  scales: Float32Array;
}

/** Symmetric 8-bit quantization with one scale per block, in the layout of `MatMulNBits`. */
export function quantizeWeights(values: Float32Array): QuantizedWeights {
  const bytes = new Uint8Array(values.length);
  const scales = new Float32Array(values.length / QUANTIZATION_BLOCK_SIZE);

  for (let blockIndex = 0; blockIndex < scales.length; blockIndex++) {
    const start = blockIndex * QUANTIZATION_BLOCK_SIZE;
    const end = start + QUANTIZATION_BLOCK_SIZE;
    let peak = 0;
    for (let index = start; index < end; index++) {
      peak = Math.max(peak, Math.abs(values[index] ?? 0));
    }
    const scale = peak === 0 ? 1 : peak / MAX_MAGNITUDE;
    scales[blockIndex] = scale;
    for (let index = start; index < end; index++) {
      bytes[index] = Math.round((values[index] ?? 0) / scale) + ZERO_POINT;
    }
  }
  return { bytes, scales };
}
