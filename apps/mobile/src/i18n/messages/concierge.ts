import { defineMessages } from '../define-messages';

export const concierge = defineMessages({ en: {}, th: {} });
