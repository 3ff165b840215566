import type { Feature } from '../../platform/feature';

export const orders: Feature = { routes: [] };
