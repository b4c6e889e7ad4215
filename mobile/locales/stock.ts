import { defineTexts } from './texts';

export const stock = defineTexts({ en: {}, hr: {} });
