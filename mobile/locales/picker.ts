import { defineTexts } from './texts';

export const picker = defineTexts({ en: {}, hr: {} });
