import { MAX_PLACE_MATCHES, toLatinDigits, type Place } from '@cake-market/contract';
import {
  findByPin,
  isLargeCity,
  isWithinRadius,
  toPlace,
  type Entry,
  type Gazetteer,
} from './gazetteer';
import {
  interpretCityFirst,
  interpretNameFirst,
  tokenizeQuery,
  type Interpretation,
} from './interpretQuery';
import {
  matchAddressPart,
  matchName,
  matchSpellingVariant,
  matchTown,
  type Match,
} from './matchers';

const PIN_PATTERN = /(?<!\d)[1-8]\d{2}[ -]?\d{3}(?!\d)/g;
const PIN_RADIUS_KM = 5;

function findNameMatches(gazetteer: Gazetteer, interpretations: Interpretation[]): Match[] {
  return interpretations.flatMap((interpretation) => matchName(gazetteer, interpretation));
}

/** Uses only the readings that apply every area in the query, to avoid a namesake elsewhere. */
function findApproximateMatches(gazetteer: Gazetteer, tokens: string[]): Match[] {
  const interpretations = interpretNameFirst(gazetteer, tokens, { allowPrefix: false });
  const maxFilterCount = Math.max(...interpretations.map(({ areaFilters }) => areaFilters.length));
  const strictest = interpretations.filter(
    ({ areaFilters }) => areaFilters.length === maxFilterCount,
  );
  for (const findMatches of [matchSpellingVariant, matchAddressPart, matchTown]) {
    const matches = strictest.flatMap((interpretation) => findMatches(gazetteer, interpretation));
    if (matches.length > 0) return matches;
  }
  return [];
}

function searchByText(gazetteer: Gazetteer, text: string): Entry[] {
  const tokens = tokenizeQuery(text);
  if (tokens.length === 0) return [];
  let matches = findNameMatches(
    gazetteer,
    interpretNameFirst(gazetteer, tokens, { allowPrefix: true }),
  );
  if (matches.length === 0)
    matches = findNameMatches(gazetteer, interpretCityFirst(gazetteer, tokens));
  if (matches.length === 0) matches = findApproximateMatches(gazetteer, tokens);
  return matches.sort((first, second) => second.score - first.score).map(({ entry }) => entry);
}

function searchEntries(gazetteer: Gazetteer, query: string): Entry[] {
  const pinMatch = [...query.matchAll(PIN_PATTERN)].at(-1);
  if (!pinMatch) return searchByText(gazetteer, query);

  const pinEntries = findByPin(gazetteer, Number(pinMatch[0].replace(/\D/g, '')));
  if (pinEntries.length === 0) return searchByText(gazetteer, query.replace(pinMatch[0], ' '));
  pinEntries.sort((first, second) => second.weight - first.weight);

  // A PIN ends an address. Any text after it is a country, a recipient or a phone number.
  const textEntries = searchByText(gazetteer, query.slice(0, pinMatch.index));
  const confirmedEntries = textEntries.filter(
    (entry) =>
      !isLargeCity(entry) &&
      pinEntries.some((pinEntry) => isWithinRadius(entry, pinEntry, PIN_RADIUS_KM)),
  );
  // One result is reserved for the text, in case the PIN is mistyped.
  return [...confirmedEntries, ...pinEntries.slice(0, MAX_PLACE_MATCHES - 1), ...textEntries];
}

export function searchPlaces(gazetteer: Gazetteer, query: string): Place[] {
  const places: Place[] = [];
  for (const entry of searchEntries(gazetteer, toLatinDigits(query))) {
    const place = toPlace(entry);
    if (!places.some(({ name }) => name === place.name)) places.push(place);
    if (places.length === MAX_PLACE_MATCHES) break;
  }
  return places;
}
