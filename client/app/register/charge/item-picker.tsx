import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '@kavua/common/format-money';
import {
  EmptyState,
  ListCard,
  ListRow,
  QueryView,
  RowList,
  SearchField,
  SegmentedControl,
} from '@/components';
import type { SaleLineKind } from '@/services/api/generated/api';

import { lineIcons } from '../payment-line-row';
import type { DraftLine } from './draft-line';
import { useSaleCatalog, type CatalogItem } from './use-sale-catalog';

const lineKinds: SaleLineKind[] = ['service', 'product', 'punch_card'];

interface ItemPickerProps {
  initialKind: SaleLineKind;
  /** Who is credited with the new line. */
  staffId: string;
  /** Omits the card around the rows. */
  isInSheet?: boolean;
  onSelect: (line: DraftLine) => void;
}

export function ItemPicker({
  initialKind,
  staffId,
  isInSheet,
  onSelect,
}: ItemPickerProps): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState(initialKind);
  const [searchText, setSearchText] = useState('');
  const { query, items } = useSaleCatalog(staffId)[kind];
  const matches = items.filter(({ name }) =>
    name.toLowerCase().includes(searchText.trim().toLowerCase()),
  );

  function selectItem(item: CatalogItem): void {
    onSelect({
      kind,
      itemId: item.id,
      description: item.name,
      staffId: item.staffId ?? staffId,
      quantity: 1,
      unitPriceAgorot: item.priceAgorot,
    });
  }

  function renderItems(): ReactNode {
    if (items.length === 0)
      return (
        <EmptyState
          isCompact
          {...lineIcons[kind]}
          title={t('register.picker.empty')}
          message={t('register.picker.emptyHint')}
        />
      );
    if (matches.length === 0)
      return (
        <EmptyState isCompact icon="search" tone="neutral" title={t('register.picker.noResults')} />
      );

    const List = isInSheet ? RowList : ListCard;
    return (
      <List>
        {matches.map((item) => (
          <ListRow
            key={item.id}
            icon={lineIcons[kind].icon}
            tone={item.tone ?? lineIcons[kind].tone}
            title={item.name}
            subtitle={item.description}
            value={formatMoney(item.priceAgorot)}
            onPress={() => selectItem(item)}
          />
        ))}
      </List>
    );
  }

  return (
    <>
      <SegmentedControl
        options={lineKinds.map((value) => ({ value, label: t(`register.picker.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      <QueryView query={query} isCompact>
        {renderItems}
      </QueryView>
    </>
  );
}
