import { defineTexts } from './texts';

export const sheets = defineTexts({ en: {}, hr: {} });
