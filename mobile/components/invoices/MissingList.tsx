import { groupBy } from '@cbq/domain/collections';
import type { Gap } from '@cbq/domain/invoices/missing';
import type { Invoice } from '@cbq/domain/models/invoice';
import { refusalText } from '@cbq/domain/refusal';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useCanWrite } from '@/hooks/core/useStore';
import { layout, palette, radius, space, TOUCH_SIZE } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { LineSetting } from './AllLinesSheet';

interface MissingListProps {
  invoice: Invoice;
  gaps: Gap[];
  onEditLine: (index: number) => void;
  onSetAll: (setting: LineSetting) => void;
}

/** All that a party lacks is fixed in one form, and so makes one entry. */
const placeOf = ({ field }: Gap): string => field.replace(/^(buyer|seller|operator)\..*/, '$1');

/** What the e-invoice lacks. Each entry leads to where it is fixed, if this user can fix it. */
export function MissingList({ invoice, gaps, onEditLine, onSetAll }: MissingListProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const editsCompany = useCanWrite('companies');

  const fixFor = (place: string): (() => void) | undefined => {
    const [owner, index = 0, lineField] = place.split('.');
    const uncoded = invoice.lines.filter((line) => !line.classification_code);
    const hasNoCode = !invoice.lines[Number(index)]?.classification_code;
    if (lineField === 'classification_code' && hasNoCode && uncoded.length > 1) return () => onSetAll('kpd');
    if (lineField === 'vat_category' && invoice.certificate_id) return () => onSetAll('vat');
    if (lineField === 'unit' && editsCompany) return () => router.push('/settings/units');
    if (owner === 'lines') return () => onEditLine(Number(index));
    if (owner === 'buyer') return () => router.push(`/partners/edit/${invoice.buyer_id}`);
    if (owner === 'operator') return () => router.push('/settings/profile');
    if (owner === 'seller') return editsCompany ? () => router.push('/settings/company') : undefined;
    return () => router.push(`/invoices/edit/${invoice.id}`);
  };

  return (
    <View role="alert" style={styles.panel}>
      <AppText bold tone="danger">
        {t('invoices.missing')}
      </AppText>
      {Array.from(groupBy(gaps, placeOf), ([place, found]) => {
        const fix = fixFor(place);
        const messages = found.map(({ code, params = {} }) => refusalText(code, params, language));
        const Frame = fix ? Tappable : View;
        return (
          <Frame key={place} style={[layout.row, styles.entry]} {...(fix && { onPress: fix })}>
            <AppText variant="small" style={layout.fill}>
              {(fix ? messages : [...messages, t('invoices.askAdmin')]).join('\n')}
            </AppText>
            {fix && <Icon name="chevron-right" color={palette.dangerDark} />}
          </Frame>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.md, borderRadius: radius.card, backgroundColor: palette.dangerTint },
  entry: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: palette.ground,
  },
});
