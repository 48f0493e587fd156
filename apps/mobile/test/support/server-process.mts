import { startTestServer } from '../../../server/test/support/server';

const server = await startTestServer(JSON.parse(process.argv[2]));

const commands = {
  seed: server.seed,
  setTime: server.setTime,
  addFault: server.faults.add,
  clearFaults: server.faults.clear,
  async call(...args) {
    const { status, body } = await server.call(...args);
    return { status, body };
  },
  run: async (file, name, ...args) => (await import(file))[name](server, ...args),
};

process.on('message', async ({ id, command, args }) => {
  try {
    process.send({ id, result: await commands[command](...args) });
  } catch (error) {
    process.send({ id, failure: error.stack });
  }
});
process.on('disconnect', () => server.close().finally(() => process.exit()));
process.send({ url: server.url });
