import type { FastifyRequest } from 'fastify';

/** An `onRequest` hook. Many clients name a content type even with no body, which Fastify would refuse. */
export async function allowEmptyBody({ headers }: FastifyRequest): Promise<void> {
  if (!headers['transfer-encoding'] && !Number(headers['content-length'])) delete headers['content-type'];
}
