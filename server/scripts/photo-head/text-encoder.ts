import { Tokenizer } from '@huggingface/tokenizers';
import { Graph } from '../../src/photos/model/graph';
import { embedding, layerNorm, transformer } from '../../src/photos/model/transformer';

const WIDTH = 512;

/** CLIP's text tower. It describes the kinds of picture of which there are no labeled examples. */
export async function loadTextEncoder(weightsFile: string, vocabulary: object, threads: number) {
  const graph = await Graph.over(weightsFile);
  const lookUp = (table: string, input: string) =>
    graph.apply('Gather', [graph.weight(table), graph.input(input, 'INT32', 1)]);
  const tokens = graph.apply('Add', [
    lookUp('token_embedding.weight', 'ids'),
    lookUp('positional_embedding', 'places'),
  ]);
  const encoded = transformer(
    graph,
    { name: 'transformer', width: WIDTH, mask: graph.input('mask', 'FLOAT', 2) },
    tokens,
  );
  const summary = layerNorm(graph, 'ln_final', graph.apply('Gather', [encoded, graph.integers([-1])]));
  const run = await graph.compile(embedding(graph, summary, 'text_projection'), threads);
  const tokenizer = new Tokenizer(vocabulary, {});

  return (text: string) => {
    const { ids } = tokenizer.encode(text);
    const places = ids.map((_, place) => place);
    const hideLaterTokens = places.flatMap((row) => places.map((column) => (column > row ? -Infinity : 0)));
    return run({
      ids: [Int32Array.from(ids), [ids.length]],
      places: [Int32Array.from(places), [ids.length]],
      mask: [Float32Array.from(hideLaterTokens), [ids.length, ids.length]],
    });
  };
}
