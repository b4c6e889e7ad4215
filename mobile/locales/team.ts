import { defineTexts } from './texts';

export const team = defineTexts({ en: {}, hr: {} });
