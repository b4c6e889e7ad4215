import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';

import { layout, palette } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { BareInput } from '../form/BareInput';
import { Icon } from '../ui/Icon';

interface SearchBoxProps extends TextInputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchBox({ label, style, onFocus, ...input }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[layout.field, styles.box, focused && layout.focused]}>
      <Icon name="search" size={20} color={palette.textSecondary} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setFocused(false)}
        style={[layout.bareInput, style]}
      />
      {input.value !== '' && (
        <IconButton
          icon="cancel"
          label={t('common.clear')}
          color={palette.textSecondary}
          tabIndex={-1}
          onPress={() => input.onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexShrink: 1, paddingRight: 0, backgroundColor: palette.panel },
  clear: { marginVertical: -1 },
});
