import { DAY, SECOND } from '@cake-market/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../../settings';

export const SESSION_COOKIE = 'session';

/** The longest that browsers allow. The session's own idle limit ends it sooner. */
const COOKIE_MAX_AGE_SECONDS = (400 * DAY) / SECOND;

/** The Origin header, when the request comes from one of this server's own pages. */
export function getBrowserOrigin(
  { headers, host }: FastifyRequest,
  settings: Settings,
): string | undefined {
  const { origin } = headers;
  const ownOrigins = [settings.publicUrl, `http://${host}`, `https://${host}`];
  return ownOrigins.find((candidate) => candidate === origin);
}

/** Does nothing for the phone app, which sends no Origin header. */
export function setSessionCookie(reply: FastifyReply, settings: Settings, token: string): void {
  const origin = getBrowserOrigin(reply.request, settings);
  if (!origin) return;
  reply.setCookie(SESSION_COOKIE, token, {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: origin.startsWith('https:'),
    maxAge: COOKIE_MAX_AGE_SECONDS,
  });
}

export function clearSessionCookie(reply: FastifyReply): void {
  reply.clearCookie(SESSION_COOKIE, { path: '/' });
}
