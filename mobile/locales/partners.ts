import { defineTexts } from './texts';

export const partners = defineTexts({ en: {}, hr: {} });
