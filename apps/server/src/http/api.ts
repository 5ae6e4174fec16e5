import { type ErrorReply, forbidden, invalid, Refusal, tooLarge } from '@conference/api/problem';
import { bestLanguage } from '@conference/domain/languages';
import type { FastifyError, FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { authenticate } from '../auth/tokens';
import type { Database } from '../database/tables';
import { openApiDocument } from './openapi';
import { Prepared } from './prepared';
import type { Route } from './route';

function validated(schema: v.GenericSchema | undefined, input: unknown): unknown {
  const result = schema && v.safeParse(schema, input, { abortPipeEarly: true });
  if (!result?.issues) return result?.output;
  const faults = result.issues
    .slice(0, 20)
    .map((issue) => [v.getDotPath(issue) ?? 'body', issue.message] as const);
  throw new Refusal(invalid, {
    message: faults.map((fault) => fault.join(': ')).join('; '),
    fields: Object.fromEntries(faults),
  });
}

function asRefusal(error: FastifyError | Refusal): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal(tooLarge);
  return (error.statusCode ?? 500) < 500 ? new Refusal(invalid, { message: error.message }) : undefined;
}

export function serveApi(app: FastifyInstance, routes: Route[], db: Database, clock: () => number): void {
  app.setErrorHandler<FastifyError | Refusal>((error, _request, reply) => {
    const refusal = asRefusal(error);
    if (!refusal) console.error(error.stack);
    const { code, message, fields } = refusal ?? {
      code: 'internal',
      message: 'The server failed. Try again.',
      fields: undefined,
    };
    return reply.code(refusal?.status ?? 500).send({ error: { code, message, fields } } satisfies ErrorReply);
  });

  // Many clients name JSON as the type of a call that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : void parseJson(request, text, done),
  );

  for (const { endpoint, handle } of routes) {
    app.route({
      method: endpoint.method,
      url: `/api${endpoint.path.replace(/\{(\w+)\}/g, ':$1')}`,
      async handler(request, reply) {
        const now = clock();
        if (endpoint.caller === 'organiser') throw new Refusal(forbidden);
        const output = await handle({
          ...(endpoint.caller === 'user' && (await authenticate(db, request.headers.authorization, now))),
          params: validated(endpoint.params, request.params),
          query: validated(endpoint.query, request.query),
          body: validated(endpoint.body, request.body),
          language: bestLanguage(request.headers['accept-language']?.split(',') ?? []),
          ip: request.ip,
          now,
        } as never);
        if (output instanceof Prepared) return output.send(request, reply);
        return reply
          .header('cache-control', 'no-store')
          .code(endpoint.output ? 200 : 204)
          .send(output);
      },
    });
  }
  const document = new Prepared(openApiDocument(routes.map(({ endpoint }) => endpoint)));
  app.get('/api/openapi.json', (request, reply) => document.send(request, reply));
}
