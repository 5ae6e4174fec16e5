import { type ErrorReply, invalid, Refusal, unauthorised } from '@conference/api/problem';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { editionRoutes } from '../edition-routes';
import { programmeRoutes } from '../programme-routes';
import type { Records } from '../records';
import type { Route } from '../route';

const POLICY = "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data:";

function parse(schema: v.GenericSchema | undefined, input: unknown): unknown {
  const result = schema && v.safeParse(schema, input);
  if (!result?.issues) return result?.output;
  const fields = Object.fromEntries(result.issues.map((issue) => [v.getDotPath(issue) ?? '', issue.message]));
  throw new Refusal(invalid, { fields });
}

/** Serves the organising routes, and any others given, over HTTP to callers who hold one of `tokens`. */
export function standInServer(records: Records, tokens: Set<string>, others: Route[] = []): FastifyInstance {
  const server = Fastify({ forceCloseConnections: true });
  server.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, file, done) =>
    done(null, file),
  );
  server.setErrorHandler((error, _, reply) => {
    if (!(error instanceof Refusal)) throw error;
    const { status, code, message, fields } = error;
    return reply.code(status).send({ error: { code, message, fields } } satisfies ErrorReply);
  });
  for (const { endpoint, handle } of [...editionRoutes, ...programmeRoutes, ...others]) {
    server.route({
      method: endpoint.method,
      url: `/api${endpoint.path.replace(/\{(\w+)\}/g, ':$1')}`,
      bodyLimit: endpoint.upload?.maxBytes,
      async handler({ headers, params, query, body }, reply) {
        const token = headers.authorization?.replace('Bearer ', '') ?? '';
        if (endpoint.caller !== 'anyone' && !tokens.has(token)) throw new Refusal(unauthorised);
        const input = {
          params: parse(endpoint.params, params),
          query: parse(endpoint.query, query),
          body: parse(endpoint.body, body),
          file: body,
        };
        const output = await handle(records, input as never);
        return endpoint.output ? output : reply.code(204).send();
      },
    });
  }
  return server;
}

export async function servePages(server: FastifyInstance, root: string): Promise<void> {
  await server.register(fastifyStatic, { root, prefix: '/admin/' });
  server.addHook('onRequest', async (_, reply) => void reply.header('Content-Security-Policy', POLICY));
  server.setNotFoundHandler((_, reply) => reply.sendFile('index.html'));
}
