import {
  describeProblem,
  problems,
  Refusal,
  type Language,
  type Problem,
} from '@cake-market/contract';
import { mapValues } from 'es-toolkit/object';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { getRequestLanguage } from './language';

const KIB = 1024;

function toRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const kib = request.routeOptions.bodyLimit / KIB;
    return new Refusal('request_too_large', { limit: kib < KIB ? `${kib} kB` : `${kib / KIB} MB` });
  }
  if (error.statusCode && error.statusCode < 500) return new Refusal('unreadable_request');
  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  return new Refusal('server_fault');
}

function addMessage(problem: Problem, language: Language): Problem & { message: string } {
  return {
    code: problem.code,
    message: describeProblem(problem, language),
    params: problem.params,
  };
}

export function sendError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error, request);
  const language = getRequestLanguage(request);
  const fields =
    refusal.fields && mapValues(refusal.fields, (problem) => addMessage(problem, language));
  const [status] = problems[refusal.code];
  void reply.code(status).send({ error: { ...addMessage(refusal, language), fields } });
}
