// Builds the server's gazetteer file. See docs/gazetteer.md.
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { groupBy } from 'es-toolkit';
import type { Entry, Gazetteer, Region } from '../../server/src/features/places/gazetteer';
import { GAZETTEER_PATH } from '../../server/src/features/places/loadGazetteer';
import { correctPopulations, findMetro, selectCities } from './cities';
import { cleanPoints } from './cleanPoints';
import { createAliasEntries, createOfficeEntry, createTownEntries } from './createEntries';
import { applyAliasPoint, mergeDuplicates } from './mergeDuplicates';
import { readOffices } from './readOffices';
import { readTowns } from './readTowns';

/** Orders by UTF-16 code unit, as the server's binary search requires. */
function compareKeys(first: Entry, second: Entry): number {
  if (first.key === second.key) return 0;
  return first.key < second.key ? -1 : 1;
}

function getRegionId({ city, districtKey, state }: Region): string {
  return `${city}/${districtKey}/${state}`;
}

function toGazetteer(unsortedEntries: Entry[]): Gazetteer {
  const entries = unsortedEntries.toSorted(compareKeys);
  const regionsById = new Map(entries.map(({ region }) => [getRegionId(region), region]));
  const regionIds = [...regionsById.keys()];
  return {
    regions: [...regionsById.values()],
    columns: {
      key: entries.map(({ key }) => key),
      name: entries.map(({ name }) => name),
      regionIndex: entries.map(({ region }) => regionIds.indexOf(getRegionId(region))),
      // Three decimals are about 100 m, which is finer than the sources' accuracy.
      lat: entries.map(({ lat }) => Number(lat.toFixed(3))),
      lon: entries.map(({ lon }) => Number(lon.toFixed(3))),
      pin: entries.map(({ pin }) => pin),
      population: entries.map(({ population }) => population),
      weight: entries.map(({ weight }) => Number(weight.toFixed(1))),
    },
  };
}

/** V8 stores an ASCII string at one byte per character, which halves the memory of a load. */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

const sourceOffices = readOffices();
const towns = correctPopulations(readTowns(), sourceOffices);
const cities = selectCities(towns);
const offices = cleanPoints(sourceOffices, cities);
const metroOffices = offices.filter((office) => findMetro(cities, office.pin));
const aliases = createAliasEntries(offices, cities);
const aliasesByKey = groupBy(aliases, ({ key }) => key);
const sourceEntries = [
  ...towns.flatMap((town) => createTownEntries(town, cities, metroOffices)),
  ...offices.map((office) => createOfficeEntry(office, cities)),
].map((entry) => applyAliasPoint(entry, aliasesByKey));
const entries = mergeDuplicates([...aliases, ...sourceEntries]);

const output = gzipSync(escapeNonAscii(JSON.stringify(toGazetteer(entries))), { level: 9 });
writeFileSync(new URL(`../../${GAZETTEER_PATH}`, import.meta.url), output);
console.log(
  `Wrote ${entries.length} entries (${output.length} bytes) from ${towns.length} towns and ` +
    `${offices.length} of ${sourceOffices.length} post offices.`,
);
