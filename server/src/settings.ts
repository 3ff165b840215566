import { SECOND, type Site } from '@cake-market/contract';
import type { LevelWithSilent } from 'pino';

export interface Settings {
  databaseUrl: string;
  /** Where people reach the server, with no slash at the end. */
  publicUrl: string;
  secretKey: string;
  logLevel: LevelWithSilent;
  /** The folder of the exported web app, when this server serves it. */
  webRoot: string | null;
  /** Addresses or ranges of proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  /** Per account or signed-out address, in one process. Raising it also scales the hourly limits. */
  requestsPerMinute: number;
  /** Calls to the image generator for the whole site, failed ones too. */
  previewCallsPerDay: number;
  /** The pause between two runs of a sweep in one process. */
  sweepInterval: number;
  commissionPercent: number;
  /** When true, search lists only bakers who have entered an FSSAI number. */
  requireFssai: boolean;
  operatorEmail: string | null;
  about: Site['about'];
  mapTiles: Site['mapTiles'];
}

export const defaultSettings = {
  logLevel: 'info',
  webRoot: null,
  trustedProxies: [],
  requestsPerMinute: 3000,
  previewCallsPerDay: 500,
  sweepInterval: 30 * SECOND,
  commissionPercent: 10,
  requireFssai: false,
  operatorEmail: null,
  about: { operatorName: null, grievanceContact: null, termsUrl: null, privacyUrl: null },
  mapTiles: {
    url: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
    attribution: '© OpenStreetMap contributors',
  },
} satisfies Partial<Settings>;
