import { type ReactNode, useCallback, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { type Confirm, ConfirmContext, type Question } from '@/context/ConfirmContext';
import { useBackButton } from '@/hooks/core/useBackButton';
import { layout, palette, space, tones } from '@/styles/theme';

import { ButtonPair } from '../buttons/ButtonPair';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function ConfirmHost({ children }: { children: ReactNode }): ReactNode {
  const [asked, setAsked] = useState<Question & { resolve: (agreed: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
    [],
  );
  const answer = (agreed: boolean): void => {
    setAsked(undefined);
    asked?.resolve(agreed);
  };
  useBackButton(asked && (() => answer(false)));
  const tone = asked?.danger ? 'danger' : 'primary';

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Modal transparent aria-label={asked.title} onRequestClose={() => answer(false)}>
          <View style={styles.ground}>
            <View style={[layout.card, styles.card]}>
              <AppText role="heading" variant="title" centred>
                {asked.title}
              </AppText>
              <View style={styles.icon}>
                <Icon
                  name={asked.danger ? 'warning-amber' : 'help-outline'}
                  size={40}
                  color={tones[tone].ink}
                />
              </View>
              {!!asked.message && <AppText centred>{asked.message}</AppText>}
              <ButtonPair
                label={asked.confirmLabel}
                variant={tone}
                onPress={() => answer(true)}
                onCancel={() => answer(false)}
              />
            </View>
          </View>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  ground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
    backgroundColor: palette.scrim,
  },
  card: { width: '100%', maxWidth: 400, padding: space.xl, gap: space.lg },
  icon: { alignItems: 'center' },
});
