import { defineTexts } from './texts';

export const exporting = defineTexts({ en: {}, hr: {} });
