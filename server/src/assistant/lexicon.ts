import { createVocabulary } from '@mls/core/questions';
import type { NameOf } from '@mls/core/wording';
import { perDataLoad } from '../listings/derived';
import { readDirectory } from '../listings/directory';

/** What the assistant knows of an MLS before it reads a question: its names, and the fields that its data lacks. */
export const lexiconOf = perDataLoad(async (mls) => {
  const { names, lacking } = await readDirectory(mls);
  const byId = {
    agent: new Map(names.agents.map((agent) => [agent.id, agent])),
    office: new Map(names.offices.map((office) => [office.id, office])),
  };
  const nameOf: NameOf = (kind, id) => byId[kind].get(id)?.name;
  return { vocabulary: createVocabulary(names), nameOf, lacking };
});

export type Lexicon = Awaited<ReturnType<typeof lexiconOf>>;
