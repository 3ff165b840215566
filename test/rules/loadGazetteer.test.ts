import { tmpdir } from 'node:os';
import { expect, test } from 'vitest';

test('a failed read of the gazetteer is retried by the next call', async () => {
  // The query makes a separate module instance, whose cache no other test has filled.
  const { loadGazetteer } = await import('../../server/src/features/places/loadGazetteer?uncached');
  const projectDirectory = process.cwd();

  process.chdir(tmpdir());
  try {
    await expect(loadGazetteer()).rejects.toThrow('ENOENT');
  } finally {
    process.chdir(projectDirectory);
  }

  expect((await loadGazetteer()).regions.length).toBeGreaterThan(0);
});
