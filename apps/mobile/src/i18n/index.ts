import { formatters, type Formats } from './formats';
import { currentLanguage, useLanguage } from './language';
import { translators, type Translate } from './translate';

export * from './formats';
export * from './language';
export * from './translate';

export const useT = (): Translate => translators[useLanguage()];
export const useFormats = (): Formats => formatters[useLanguage()];

/** For text made outside a component, such as a toast or a notification. */
export const translate: Translate = (key, values) => translators[currentLanguage()](key, values);
