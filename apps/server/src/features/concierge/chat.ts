import { chatSendSchema, type ChatFailure } from '@haabaan/core/concierge';
import pLimit from 'p-limit';
import type { MemberSocket, Services } from '../../services';
import { exchange } from './exchange';

/** More than a day's quota, so no honest client meets it. */
const MAX_WAITING = 40;

const addressSchema = chatSendSchema.pick({ threadId: true, sendId: true });

export function listenForChat(socket: MemberSocket, services: Services): void {
  const memberId: string = socket.data.member.id;
  // In order, since a question may lean on the answer before it.
  const inTurn = pLimit(1);

  socket.on('chat:send', (payload: unknown) => {
    const address = addressSchema.safeParse(payload).data;
    const fail = (failure: ChatFailure): void => void socket.emit('chat:error', { ...address, ...failure });
    const sent = chatSendSchema.safeParse(payload).data;
    if (!sent) return fail({ code: 'invalid' });
    if (inTurn.pendingCount >= MAX_WAITING) return fail({ code: 'rate_limited' });

    services.inBackground('answering a question', async () => {
      try {
        const outcome = await inTurn(() =>
          exchange(services, memberId, sent, () => socket.emit('chat:typing', address)),
        );
        if ('code' in outcome) fail(outcome);
        // To every device of the member, one of which may be this one on a new connection.
        else services.io.to(memberId).emit('chat:reply', outcome);
      } catch (error) {
        fail({ code: 'unreachable' });
        throw error;
      }
    });
  });
}
