import { defineMessages } from '../define-messages';

export const compare = defineMessages({ en: {}, th: {} });
