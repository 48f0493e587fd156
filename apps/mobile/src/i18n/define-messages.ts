/** `%{name}` takes a value. A pair is chosen by `count`; Thai has no plural and needs none. */
type Message = string | { one: string; other: string };

/** One feature's text. A key that either language lacks is a type error. */
export function defineMessages<Key extends string = never>(messages: {
  en: Record<Key, Message>;
  th: Record<NoInfer<Key>, string>;
}): typeof messages {
  return messages;
}
