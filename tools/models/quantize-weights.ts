export const quantizationBlockSize = 64;

const zeroPoint = 128;
const maxMagnitude = 127;

export interface QuantizedWeights {
  bytes: Uint8Array;
  scales: Float32Array;
}

/** Symmetric 8-bit quantization with one scale per block, in the layout of `MatMulNBits`. */
export function quantizeWeights(values: Float32Array): QuantizedWeights {
  const bytes = new Uint8Array(values.length);
  const scales = new Float32Array(values.length / quantizationBlockSize);

  for (let blockIndex = 0; blockIndex < scales.length; blockIndex++) {
    const start = blockIndex * quantizationBlockSize;
    const end = start + quantizationBlockSize;
    let peak = 0;
    for (let index = start; index < end; index++) {
      peak = Math.max(peak, Math.abs(values[index] ?? 0));
    }
    const scale = peak === 0 ? 1 : peak / maxMagnitude;
    scales[blockIndex] = scale;
    for (let index = start; index < end; index++) {
      bytes[index] = Math.round((values[index] ?? 0) / scale) + zeroPoint;
    }
  }
  return { bytes, scales };
}
