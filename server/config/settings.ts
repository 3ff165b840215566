import { resolve } from 'node:path';
import { defaultSettings, type Settings } from '../src/settings';
import type { Environment } from './environment';

export function createSettings(env: Environment): Settings {
  return {
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL,
    secretKey: env.SECRET_KEY,
    webRoot: resolve('app/dist/web'),
    logLevel: env.LOG_LEVEL ?? defaultSettings.logLevel,
    trustedProxies: env.TRUSTED_PROXIES ?? defaultSettings.trustedProxies,
    requestsPerMinute: env.REQUESTS_PER_MINUTE ?? defaultSettings.requestsPerMinute,
    previewCallsPerDay: env.IMAGE_CALLS_PER_DAY ?? defaultSettings.previewCallsPerDay,
    sweepInterval: env.SWEEP_INTERVAL_MS ?? defaultSettings.sweepInterval,
    commissionPercent: env.COMMISSION_PERCENT ?? defaultSettings.commissionPercent,
    requireFssai: env.REQUIRE_FSSAI ?? defaultSettings.requireFssai,
    operatorEmail: env.OPERATOR_EMAIL ?? null,
    about: {
      operatorName: env.OPERATOR_NAME ?? null,
      grievanceContact: env.GRIEVANCE_CONTACT ?? null,
      termsUrl: env.TERMS_URL ?? null,
      privacyUrl: env.PRIVACY_URL ?? null,
    },
    mapTiles:
      env.MAP_TILE_URL && env.MAP_ATTRIBUTION
        ? { url: env.MAP_TILE_URL, attribution: env.MAP_ATTRIBUTION }
        : defaultSettings.mapTiles,
  };
}
