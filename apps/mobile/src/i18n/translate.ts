import { withSeparators } from '@haabaan/core/money';
import { LANGUAGES, type Language } from '@haabaan/core/vocabulary';
import { I18n } from 'i18n-js';
import * as messages from './messages';

type Groups = typeof messages;
export type MessageKey = { [Group in keyof Groups]: `${Group}.${keyof Groups[Group]['en'] & string}` }[keyof Groups];
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

const i18n = new I18n(
  Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      Object.fromEntries(Object.entries(messages).map(([group, texts]) => [group, texts[language]])),
    ]),
  ),
);

// One pass, so that a name or title that itself looks like a placeholder stays as written.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_match, name: string) =>
    name === 'count' ? withSeparators(Number(values.count)) : String(values[name]),
  );

export const translators: Record<Language, Translate> = {
  en: (key, values) => i18n.t(key, { ...values, locale: 'en' }),
  th: (key, values) => i18n.t(key, { ...values, locale: 'th' }),
};
