import type { GraphBuilder } from './graph-builder';
import type { Checkpoint } from './read-checkpoint';

const BLOCK_COUNT = 12;
const HEAD_SIZE = 64;
const QUICK_GELU_FACTOR = 1.702;

/** The layers that CLIP's two encoders share. A `prefix` is a module path in the checkpoint. */
export class ClipLayers {
  constructor(
    private readonly graph: GraphBuilder,
    private readonly checkpoint: Checkpoint,
  ) {}

  addParameter(name: string): string {
    return this.graph.addWeights(this.checkpoint.readWeights(name));
  }

  addLayerNormalization(input: string, prefix: string): string {
    return this.graph.addNode('LayerNormalization', [
      input,
      this.addParameter(`${prefix}.weight`),
      this.addParameter(`${prefix}.bias`),
    ]);
  }

  /** `attentionMask` is added to the attention logits. */
  addTransformer(input: string, prefix: string, attentionMask?: string): string {
    let hidden = input;
    for (let blockIndex = 0; blockIndex < BLOCK_COUNT; blockIndex++) {
      const block = `${prefix}.resblocks.${blockIndex}`;
      const attentionInput = this.addLayerNormalization(hidden, `${block}.ln_1`);
      const attention = this.addAttention(attentionInput, `${block}.attn`, attentionMask);
      hidden = this.graph.addNode('Add', [hidden, attention]);

      const feedForwardInput = this.addLayerNormalization(hidden, `${block}.ln_2`);
      const feedForward = this.addFeedForward(feedForwardInput, `${block}.mlp`);
      hidden = this.graph.addNode('Add', [hidden, feedForward]);
    }
    return hidden;
  }

  private addAttention(input: string, prefix: string, attentionMask?: string): string {
    const { graph } = this;
    const projection = this.addLinear(input, `${prefix}.in_proj_`);
    // [batch, token, 3 × width] to [batch, token, 3, head, HEAD_SIZE]: query, key and value.
    const heads = graph.addReshape(projection, [0, 0, 3, -1, HEAD_SIZE]);
    const selectHeads = (index: number, perm: number[]): string => {
      const selection = graph.addNode('Gather', [heads, graph.addIntegers([index], [])], {
        axis: 2,
      });
      return graph.addNode('Transpose', [selection], { perm });
    };
    const query = selectHeads(0, [0, 2, 1, 3]);
    const transposedKey = selectHeads(1, [0, 2, 3, 1]);
    const value = selectHeads(2, [0, 2, 1, 3]);

    const products = graph.addNode('MatMul', [query, transposedKey]);
    let logits = graph.addNode('Mul', [products, graph.addScalar(1 / Math.sqrt(HEAD_SIZE))]);
    if (attentionMask !== undefined) logits = graph.addNode('Add', [logits, attentionMask]);
    const context = graph.addNode('MatMul', [graph.addNode('Softmax', [logits]), value]);
    const contextByToken = graph.addNode('Transpose', [context], { perm: [0, 2, 1, 3] });
    return this.addLinear(graph.addReshape(contextByToken, [0, 0, -1]), `${prefix}.out_proj.`);
  }

  private addFeedForward(input: string, prefix: string): string {
    const { graph } = this;
    const hidden = this.addLinear(input, `${prefix}.c_fc.`);
    const scaled = graph.addNode('Mul', [hidden, graph.addScalar(QUICK_GELU_FACTOR)]);
    const activation = graph.addNode('Mul', [hidden, graph.addNode('Sigmoid', [scaled])]);
    return this.addLinear(activation, `${prefix}.c_proj.`);
  }

  /** The parameters are named `<parameterPrefix>weight` and `<parameterPrefix>bias`. */
  private addLinear(input: string, parameterPrefix: string): string {
    const matrix = this.checkpoint.readWeights(`${parameterPrefix}weight`).values;
    const bias = this.checkpoint.readWeights(`${parameterPrefix}bias`);
    const product = this.graph.addQuantizedMatMul(
      input,
      matrix,
      matrix.length / bias.values.length,
    );
    return this.graph.addNode('Add', [product, this.graph.addWeights(bias)]);
  }
}
