import { listen } from '../accounts/support';

const RAWAI_VILLA = { deal: 'sale', type: 'villa', areaName: 'Rawai', bedrooms: 3, bathrooms: 3, areaM2: 240 };

/** Two pool villas in Rawai, near misses of each kind, and seven condos in Kata from 20,000 to 50,000. */
export const HOMES = [
  { ...RAWAI_VILLA, priceThb: 14_500_000, facilities: ['pool', 'parking'] },
  { ...RAWAI_VILLA, priceThb: 18_900_000, facilities: ['pool'], bedrooms: 4, areaM2: 380 },
  { ...RAWAI_VILLA, priceThb: 9_000_000 },
  { ...RAWAI_VILLA, priceThb: 16_000_000, facilities: ['pool'], areaName: 'Kamala' },
  { ...RAWAI_VILLA, priceThb: 90_000, facilities: ['pool'], deal: 'rent' },
  ...Array.from({ length: 7 }, (_, index) => ({
    areaName: 'Kata',
    priceThb: 20_000 + index * 5000,
    facilities: index % 2 ? ['pool'] : [],
    firstSeenAt: new Date(Date.UTC(2026, 0, 5, index)),
  })),
  { priceThb: 35_000 },
  { priceThb: 45_000 },
];

/** A new member with a socket and a thread. `ask` resolves to the next reply or error. */
export async function startChat(server, { member: fields = {}, thread: body = {} } = {}) {
  const member = await server.member(fields);
  const { socket, events } = await listen(server.url, await member.token());
  const threadId = (await member.call('POST', '/threads', body)).body.id;
  const send = (payload) =>
    new Promise((resolve) => {
      const settle = (outcome) => {
        socket.off('chat:reply', settle).off('chat:error', settle);
        resolve(outcome);
      };
      socket.on('chat:reply', settle).on('chat:error', settle).emit('chat:send', payload);
    });
  const read = async () => (await member.call('GET', `/threads/${threadId}`)).body;
  const used = async () => (await member.call('GET', '/threads/quota')).body.quota.used;
  return {
    member,
    socket,
    events,
    threadId,
    send,
    read,
    used,
    ask: (text, more = {}) => send({ threadId, text, ...more }),
  };
}
