import type { StockDoc } from '@cbq/domain/models/stock';
import { lineAmount } from '@cbq/domain/money';
import { handles, keepsStock } from '@cbq/domain/stock/drafts';
import { valueOf } from '@cbq/domain/stock/levels';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useItemTitles } from '@/hooks/boq/useItemTitles';
import { useFormat } from '@/hooks/core/useFormat';
import { useActor, useTable } from '@/hooks/core/useStore';
import { useStockDoc } from '@/hooks/stock/usePostedData';
import { layout } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { CardList } from '../data/CardList';
import { FigureCard } from '../data/FigureCard';
import { MenuRow } from '../data/MenuRow';
import { TotalLine } from '../data/TotalLine';
import { DeleteButton } from '../form/DeleteButton';
import { Screen } from '../layout/Screen';
import { DocFacts } from './DocFacts';
import { DocLineSheet } from './DocLineSheet';
import { PostButton } from './PostButton';

function DocEditor({ doc }: { doc: StockDoc }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const actor = useActor();
  const materials = useTable('materials');
  const titles = useItemTitles();
  const [edited, setEdited] = useState<number>();
  const { id, status, lines } = doc;
  const linked = doc.reversed_by_id ?? doc.reverses_id;
  const editable = status === 'draft' && handles(actor, doc);
  const postable = editable || (keepsStock(actor) && !linked);
  const value = valueOf(lines);
  const allPriced = lines.every(({ unit_price }) => unit_price !== null);

  const actions = editable && (
    <>
      <IconButton
        icon="edit"
        label={t('common.edit')}
        onPress={() => router.push(`/stock-docs/edit/${id}`)}
      />
      <DeleteButton resource="stock-docs" row={doc} />
    </>
  );
  const header = (
    <View style={layout.tightStack}>
      <DocFacts doc={doc} />
      {linked && (
        <MenuRow
          icon="link"
          label={t(doc.reverses_id ? 'stock.openOriginal' : 'stock.openCounter')}
          onPress={() => router.replace(`/stock-docs/${linked}`)}
        />
      )}
    </View>
  );
  const footer = (postable || value !== undefined) && (
    <>
      {value !== undefined && (
        <TotalLine label={t(allPriced ? 'common.total' : 'stock.pricedTotal')} value={format.euro(value)} />
      )}
      {postable && <PostButton doc={doc} />}
    </>
  );

  return (
    <Screen title={t(`stock.kind_${doc.kind}`)} actions={actions} footer={footer}>
      <CardList
        items={lines.map((line, index) => ({ ...line, id: String(index), index }))}
        header={header}
        renderCard={({ material_id, quantity, unit_price, node_id, index }) => {
          const { name = '—', code, unit = '' } = materials.get(material_id) ?? {};
          const priced =
            unit_price &&
            `${format.euro(unit_price)}${unit && `/${unit}`} · ${format.euro(lineAmount(quantity, unit_price))}`;
          return (
            <FigureCard
              title={name}
              details={[code, priced, titles.get(node_id)]}
              figure={`${format.quantity(quantity)} ${unit}`}
              onPress={editable ? () => setEdited(index) : undefined}
            />
          );
        }}
        empty={{
          icon: 'playlist-add',
          title: t('common.noLines'),
          hint: editable ? t('stock.noLinesHint') : undefined,
        }}
        namesAdd
        add={editable && { label: t('common.addLine'), onPress: () => setEdited(lines.length) }}
      />
      {editable && edited !== undefined && (
        <DocLineSheet doc={doc} index={edited} onClose={() => setEdited(undefined)} />
      )}
    </Screen>
  );
}

/** A draft's editor, and the same screen read-only once it is posted. */
export function DocScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { data: doc, state } = useStockDoc(id);
  return doc ? <DocEditor key={id} doc={doc} /> : <Screen title={t('stock.doc')} state={state} />;
}
