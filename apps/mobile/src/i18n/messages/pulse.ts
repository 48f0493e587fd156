import { defineMessages } from '../define-messages';

export const pulse = defineMessages({ en: {}, th: {} });
