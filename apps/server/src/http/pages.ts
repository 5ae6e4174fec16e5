import { notFound, Refusal } from '@conference/api/problem';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the web app. Every screen has an address, so a path that names no file gets the app's page. */
export async function servePages(app: FastifyInstance, root: string | undefined): Promise<void> {
  // react-native-web adds its own style sheet, which needs inline styles.
  const directives = {
    'style-src': ["'self'", "'unsafe-inline'"],
    'font-src': ["'self'"],
    'upgrade-insecure-requests': null,
  };
  await app.register(helmet, { contentSecurityPolicy: { directives } });
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      wildcard: false,
      cacheControl: false,
      setHeaders(response, path) {
        response.setHeader(
          'cache-control',
          /[\\/]assets[\\/]/.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }
  app.setNotFoundHandler(async ({ method, url }, reply) => {
    if (!root || !['GET', 'HEAD'].includes(method) || /^\/(api|admin|assets)\b/.test(url))
      throw new Refusal(notFound);
    return reply.sendFile('index.html');
  });
}
