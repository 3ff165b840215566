import { ACCOUNT_HEADER, Refusal, type Role } from '@cake-market/contract';
import type { FastifyRequest } from 'fastify';
import type { Settings } from '../../settings';
import type { Services } from '../services';
import { getBrowserOrigin, SESSION_COOKIE } from './sessionCookie';

/** Whoever is signed in on a request. */
export interface Viewer {
  id: string;
  role: Role;
  sessionId: string;
}

export type FindViewer = (token: string) => Promise<Viewer | undefined>;

export function getToken(request: FastifyRequest, settings: Settings): string | undefined {
  const bearer = /^bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (bearer) return bearer;
  const cookie = request.cookies[SESSION_COOKIE];
  if (cookie && request.method !== 'GET' && !getBrowserOrigin(request, settings)) {
    throw new Refusal('wrong_origin');
  }
  return cookie;
}

export async function authorizeRequest(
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
