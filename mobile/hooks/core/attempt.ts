import { currentLanguage } from '@/locales';
import { asFailure } from '@/services/core/api';
import { showNotice } from '@/utils/notices';

/** Makes an edit, and shows the reason if a rule refuses it. Says whether it was made. */
export function attempt(edit: () => unknown): boolean {
  try {
    edit();
    return true;
  } catch (error) {
    showNotice(asFailure(error, currentLanguage()).message, { tone: 'danger' });
    return false;
  }
}
