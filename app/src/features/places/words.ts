import { defineWords } from '@cake-market/contract';

export const t = defineWords('places', {
  'search.selectMatch': 'Choose a match below, or no place is sent.',
  'search.placeholder': 'Locality, city or PIN code',
  'search.loading': 'Searching…',
  'search.empty': 'We couldn’t find that. Try a nearby locality or a PIN code.',
  'search.offline': 'You’re offline. Matches will appear when you’re connected again.',
  'search.retry': 'Search again',
  'search.credit': 'Includes data from GeoNames (CC BY 4.0)',
  currentLocation: 'Current location',
  'distance.near': 'Under 1 km',
  'distance.km': '{{distance}} km',
  'map.label': 'Map',
  'map.unavailable': 'The map isn’t available right now.',
  'map.zoomIn': 'Zoom in',
  'map.zoomOut': 'Zoom out',
  'pin.label': 'Pin',
  'pin.hint': 'Tap the map or drag the pin to the exact spot.',
});
