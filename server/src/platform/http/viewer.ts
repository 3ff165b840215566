import { ACCOUNT_HEADER, DAY, Refusal, SECOND, type Role } from '@cake-market/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../../settings';
import type { Services } from '../services';

/** Whoever is signed in on a request. */
export interface Viewer {
  id: string;
  role: Role;
  sessionId: string;
}

export type FindViewer = (token: string) => Promise<Viewer | undefined>;

export const SESSION_COOKIE = 'session';

/** The longest that browsers allow. The session's own idle limit ends it sooner. */
const COOKIE_SECONDS = (400 * DAY) / SECOND;

/** The Origin header, when the request comes from one of this server's own pages. */
export function browserOrigin(
  { headers, host }: FastifyRequest,
  settings: Settings,
): string | undefined {
  const { origin } = headers;
  const own = [settings.publicUrl, `http://${host}`, `https://${host}`];
  return own.find((candidate) => candidate === origin);
}

export function keepSessionInBrowser(reply: FastifyReply, settings: Settings, token: string): void {
  const origin = browserOrigin(reply.request, settings);
  if (!origin) return;
  reply.setCookie(SESSION_COOKIE, token, {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: origin.startsWith('https:'),
    maxAge: COOKIE_SECONDS,
  });
}

export function dropSessionInBrowser(reply: FastifyReply): void {
  reply.clearCookie(SESSION_COOKIE, { path: '/' });
}

export function getToken(request: FastifyRequest, settings: Settings): string | undefined {
  const bearer = /^bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (bearer) return bearer;
  const cookie = request.cookies[SESSION_COOKIE];
  if (cookie && request.method !== 'GET' && !browserOrigin(request, settings)) {
    throw new Refusal('wrong_origin');
  }
  return cookie;
}

export async function admit(
  request: FastifyRequest,
  roles: readonly Role[],
  services: Services,
  findViewer: FindViewer,
): Promise<Viewer> {
  const token = getToken(request, services.settings);
  const viewer = token ? await findViewer(token) : undefined;
  const expectedId = request.headers[ACCOUNT_HEADER] ?? viewer?.id;
  if (!viewer || viewer.id !== expectedId) throw new Refusal('signed_out');
  if (!roles.includes(viewer.role)) throw new Refusal('wrong_role');
  return viewer;
}
