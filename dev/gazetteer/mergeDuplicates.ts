import { groupBy } from 'es-toolkit';
import { isWithinRadius, type Entry } from '../../server/src/features/places/gazetteer';

const DUPLICATE_RADIUS_KM = 5;
/** GeoNames points are more reliable than post office points, so a town absorbs a wider area. */
const TOWN_DUPLICATE_RADIUS_KM = 15;

function isSameRegion({ region: first }: Entry, { region: second }: Entry): boolean {
  return first.city === second.city && first.state === second.state;
}

function isDuplicate(kept: Entry, entry: Entry): boolean {
  const radiusKm = kept.population > 0 ? TOWN_DUPLICATE_RADIUS_KM : DUPLICATE_RADIUS_KM;
  return isWithinRadius(kept, entry, radiusKm);
}

/** Moves an entry to the point of the alias with its name and region, if there is one. */
export function applyAliasPoint(entry: Entry, aliasesByKey: Record<string, Entry[]>): Entry {
  const alias = aliasesByKey[entry.key]?.find((candidate) => isSameRegion(candidate, entry));
  return alias ? { ...entry, lat: alias.lat, lon: alias.lon } : entry;
}

/** Merges entries for one place into the heaviest, and appends the PIN to namesakes in a region. */
export function mergeDuplicates(entries: Entry[]): Entry[] {
  return Object.values(groupBy(entries, ({ key }) => key)).flatMap((namesakes) => {
    const merged: Entry[] = [];
    for (const entry of namesakes.toSorted((first, second) => second.weight - first.weight)) {
      const original = merged.find((kept) => isDuplicate(kept, entry));
      if (!original) {
        const isAmbiguous = entry.pin > 0 && merged.some((kept) => isSameRegion(kept, entry));
        merged.push({ ...entry, name: isAmbiguous ? `${entry.name} ${entry.pin}` : entry.name });
      } else if (original.pin === 0) {
        original.pin = entry.pin;
        original.region = { ...original.region, districtKey: entry.region.districtKey };
        original.population ||= entry.population;
      } else if (entry.pin > 0 && entry.pin !== original.pin) {
        // A second row keeps the place searchable by this PIN too.
        merged.push({ ...original, pin: entry.pin });
      }
    }
    return merged;
  });
}
