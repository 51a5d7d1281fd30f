import { Graph } from './graph';
import { INPUT_SIDE } from './pixels';
import { embedding, layerNorm, reshape, transformer } from './transformer';

const PATCH_SIDE = 32;
const TOWER = { name: 'visual.transformer', width: 768 };
/** The red, green and blue of CLIP's training images, on a scale of 0 to 1. */
const MEAN = [0.48145466, 0.4578275, 0.40821073];
const DEVIATION = [0.26862954, 0.26130258, 0.27577711];

function patchTokens(graph: Graph, pixels: string) {
  const standard = graph.apply('Div', [
    graph.apply('Sub', [pixels, graph.floats(MEAN)]),
    graph.floats(DEVIATION),
  ]);
  const planes = graph.apply('Transpose', [standard], { perm: [0, 3, 1, 2] });
  const patches = graph.apply('Conv', [planes, graph.weight('visual.conv1.weight')], {
    strides: [PATCH_SIDE, PATCH_SIDE],
  });
  return graph.apply('Transpose', [reshape(graph, patches, [TOWER.width, -1])]);
}

/** CLIP ViT-B/32's image tower: from 224 × 224 RGB pixels, each 0 to 1, to an embedding. */
export async function loadImageEncoder(weightsFile: string, threads: number) {
  const graph = await Graph.over(weightsFile);
  const shape = [1, INPUT_SIDE, INPUT_SIDE, 3];
  const patches = patchTokens(graph, graph.input('pixels', 'FLOAT', shape.length));
  const classToken = reshape(graph, graph.weight('visual.class_embedding'), [1, -1]);
  const tokens = graph.apply('Concat', [classToken, patches], { axis: 0 });
  const placed = graph.apply('Add', [tokens, graph.weight('visual.positional_embedding')]);
  const encoded = transformer(graph, TOWER, layerNorm(graph, 'visual.ln_pre', placed));
  const summary = layerNorm(graph, 'visual.ln_post', graph.apply('Gather', [encoded, graph.integers([0])]));
  const run = await graph.compile(embedding(graph, summary, 'visual.proj'), threads);
  return (pixels: Float32Array) => run({ pixels: [pixels, shape] });
}
