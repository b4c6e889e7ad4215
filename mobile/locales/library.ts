import { defineTexts } from './texts';

export const library = defineTexts({ en: {}, hr: {} });
