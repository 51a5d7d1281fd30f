// Fits the photo model's head to a labeled folder, and prints its cross-validated accuracy. See docs/photos.md.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Command } from 'commander';
import { z } from 'zod';
import { HEAD_FILE, PictureKind } from '../src/photos/model/head';
import { loadImageEncoder } from '../src/photos/model/image-encoder';
import { type HubFile, obtain, WEIGHTS } from '../src/photos/model/weights';
import { readSettings, USER_FOLDERS } from '../src/platform/settings';
import { KIND_DESCRIPTIONS } from './photo-head/descriptions';
import { readHomes } from './photo-head/examples';
import { type Description, fitHead } from './photo-head/fit';
import { loadTextEncoder } from './photo-head/text-encoder';
import { crossValidate } from './photo-head/validate';

const VOCABULARY: HubFile = {
  name: 'tokenizer.json',
  bytes: 3_642_035,
  sha256: '43d4281659ce30b6aca2c7485944b3d73925bb7f87c7234daf3b6b094a6d618c',
};
const DECIMALS = 4;

const settings = readSettings();
/** Zero lets the runtime choose. */
const threads = settings.PHOTO_THREADS ?? 0;

async function describeKinds(weightsFile: string) {
  const vocabulary = z
    .looseObject({})
    .parse(JSON.parse(await readFile(await obtain(VOCABULARY, settings), 'utf8')));
  const encode = await loadTextEncoder(weightsFile, vocabulary, threads);
  const descriptions: Description[] = [];
  for (const kind of PictureKind.options) {
    for (const text of KIND_DESCRIPTIONS[kind]) descriptions.push({ kind, weights: await encode(text) });
  }
  return descriptions;
}

async function run(folder: string, { out, cache }: { out: string; cache: string }) {
  const weightsFile = await obtain(WEIGHTS, settings);
  const descriptions = await describeKinds(weightsFile);
  const homes = await readHomes(folder, await loadImageEncoder(weightsFile, threads), cache);
  const rounded = (_key: string, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(DECIMALS)) : value;
  await writeFile(out, `${JSON.stringify(fitHead(homes, descriptions), rounded)}\n`);
  console.log(crossValidate(homes, (training) => fitHead(training, descriptions)).join('\n'));
}

await new Command('fit-photo-head')
  .argument('<folder>', 'holds labels.csv and photos named <home>_<room>.jpg')
  .option('--out <file>', 'where to write the head', HEAD_FILE)
  .option('--cache <folder>', 'where to keep embeddings between runs', join(USER_FOLDERS.cache, 'embeddings'))
  .action(run)
  .parseAsync();
