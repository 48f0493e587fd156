import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A chat-completions server on loopback that does what a test tells it to. It holds no model. */
export async function startModelStandIn() {
  let behave;
  const requests = [];
  const http = createServer(async (request, response) => {
    const body = await json(request);
    requests.push({ path: request.url, ...body });
    await behave(response, JSON.parse(body.messages.at(-1).content));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const model = {
    url: `http://127.0.0.1:${http.address().port}`,
    requests,
    does: (handler) => void (behave = handler),
    /** Answers with a text, a value as JSON, or whatever a function makes of the input. */
    says: (answer) =>
      model.does(async (response, input) => {
        const value = typeof answer === 'function' ? await answer(input) : answer;
        const content = typeof value === 'string' ? value : JSON.stringify(value);
        response.end(JSON.stringify({ choices: [{ message: { role: 'assistant', content } }] }));
      }),
    close: () => http.close().closeAllConnections(),
  };
  model.says('');
  return model;
}
