import { ClipLayers } from './clip-layers';
import { GraphBuilder } from './graph-builder';
import type { Checkpoint } from './read-checkpoint';

/**
 * Input `tokens`: int32 `[batch, tokenCount]` without padding, so that the end-of-text token is
 * last in each row. Output `embedding`: `[batch, 512]`.
 */
export function buildTextEncoder(checkpoint: Checkpoint): Uint8Array {
  const graph = new GraphBuilder();
  const layers = new ClipLayers(graph, checkpoint);

  const tokenCount = graph.addNode('Shape', ['tokens'], { start: 1 });
  const tokens = graph.addNode('Gather', [layers.addParameter('token_embedding.weight'), 'tokens']);
  const positions = graph.addNode('Slice', [
    layers.addParameter('positional_embedding'),
    graph.addIntegers([0]),
    tokenCount,
  ]);

  const hidden = layers.addTransformer(
    graph.addNode('Add', [tokens, positions]),
    'transformer',
    addCausalMask(graph, tokenCount),
  );
  const endToken = graph.addNode('Gather', [hidden, graph.addIntegers([-1], [])], { axis: 1 });
  const embedding = graph.addNode('MatMul', [
    layers.addLayerNormalization(endToken, 'ln_final'),
    layers.addParameter('text_projection'),
  ]);

  return graph.encodeModel(
    { name: 'tokens', dataType: 'INT32', shape: ['batch', 'tokenCount'] },
    { name: 'embedding', dataType: 'FLOAT', shape: ['batch', 512] },
    embedding,
  );
}

/** A square matrix with -Infinity above the diagonal and 0 elsewhere. */
function addCausalMask(graph: GraphBuilder, tokenCount: string): string {
  const shape = graph.addNode('Concat', [tokenCount, tokenCount], { axis: 0 });
  const filled = graph.addNode('Expand', [graph.addScalar(-Infinity), shape]);
  return graph.addNode('Trilu', [filled, graph.addIntegers([1], [])], { upper: 1 });
}
