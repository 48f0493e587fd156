import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Feature } from '../feature';
import type { Services } from '../services';
import { limitRate } from './rate-limit';
import { answerError } from './refusal';
import { sendSecurityHeaders } from './security-headers';
import { acceptSockets } from './sockets';
import { serveWebsite } from './website';

export const MAX_BODY_BYTES = 64 * 1024;

/** The API, the website and the sockets, not yet listening. */
export async function buildApp(services: Services, features: Feature[]): Promise<FastifyInstance> {
  const { settings } = services;
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    // No line is logged for a request as such, so its id would tie nothing together.
    childLoggerFactory: (logger) => logger,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler).setErrorHandler(answerError);

  app.addHook('onRequest', sendSecurityHeaders(settings));
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { level: 1 },
    // A stream costs more to set up than a page of results does to compress.
    syncThreshold: 64 * 1024,
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Haabaan', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: jsonSchemaTransform,
  });

  await app.register(
    async (api) => {
      await limitRate(api, settings);
      api.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
      for (const feature of features) await feature.routes?.(api.withTypeProvider<ZodTypeProvider>(), services);
    },
    { prefix: '/api' },
  );
  for (const feature of features) await feature.pages?.(app, services);
  await serveWebsite(app);

  acceptSockets(app.server, services, features);
  // Closing the transport, unlike a disconnect, makes clients reconnect to another server.
  app.addHook('preClose', async () => void services.io.engine.close());
  return app;
}
