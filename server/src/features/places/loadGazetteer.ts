import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { Gazetteer } from './gazetteer';

/** Relative to the repository root, which is the server's working directory. */
export const GAZETTEER_PATH = 'server/data/gazetteer.json.gz';

async function readGazetteer(): Promise<Gazetteer> {
  const json = await promisify(gunzip)(await readFile(GAZETTEER_PATH));
  return JSON.parse(json.toString()) as Gazetteer;
}

let cachedGazetteer: Promise<Gazetteer> | undefined;

/** Reads the file on first use, once per process. A failed read is not cached. */
export function loadGazetteer(): Promise<Gazetteer> {
  cachedGazetteer ??= readGazetteer().catch((error: unknown) => {
    cachedGazetteer = undefined;
    throw error;
  });
  return cachedGazetteer;
}
