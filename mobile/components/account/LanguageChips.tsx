import { LANGUAGES } from '@cbq/domain/language';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '@/context/SessionContext';
import { layout } from '@/styles/theme';

import { Chip } from '../buttons/Chip';

export function LanguageChips(): ReactNode {
  const { t, i18n } = useTranslation();
  const { change } = useSession();
  return (
    <View role="group" aria-label={t('account.language')} style={layout.row}>
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={t(`account.language_${language}`)}
          selected={i18n.language === language}
          onPress={() => {
            void i18n.changeLanguage(language);
            change({ language });
          }}
        />
      ))}
    </View>
  );
}
