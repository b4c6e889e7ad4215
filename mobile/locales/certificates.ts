import { defineTexts } from './texts';

export const certificates = defineTexts({ en: {}, hr: {} });
