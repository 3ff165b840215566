import { languages, type Language } from '@cake-market/contract';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** Returns the best match for the Accept-Language header, or English if there is none. */
export function getRequestLanguage(request: FastifyRequest): Language {
  return (new Negotiator(request).language([...languages]) ?? 'en') as Language;
}
