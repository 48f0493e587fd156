import { defineMessages } from '../define-messages';

export const profile = defineMessages({ en: {}, th: {} });
