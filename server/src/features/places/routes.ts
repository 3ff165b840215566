import { placeEndpoints } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { implement } from '../../platform/http/route';
import { findNearestPlace } from './findNearestPlace';
import { loadGazetteer } from './loadGazetteer';
import { searchPlaces } from './searchPlaces';

export const places: Feature = {
  routes: implement(placeEndpoints, {
    searchPlaces: async ({ input }) => ({ items: searchPlaces(await loadGazetteer(), input.q) }),
    findNearestPlace: async ({ input }) => ({
      place: findNearestPlace(await loadGazetteer(), input),
    }),
  }),
};
