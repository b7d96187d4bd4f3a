import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardListItem, Text } from '@/components';
import type { Client } from '@/services/api/generated/api';
import { spacing } from '@/theme';

import { ClientRow } from './client-row';

interface ClientListProps {
  clients: Client[];
  /** While it is empty, `clients` is in name order and each initial letter gets its own card. */
  searchText: string;
  selectedId?: string;
  footer?: ReactElement;
  onSelect: (client: Client) => void;
}

/** A virtualized list whose rows join into cards. */
export function ClientList({
  clients,
  searchText,
  selectedId,
  footer,
  onSelect,
}: ClientListProps): ReactNode {
  const listRef = useRef<FlashListRef<Client>>(null);
  const isGrouped = searchText === '';

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [searchText]);

  function getGroup(index: number): string | undefined {
    if (index < 0 || index >= clients.length) return undefined;
    return isGrouped ? [...clients[index].name][0].toUpperCase() : '';
  }

  function renderRow({ item, index }: { item: Client; index: number }): ReactElement {
    const group = getGroup(index);
    const isFirst = group !== getGroup(index - 1);
    const isLast = group !== getGroup(index + 1);
    return (
      <View>
        {isGrouped && isFirst && (
          <Text role="heading" preset="caption" weight="semibold" style={styles.initial}>
            {group}
          </Text>
        )}
        <CardListItem isFirst={isFirst} isLast={isLast}>
          <ClientRow
            client={item}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item)}
          />
        </CardListItem>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={clients}
      keyExtractor={(client) => client.id}
      renderItem={renderRow}
      ListFooterComponent={footer}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.screen,
  },
  initial: { paddingHorizontal: spacing.tiny, paddingBottom: 6 },
});
