import { HOUR, MINUTE, Refusal, type endpoints } from '@cake-market/contract';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { defaultSettings, type Settings } from '../../settings';
import { isIssuedToken } from './tokens';
import { getToken } from './viewer';

const DEFAULT_WRITES_PER_HOUR = 1000;

const requestsPerHour: Partial<Record<string, number>> = {
  // The app sends these without a tap, up to once a second.
  saveDesign: 4000,
  markMessagesRead: 4000,
  markNotificationsRead: 4000,
  // These hash a password or send mail. Many phones can share one carrier address.
  register: 200,
  requestCode: 200,
  resetPassword: 200,
  changePassword: 30,
  // A failed generation is returned to the customer's quota, but counts toward the site's cap.
  generatePreviews: 20,
  openConversation: 120,
  refundOrder: 120,
  // The most expensive reads.
  getEarningsStatement: 60,
  getShopLink: 1000,
  searchPlaces: 4000,
} satisfies Partial<Record<keyof typeof endpoints, number>>;

/** Reduces an IPv6 address to its /64 prefix, because one subscriber controls that whole range. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

function createLimitRefusal(ttl: number): Refusal {
  return new Refusal('too_many_tries', { minutes: Math.ceil(ttl / MINUTE) });
}

function getHourlyLimit({ method, schema }: RouteOptions): number | undefined {
  const endpointName = schema?.operationId;
  if (!endpointName) return undefined;
  return requestsPerHour[endpointName] ?? (method === 'GET' ? undefined : DEFAULT_WRITES_PER_HOUR);
}

/**
 * A route with an hourly limit has its own counter, and all others share `requestsPerMinute`.
 * Counters are in process memory, so they cost no database round trip.
 */
export async function registerRateLimits(
  http: FastifyInstance,
  { requestsPerMinute }: Settings,
): Promise<void> {
  const scaleFactor = Math.max(requestsPerMinute / defaultSettings.requestsPerMinute, 1);
  // Must precede the plugin, whose own `onRoute` hook reads `config.rateLimit`.
  http.addHook('onRoute', (route) => {
    const hourlyLimit = getHourlyLimit(route);
    if (!hourlyLimit) return;
    const max = hourlyLimit * scaleFactor;
    route.config = { ...route.config, rateLimit: { max, timeWindow: HOUR } };
  });
  await http.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: MINUTE,
    // Keyed by account where possible, because many phones share one carrier address.
    keyGenerator: (request) => request.viewer?.id ?? getClientAddress(request),
    errorResponseBuilder: (_request, { ttl }) => createLimitRefusal(ttl),
  });
}

/**
 * Returns the check that precedes a session lookup. It counts an issued token on its own and any
 * other by address, so invented tokens can't lock out the signed-in users of a shared address.
 */
export function createLookupLimiter(
  http: FastifyInstance,
  settings: Settings,
): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  const countLookup = http.createRateLimit({
    keyGenerator(request) {
      const token = getToken(request, settings);
      return token && isIssuedToken(settings, token) ? token : getClientAddress(request);
    },
  });
  return async (request, reply) => {
    const limit = await countLookup(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    reply.header('retry-after', limit.ttlInSeconds);
    throw createLimitRefusal(limit.ttl);
  };
}
