export const CONDOS = { name: 'Kata condos', deal: 'rent', cities: ['Phuket'], types: ['condo'], priceMax: 30_000 };

/** A new member with one watch, and short ways to ask about it. */
export async function watcher(server, fields = {}) {
  const member = await server.member();
  const { body: watch } = await member.call('POST', '/watches', { ...CONDOS, ...fields });
  return {
    ...member,
    watch,
    change: (changes) => member.call('PATCH', `/watches/${watch.id}`, changes),
    unseen: async () => (await member.call('GET', '/watches')).body.items.find(({ id }) => id === watch.id).unseenCount,
    alerts: async () => (await member.call('GET', '/alerts')).body.items,
    /** The listings of every page. */
    async matches() {
      const listings = [];
      for (let query = ''; query !== null;) {
        const { body } = await member.call('GET', `/watches/${watch.id}/matches${query}`);
        listings.push(...body.items.map(({ listing }) => listing));
        query = body.nextCursor && `?cursor=${body.nextCursor}`;
      }
      return listings;
    },
  };
}
