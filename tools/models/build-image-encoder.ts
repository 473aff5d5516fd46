import { ClipLayers } from './clip-layers';
import { GraphBuilder } from './graph-builder';
import type { Checkpoint, Weights } from './read-checkpoint';

const IMAGE_SIZE = 224;
const PATCH_SIZE = 32;
const GRID_SIZE = IMAGE_SIZE / PATCH_SIZE;
const PATCH_VALUE_COUNT = 3 * PATCH_SIZE * PATCH_SIZE;
const CHANNEL_MEANS = [0.48145466, 0.4578275, 0.40821073];
const CHANNEL_DEVIATIONS = [0.26862954, 0.26130258, 0.27577711];

/** Input `image`: RGB `[batch, 3, 224, 224]` in 0..1. Output `embedding`: `[batch, 512]`. */
export function buildImageEncoder(checkpoint: Checkpoint): Uint8Array {
  const graph = new GraphBuilder();
  const layers = new ClipLayers(graph, checkpoint);

  const patches = addPatchExtraction(graph, addChannelNormalization(graph, 'image'));
  // The stride of conv1 equals its kernel size, so the convolution is a matrix product per patch.
  const kernels = graph.addReshape(layers.addParameter('visual.conv1.weight'), [0, -1]);
  const patchTokens = graph.addNode('MatMul', [patches, graph.addNode('Transpose', [kernels])]);
  // Token 0 is the class token: zero here, and defined by the first row of the token offsets.
  const paddedTokens = graph.addNode('Pad', [patchTokens, graph.addIntegers([0, 1, 0, 0, 0, 0])]);
  const tokens = graph.addNode('Add', [
    paddedTokens,
    graph.addWeights(computeTokenOffsets(checkpoint)),
  ]);

  const hidden = layers.addTransformer(
    layers.addLayerNormalization(tokens, 'visual.ln_pre'),
    'visual.transformer',
  );
  const classToken = graph.addNode('Gather', [hidden, graph.addIntegers([0], [])], { axis: 1 });
  const embedding = graph.addNode('MatMul', [
    layers.addLayerNormalization(classToken, 'visual.ln_post'),
    layers.addParameter('visual.proj'),
  ]);

  return graph.encodeModel(
    { name: 'image', dataType: 'FLOAT', shape: ['batch', 3, IMAGE_SIZE, IMAGE_SIZE] },
    { name: 'embedding', dataType: 'FLOAT', shape: ['batch', 512] },
    embedding,
  );
}

function addChannelNormalization(graph: GraphBuilder, image: string): string {
  const addChannelValues = (values: number[]): string =>
    graph.addWeights({ shape: [3, 1, 1], values: Float32Array.from(values) });
  const centered = graph.addNode('Sub', [image, addChannelValues(CHANNEL_MEANS)]);
  return graph.addNode('Div', [centered, addChannelValues(CHANNEL_DEVIATIONS)]);
}

function addPatchExtraction(graph: GraphBuilder, image: string): string {
  const grid = graph.addReshape(image, [0, 3, GRID_SIZE, PATCH_SIZE, GRID_SIZE, PATCH_SIZE]);
  const gridByPatch = graph.addNode('Transpose', [grid], { perm: [0, 2, 4, 1, 3, 5] });
  return graph.addReshape(gridByPatch, [0, GRID_SIZE * GRID_SIZE, PATCH_VALUE_COUNT]);
}

/** The positional embedding, with the class embedding added to its first row. */
function computeTokenOffsets(checkpoint: Checkpoint): Weights {
  const { shape, values } = checkpoint.readWeights('visual.positional_embedding');
  const classEmbedding = checkpoint.readWeights('visual.class_embedding').values;
  return { shape, values: values.map((value, index) => value + (classEmbedding[index] ?? 0)) };
}
