import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '@kavua/common/format-money';
import { lineIcons } from '@/app/register/payment-line-row';
import {
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SegmentedControl,
  SplitView,
  type QueryState,
} from '@/components';
import { useEditorSelection } from '@/hooks';
import type { Product } from '@/services/api/generated/api';
import { useIsTablet } from '@/theme';

import type { CatalogKind, ItemEditorProps } from './catalog-item-editor';

const catalogKinds: CatalogKind[] = ['product', 'package'];

interface CatalogViewProps<Item> {
  kind: CatalogKind;
  onKindChange: (kind: CatalogKind) => void;
  query: QueryState<Item[]>;
  ItemEditor: ComponentType<ItemEditorProps<Item>>;
  describeItem?: (item: Item) => string;
}

/** The list of products or packages, each of which opens in `ItemEditor`. */
export function CatalogView<Item extends Product>({
  kind,
  onKindChange,
  query,
  ItemEditor,
  describeItem,
}: CatalogViewProps<Item>): ReactNode {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  // An open form stays in its frame when the window is resized, so that it keeps its state.
  const pane = useEditorSelection<Item>(({ id }) => id);
  const sheet = useEditorSelection<Item>(({ id }) => id);
  const { openEditor } = isTablet ? pane : sheet;
  const { icon, tone } = lineIcons[kind === 'package' ? 'punch_card' : kind];
  const addAction = {
    label: t(`products.${kind}.add`),
    requiresConnection: true,
    onPress: () => openEditor(),
  };

  async function selectKind(nextKind: CatalogKind): Promise<void> {
    if (nextKind !== kind && (await pane.closeEditor())) onKindChange(nextKind);
  }

  function renderItems(items: Item[]): ReactNode {
    if (items.length === 0) {
      return (
        <EmptyState
          icon={icon}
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
            isLeadingOptional
            icon={icon}
            tone={tone}
            title={item.name}
            subtitle={describeItem?.(item)}
            value={formatMoney(item.priceAgorot)}
            hasChevron={!isTablet}
            isSelected={item.id === pane.editor?.item?.id}
            onPress={() => openEditor(item)}
          />
        ))}
      </ListCard>
    );
  }

  const list = (
    <Screen
      title={t('products.title')}
      actions={<IconButton icon="plus" tone="primary" {...addAction} />}
      toolbar={
        <SegmentedControl
          options={catalogKinds.map((value) => ({ value, label: t(`products.${value}.tab`) }))}
          value={kind}
          onChange={selectKind}
        />
      }
    >
      <QueryView query={query}>{renderItems}</QueryView>
    </Screen>
  );
  const detail = pane.editor ? (
    <ItemEditor key={pane.editor.key} editor={pane.editor} isPane />
  ) : (
    <EmptyState isCompact icon={icon} tone="neutral" title={t(`products.${kind}.noSelection`)} />
  );

  return (
    <>
      <SplitView list={list} detail={detail} />
      {sheet.editor && <ItemEditor key={sheet.editor.key} editor={sheet.editor} />}
    </>
  );
}
