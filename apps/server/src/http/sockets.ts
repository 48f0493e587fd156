import type { Server as HttpServer } from 'node:http';
import type { Feature } from '../feature';
import type { MemberSocket, Services } from '../services';
import { memberOfSession, memberOfToken } from './session';

export const MAX_SOCKET_MESSAGE_BYTES = 16 * 1024;
export const MAX_SOCKET_MESSAGES_PER_MINUTE = 120;
export const MAX_SOCKETS_PER_MEMBER = 50;

function limitMessageRate(socket: MemberSocket): void {
  let [windowEnds, count] = [0, 0];
  socket.use((_, next) => {
    if (performance.now() > windowEnds) [windowEnds, count] = [performance.now() + 60_000, 0];
    if (++count <= MAX_SOCKET_MESSAGES_PER_MINUTE) return next();
    const message = `A socket may send ${MAX_SOCKET_MESSAGES_PER_MINUTE} messages a minute.`;
    socket.emit('refused', { code: 'rate_limited', message });
    socket.disconnect(true);
  });
}

/** Lets members connect with `auth: { token }`. */
export function acceptSockets(server: HttpServer, services: Services, features: Feature[]): void {
  const { io } = services;
  io.attach(server, { maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES, serveClient: false });
  io.use((socket, next) => {
    const { token } = socket.handshake.auth as { token?: unknown };
    memberOfToken(services, typeof token === 'string' ? token : '').then(
      (member) => {
        if (!member) return next(new Error('unauthorized'));
        const open = io.sockets.adapter.rooms.get(member.id)?.size ?? 0;
        socket.data.member = member;
        next(open < MAX_SOCKETS_PER_MEMBER ? undefined : new Error('too_many_connections'));
      },
      () => next(new Error('unreachable')),
    );
  });
  io.on('connection', (socket) => {
    const { id, sessionId } = socket.data.member;
    void socket.join([id, sessionId]);
    limitMessageRate(socket);
    for (const feature of features) feature.socket?.(socket, services);
    // A sign-out between the token's check and the joining of the rooms would have missed this socket.
    services.inBackground('confirming a session', async () => {
      if (!(await memberOfSession(services, sessionId))) socket.disconnect(true);
    });
  });
}

/** Ends the sockets of a member or of one session, on every server. */
export function endSockets({ io }: Services, memberOrSessionId: string): void {
  io.in(memberOrSessionId).disconnectSockets(true);
}
