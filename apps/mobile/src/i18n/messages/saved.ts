import { defineMessages } from '../define-messages';

export const saved = defineMessages({ en: {}, th: {} });
