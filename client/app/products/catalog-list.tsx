import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '@kavua/common/format-money';
import { lineIcons } from '@/app/register/payment-line-row';
import { AddRow, EmptyState, ListCard, ListRow, QueryView, type QueryState } from '@/components';
import type { Product } from '@/services/api/generated/api';

import type { CatalogKind, EditorProps } from './catalog-item-sheet';

interface CatalogListProps<Item> {
  kind: CatalogKind;
  query: QueryState<Item[]>;
  Editor: ComponentType<EditorProps<Item>>;
  describeItem?: (item: Item) => string;
}

/** Products or packages, each of which opens in `Editor`. */
export function CatalogList<Item extends Product>({
  kind,
  query,
  Editor,
  describeItem,
}: CatalogListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [editor, setEditor] = useState<{ item?: Item }>();
  const iconProps = lineIcons[kind === 'package' ? 'punch_card' : kind];
  const addAction = { label: t(`products.${kind}.add`), onPress: () => setEditor({}) };

  function renderItems(items: Item[]): ReactNode {
    if (items.length === 0) {
      return (
        <EmptyState
          icon={iconProps.icon}
          title={t(`products.${kind}.empty`)}
          message={t(`products.${kind}.emptyHint`)}
          action={addAction}
        />
      );
    }
    return (
      <ListCard>
        {items.map((item) => (
          <ListRow
            key={item.id}
            {...iconProps}
            title={item.name}
            subtitle={describeItem?.(item)}
            value={formatMoney(item.priceAgorot)}
            hasChevron
            onPress={() => setEditor({ item })}
          />
        ))}
        <AddRow {...addAction} />
      </ListCard>
    );
  }

  return (
    <>
      <QueryView query={query}>{renderItems}</QueryView>
      {editor && <Editor item={editor.item} onClose={() => setEditor(undefined)} />}
    </>
  );
}
