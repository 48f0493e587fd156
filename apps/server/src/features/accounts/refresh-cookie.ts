import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../../settings';
import { SESSION_IDLE_MS } from './sessions';

const NAME = 'haabaan_refresh';

function attributes({ publicUrl }: Settings): CookieSerializeOptions {
  return { httpOnly: true, sameSite: 'strict', path: '/api/auth', secure: publicUrl.startsWith('https:') };
}

export function readRefreshCookie(request: FastifyRequest): string | undefined {
  return request.cookies[NAME];
}

export function setRefreshCookie(reply: FastifyReply, settings: Settings, token: string): void {
  reply.setCookie(NAME, token, { ...attributes(settings), maxAge: SESSION_IDLE_MS / 1000 });
}

export function clearRefreshCookie(reply: FastifyReply, settings: Settings): void {
  reply.clearCookie(NAME, attributes(settings));
}
