import onnxProto, { type onnx as OnnxTypes } from 'onnx-proto';

import { QUANTIZATION_BLOCK_SIZE, quantizeWeights } from './quantize-weights';
import type { Weights } from './read-checkpoint';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { AttributeType } = AttributeProto;

type DataType = 'FLOAT' | 'INT32' | 'INT64' | 'UINT8';
type Attributes = Record<string, number | number[]>;

interface TensorSignature {
  name: string;
  dataType: DataType;
  /** A string names a dimension whose size is chosen at run time. */
  shape: (number | string)[];
}

/** Assembles an ONNX model. Each `add` method returns the name of the tensor that it defines. */
export class GraphBuilder {
  private readonly nodes: OnnxTypes.INodeProto[] = [];
  private readonly initializers: OnnxTypes.ITensorProto[] = [];

  /** `attributes` holds integers or lists of integers. */
  addNode(opType: string, inputs: string[], attributes: Attributes = {}, domain = ''): string {
    const output = `node_${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(([name, value]) =>
      Array.isArray(value)
        ? { name, type: AttributeType.INTS, ints: value }
        : { name, type: AttributeType.INT, i: value },
    );
    this.nodes.push({ opType, domain, input: inputs, output: [output], attribute });
    return output;
  }

  addWeights({ shape, values }: Weights): string {
    return this.addInitializer('FLOAT', shape, values);
  }

  addScalar(value: number): string {
    return this.addWeights({ shape: [], values: Float32Array.of(value) });
  }

  addIntegers(values: number[], shape = [values.length]): string {
    return this.addInitializer('INT64', shape, BigInt64Array.from(values, BigInt));
  }

  addReshape(input: string, shape: number[]): string {
    return this.addNode('Reshape', [input, this.addIntegers(shape)]);
  }

  /** Computes `input × transpose(matrix)` in 8-bit integers; `matrix` has `inputSize` columns. */
  addQuantizedMatMul(input: string, matrix: Float32Array, inputSize: number): string {
    const outputSize = matrix.length / inputSize;
    const { bytes, scales } = quantizeWeights(matrix);
    const blockShape = [outputSize, inputSize / QUANTIZATION_BLOCK_SIZE, QUANTIZATION_BLOCK_SIZE];
    return this.addNode(
      'MatMulNBits',
      [
        input,
        this.addInitializer('UINT8', blockShape, bytes),
        this.addWeights({ shape: [scales.length], values: scales }),
      ],
      {
        K: inputSize,
        N: outputSize,
        bits: 8,
        block_size: QUANTIZATION_BLOCK_SIZE,
        accuracy_level: 4,
      },
      'com.microsoft',
    );
  }

  /** Serializes the model, exposing the tensor `result` as `output`. */
  encodeModel(input: TensorSignature, output: TensorSignature, result: string): Uint8Array {
    return ModelProto.encode({
      irVersion: 8,
      opsetImport: [
        { domain: '', version: 17 },
        { domain: 'com.microsoft', version: 1 },
      ],
      graph: {
        name: `${input.name}_to_${output.name}`,
        node: [...this.nodes, { opType: 'Identity', input: [result], output: [output.name] }],
        initializer: this.initializers,
        input: [createValueInfo(input)],
        output: [createValueInfo(output)],
      },
    }).finish();
  }

  private addInitializer(dataType: DataType, shape: number[], values: ArrayBufferView): string {
    const name = `initializer_${this.initializers.length}`;
    this.initializers.push({
      name,
      dataType: TensorProto.DataType[dataType],
      dims: shape,
      rawData: new Uint8Array(values.buffer, values.byteOffset, values.byteLength),
    });
    return name;
  }
}

function createValueInfo({ name, dataType, shape }: TensorSignature): OnnxTypes.IValueInfoProto {
  const dim = shape.map((size) =>
    typeof size === 'string' ? { dimParam: size } : { dimValue: size },
  );
  return {
    name,
    type: { tensorType: { elemType: TensorProto.DataType[dataType], shape: { dim } } },
  };
}
