import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, palette, radius, space } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { SearchBox } from './SearchBox';

interface SearchPanelProps {
  label: string;
  query: string;
  onQuery: (query: string) => void;
  /** Marks the filter button, so that a closed panel hides nothing by surprise. */
  filtering?: boolean;
  /** Filters, which the button beside the search opens. */
  children?: ReactNode;
}

/** The top of a list screen. */
export function SearchPanel({ label, query, onQuery, filtering, children }: SearchPanelProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View style={[layout.column, styles.panel]}>
      <View style={layout.row}>
        <SearchBox label={label} value={query} onChangeText={onQuery} />
        {!!children && (
          <IconButton
            icon="filter-list"
            label={t('common.filters')}
            aria-expanded={open}
            color={filtering ? palette.ground : undefined}
            onPress={() => setOpen(!open)}
            style={[styles.toggle, filtering && styles.filtering]}
          />
        )}
      </View>
      {open && children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
  toggle: { borderRadius: radius.field, backgroundColor: palette.primaryTint },
  filtering: { backgroundColor: palette.primaryDark },
});
