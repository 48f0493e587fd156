import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/outage';

/** Thrown to answer `{ code, message, ...details }` with a 4xx status. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function answerError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const status = error.statusCode ?? 500;
  reply.removeHeader('cache-control').type('application/json');
  if (error instanceof Refusal) {
    reply.status(status).send({ ...error.details, code: error.code, message: error.message });
  } else if (status < 500) {
    const code = status === 400 ? 'invalid' : (STATUS_CODES[status] ?? 'invalid').toLowerCase().replaceAll(' ', '_');
    const limit = status === 413 ? `: the limit is ${request.routeOptions.bodyLimit / 1024} KB` : '';
    reply.status(status).send({ code, message: error.message + limit });
  } else if (isOutage(error)) {
    request.log.warn({ err: error }, 'Requests are failing for want of the database');
    reply.status(503).header('retry-after', 5);
    reply.send({ code: 'unavailable', message: 'The server cannot reach its database. Try again shortly.' });
  } else {
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
    reply.status(500).send({ code: 'server_error', message: 'The server could not answer. Try again.' });
  }
}
