import type { FastifyInstance } from 'fastify';

/** Makes `request.body` a Buffer in `scope`, for every Content-Type. */
export function acceptBytes(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
}
