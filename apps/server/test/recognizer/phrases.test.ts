import { materials } from '@kids-stem/domain';
import { expect, test } from 'vitest';

import { listPhrases, readPhraseEmbeddings } from '../../src/recognizer/phrases/phrase-embeddings';
import phrases from '../../src/recognizer/phrases/phrases.json';

test('has phrases for each material that a photo can identify', () => {
  const unidentifiableIds = ['borax', 'laser-pointer'];

  expect([...Object.keys(phrases.materials), ...unidentifiableIds].sort()).toEqual(
    materials.map(({ id }) => id).sort(),
  );
});

test('has exactly one committed embedding per phrase', async () => {
  const embeddings = await readPhraseEmbeddings();

  expect([...embeddings.keys()]).toEqual(listPhrases());
});
