import { PARTNER_KINDS } from '@cbq/domain/models/partner';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCanWrite } from '@/hooks/core/useStore';
import { usePartnerList } from '@/hooks/partners/usePartnerList';
import { layout } from '@/styles/theme';

import { Chip } from '../buttons/Chip';
import { CardList } from '../data/CardList';
import { SearchPanel } from '../data/SearchPanel';
import { SummaryStrip } from '../data/SummaryStrip';
import { PartnerCard } from './PartnerCard';

export function PartnerList(): ReactNode {
  const { t } = useTranslation();
  const { partners, total, filter, changeFilter } = usePartnerList();
  const canCreate = useCanWrite('partners');
  const filtering = !!filter.kind || filter.archived;
  const figures = PARTNER_KINDS.map((kind) => ({
    label: t(`partners.kinds_${kind}`),
    value: partners.filter((partner) => partner.kind.includes(kind)).length,
  }));
  const why = total === 0 ? 'empty' : 'allArchived';
  const empty = { icon: 'handshake', title: t(`partners.${why}`), hint: t(`partners.${why}Hint`) } as const;

  return (
    <>
      {total > 0 && (
        <SearchPanel
          label={t('partners.search')}
          query={filter.query}
          onQuery={(query) => changeFilter({ query })}
          filtering={filtering}
        >
          <View style={layout.wrap}>
            {PARTNER_KINDS.map((kind) => (
              <Chip
                key={kind}
                label={t(`partners.kinds_${kind}`)}
                selected={filter.kind === kind}
                onPress={() => changeFilter({ kind: filter.kind === kind ? null : kind })}
              />
            ))}
            <Chip
              icon="inventory-2"
              label={t('partners.showArchived')}
              selected={filter.archived}
              onPress={() => changeFilter({ archived: !filter.archived })}
            />
          </View>
        </SearchPanel>
      )}
      <CardList
        items={partners}
        renderCard={(partner) => <PartnerCard partner={partner} />}
        header={partners.length > 0 ? <SummaryStrip figures={figures} /> : undefined}
        empty={total === 0 || !(filtering || filter.query) ? empty : undefined}
        add={canCreate && { label: t('partners.new'), onPress: () => router.push('/partners/create') }}
      />
    </>
  );
}
