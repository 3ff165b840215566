import type { Feature } from '../../platform/feature';

export const quotes: Feature = { routes: [] };
