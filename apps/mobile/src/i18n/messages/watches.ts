import { defineMessages } from '../define-messages';

export const watches = defineMessages({ en: {}, th: {} });
