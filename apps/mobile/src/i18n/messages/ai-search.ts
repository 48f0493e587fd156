import { defineMessages } from '../define-messages';

export const aiSearch = defineMessages({ en: {}, th: {} });
