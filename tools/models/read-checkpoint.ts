import { Float16Array } from '@petamoriken/float16';
import { unzipSync } from 'fflate';
import { NameRegistry, Parser } from 'pickleparser';
import { z } from 'zod';

/** A dense tensor in row-major order. */
export interface Weights {
  shape: number[];
  values: Float32Array;
}

export interface Checkpoint {
  /** `name` is a PyTorch parameter path such as `visual.conv1.weight`. */
  readWeights(name: string): Weights;
}

const ARCHIVE_ROOT = 'ViT-B-32';

/** A lookup table from each 16-bit pattern to the half-precision number that it encodes. */
const FLOAT16_VALUES = Float32Array.from(
  new Float16Array(Uint16Array.from({ length: 2 ** 16 }, (_, index) => index).buffer),
);

/** pickleparser represents a Python class as a function whose prototype has `__name__`. */
const storageTypeSchema = z
  .instanceof(Function)
  .transform((pythonClass): unknown => pythonClass.prototype.__name__)
  .pipe(z.enum(['FloatStorage', 'HalfStorage']));

/** The leading arguments of `torch._utils._rebuild_tensor_v2`: storage, offset and shape. */
const tensorReferenceSchema = z.tuple(
  [
    z.tuple([z.literal('storage'), storageTypeSchema, z.string()], z.unknown()),
    z.literal(0),
    z.array(z.number()),
  ],
  z.unknown(),
);

/** Reads a TorchScript archive: a zip whose `data.pkl` indexes raw tensors in `data/<key>`. */
export function readCheckpoint(archive: Uint8Array): Checkpoint {
  const rootModule = parseModuleTree(readEntry(archive, 'data.pkl'));

  return {
    readWeights(name) {
      const reference = name
        .split('.')
        .reduce<unknown>((parent, key) => Reflect.get(Object(parent), key), rootModule);
      const [[, storageType, storageKey], , shape] = tensorReferenceSchema.parse(reference);
      const storage = readEntry(archive, `data/${storageKey}`);
      const values =
        storageType === 'HalfStorage' ? decodeFloat16(storage) : new Float32Array(storage.buffer);
      return { shape, values };
    },
  };
}

function parseModuleTree(pickle: Uint8Array): unknown {
  return new Parser({
    persistentResolver: { resolve: (storageReference) => storageReference },
    nameResolver: new NameRegistry().register(
      'torch._utils',
      '_rebuild_tensor_v2',
      (...tensorReference: unknown[]) => tensorReference,
    ),
  }).parse(pickle);
}

function readEntry(archive: Uint8Array, relativePath: string): Uint8Array {
  const entryName = `${ARCHIVE_ROOT}/${relativePath}`;
  const entry = unzipSync(archive, { filter: ({ name }) => name === entryName })[entryName];
  if (entry === undefined) throw new Error(`The checkpoint has no entry ${entryName}`);
  return entry;
}

function decodeFloat16(storage: Uint8Array): Float32Array {
  const bitPatterns = new Uint16Array(storage.buffer);
  const values = new Float32Array(bitPatterns.length);
  for (let index = 0; index < values.length; index++) {
    values[index] = FLOAT16_VALUES[bitPatterns[index] ?? 0] ?? 0;
  }
  return values;
}
