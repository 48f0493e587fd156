/** A line of a Hermes stack, which holds only a function's name and its place in the script. */
const FRAME = /^ {4}at [\w$.<>?# ]+ \((native|(address at )?[\w./ -]+:\d+:\d+)\)$/;

/** An error's kind and where it was thrown. Its message and fields can hold typed text, addresses or tokens. */
export function withoutContent(thrown: unknown): Error {
  const { name = '', message = '', stack = '' } = thrown instanceof Error ? thrown : {};
  const kind = /^[A-Za-z]*Error$/.test(name) ? name : 'Error';
  // A message can have lines that look like frames.
  const frames = String(stack)
    .replace(message, '')
    .split('\n')
    .filter((line) => FRAME.test(line));
  return Object.assign(new Error(kind), { name: kind, stack: [kind, ...frames].join('\n') });
}
