import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useSession } from '@/context/SessionContext';
import { useSignIn } from '@/hooks/account/useSignIn';
import { layout } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { TextField } from '../form/fields';
import { TextBox } from '../form/TextBox';
import { Banner } from '../ui/Banner';

export function SignInCard(): ReactNode {
  const { t } = useTranslation();
  const { session, change } = useSession();
  const { emailForm, codeForm, sentTo, sendAgain, startOver } = useSignIn();
  const emailState = useFormState({ control: emailForm.control });
  const codeState = useFormState({ control: codeForm.control });
  const { errors, isSubmitting } = sentTo ? codeState : emailState;
  const plain = { autoCapitalize: 'none', autoCorrect: false } as const;

  return (
    <View style={[layout.card, layout.stack]}>
      {!sentTo && Platform.OS !== 'web' && (
        <TextBox
          {...plain}
          label={t('account.server')}
          hint={t('account.serverHint')}
          icon="dns"
          inputMode="url"
          value={session.serverUrl}
          onChange={(serverUrl) => change({ serverUrl })}
        />
      )}
      {sentTo ? (
        <TextField
          key="code"
          control={codeForm.control}
          name="code"
          label={t('account.code')}
          hint={t('account.codeSent', { email: sentTo })}
          icon="key"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          selectTextOnFocus
          blurOnSubmit={false}
          onSubmitEditing={codeForm.submit}
        />
      ) : (
        <TextField
          {...plain}
          key="email"
          control={emailForm.control}
          name="email"
          label={t('common.email')}
          hint={t('account.emailHint')}
          icon="mail-outline"
          inputMode="email"
          autoComplete="email"
          onSubmitEditing={emailForm.submit}
        />
      )}
      {!!errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
      <PushButton
        label={t(sentTo ? 'account.signIn' : 'account.sendCode')}
        busy={isSubmitting}
        onPress={sentTo ? codeForm.submit : emailForm.submit}
      />
      {!!sentTo && (
        <View style={layout.row}>
          <PushButton label={t('account.sendAgain')} variant="text" onPress={sendAgain} style={layout.fill} />
          <PushButton
            label={t('account.otherEmail')}
            variant="text"
            onPress={startOver}
            style={layout.fill}
          />
        </View>
      )}
    </View>
  );
}
