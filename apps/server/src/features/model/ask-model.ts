import pLimit from 'p-limit';
import { Agent, request } from 'undici';
import { z } from 'zod';
import type { Services } from '../../services';

const MAX_ANSWER_BYTES = 256 * 1024;
const MAX_ANSWER_TOKENS = 700;

// A self-hosted model serves few calls at once. Those beyond this get the built-in answer without waiting.
const calls = pLimit(16);
const dispatcher = new Agent({ maxResponseSize: MAX_ANSWER_BYTES });

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })).min(1),
});

interface Request<Answer> {
  instructions: string;
  /** Sent as JSON in a message of its own, so that no text of a user or a portal joins the instructions. */
  input: unknown;
  answer: z.ZodType<Answer>;
  timeoutMs: number;
}

/** `MODEL_URL` may be the server's origin, its `/v1` or the whole endpoint. */
function endpointOf(modelUrl: string): URL {
  const url = new URL(modelUrl);
  const base = url.pathname.replace(/(\/chat\/completions)?\/*$/, '');
  url.pathname = `${base || '/v1'}/chat/completions`;
  return url;
}

async function complete<Answer>(
  { settings, stopping }: Services,
  modelUrl: string,
  asked: Request<Answer>,
): Promise<Answer> {
  const schema = z.toJSONSchema(asked.answer);
  const giveUp = new AbortController();
  const timer = setTimeout(() => giveUp.abort(), asked.timeoutMs);
  try {
    const { statusCode, body } = await request(endpointOf(modelUrl), {
      dispatcher,
      method: 'POST',
      signal: AbortSignal.any([stopping, giveUp.signal]),
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        model: settings.modelName ?? undefined,
        temperature: 0,
        max_tokens: MAX_ANSWER_TOKENS,
        // llama.cpp makes a grammar of the schema but never shows it to the model, so the prompt has it too.
        response_format: { type: 'json_schema', json_schema: { name: 'answer', schema } },
        messages: [
          {
            role: 'system',
            content: `${asked.instructions}\nAnswer only with JSON of this schema:\n${JSON.stringify(schema)}`,
          },
          { role: 'user', content: JSON.stringify(asked.input) },
        ],
      }),
    });
    const text = await body.text();
    if (statusCode !== 200) throw Object.assign(new Error(), { code: `status ${statusCode}` });
    return asked.answer.parse(JSON.parse(completionSchema.parse(JSON.parse(text)).choices[0]!.message.content));
  } finally {
    clearTimeout(timer);
  }
}

/** The model's validated answer. Null when there is no model, or it is busy, slow, down or off the schema. */
export async function askModel<Answer>(services: Services, asked: Request<Answer>): Promise<Answer | null> {
  const { modelUrl } = services.settings;
  if (!modelUrl || calls.activeCount + calls.pendingCount >= calls.concurrency) return null;
  return calls(() => complete(services, modelUrl, asked)).catch(({ name, code }: NodeJS.ErrnoException) => {
    // A parser's message quotes the text, which the log must not hold.
    services.log.warn({ reason: name, code }, 'The model gave no usable answer');
    return null;
  });
}
