import type { Market } from '../market';
import type { MarkedOrder } from './marks';

export async function addMarkedScheduleData(_market: Market, _order: MarkedOrder) {}
