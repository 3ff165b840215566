import type { Market } from '../market';
import type { MarkedOrder } from './marks';

export async function addMarkedSupportData(_market: Market, _order: MarkedOrder) {}
