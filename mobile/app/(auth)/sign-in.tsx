import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LanguageChips } from '@/components/account/LanguageChips';
import { SignInCard } from '@/components/account/SignInCard';
import { AboveKeyboard } from '@/components/layout/AboveKeyboard';
import { AppText } from '@/components/ui/AppText';
import { palette, space } from '@/styles/theme';

export default function SignInRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.ground}>
      <AboveKeyboard>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.centred}>
            <Image alt="" source={require('@/assets/icon.png')} style={styles.logo} />
            <AppText role="heading" variant="display" tone="primary">
              {t('common.appName')}
            </AppText>
            <AppText tone="neutral">{t('account.tagline')}</AppText>
          </View>
          <SignInCard />
          <View style={styles.centred}>
            <LanguageChips />
          </View>
        </ScrollView>
      </AboveKeyboard>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: palette.primaryFaint },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: space.xxl,
    padding: space.xxl,
  },
  centred: { alignItems: 'center', gap: space.xs },
  logo: { width: 88, height: 88, marginBottom: space.sm, borderRadius: space.xl },
});
