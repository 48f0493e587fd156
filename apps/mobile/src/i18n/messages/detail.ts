import { defineMessages } from '../define-messages';

export const detail = defineMessages({ en: {}, th: {} });
