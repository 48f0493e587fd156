import type { Server as HttpServer } from 'node:http';
import type { Feature } from '../feature';
import type { Services } from '../services';
import { memberOfToken } from './session';

export const MAX_SOCKET_MESSAGE_BYTES = 16 * 1024;

/** Lets members connect with `auth: { token }`. */
export function acceptSockets(server: HttpServer, services: Services, features: Feature[]): void {
  const { io } = services;
  io.attach(server, { maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES, serveClient: false });
  io.use((socket, next) => {
    const { token } = socket.handshake.auth as { token?: unknown };
    memberOfToken(services, typeof token === 'string' ? token : '').then(
      (member) => {
        socket.data.member = member;
        next(member ? undefined : new Error('unauthorized'));
      },
      () => next(new Error('unreachable')),
    );
  });
  io.on('connection', (socket) => {
    void socket.join([socket.data.member.id, socket.data.member.sessionId]);
    for (const feature of features) feature.socket?.(socket, services);
  });
}
