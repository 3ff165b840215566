import type { Feature } from '../../platform/feature';

export const bakers: Feature = { routes: [] };
