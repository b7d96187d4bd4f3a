import { spacing } from '@kavua/common/design-tokens';
import { isolateLeftToRight } from '@kavua/common/language';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  CardListItem,
  Checkbox,
  Column,
  EmptyState,
  ListRow,
  SearchField,
  SectionHeader,
} from '@/components';
import type { DeviceContact } from '@/services/device/contacts';

interface ContactChecklistProps {
  contacts: DeviceContact[];
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
}

export function ContactChecklist({
  contacts,
  selectedIds,
  onChange,
}: ContactChecklistProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = contacts.filter(({ name }) =>
    name.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  const areAllSelected = matches.length > 0 && matches.every(({ id }) => selectedIds.has(id));

  function setSelected(changedContacts: DeviceContact[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    changedContacts.forEach(({ id }) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
    onChange(nextIds);
  }

  return (
    <>
      <Column style={styles.header}>
        <SearchField
          label={t('clientData.contacts.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <SectionHeader
          title={t('clientData.contacts.count', { count: matches.length })}
          action={{
            label: t(
              areAllSelected ? 'clientData.contacts.selectNone' : 'clientData.contacts.selectAll',
            ),
            onPress: () => setSelected(matches, !areAllSelected),
          }}
        />
      </Column>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <ListRow
              leading={<Avatar name={item.name} />}
              title={item.name}
              subtitle={isolateLeftToRight(item.phones[0])}
              hasChevron={false}
              onPress={() => setSelected([item], !selectedIds.has(item.id))}
              action={
                <Checkbox
                  label={item.name}
                  value={selectedIds.has(item.id)}
                  onChange={(isSelected) => setSelected([item], isSelected)}
                />
              }
            />
          </CardListItem>
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="search"
            tone="neutral"
            title={t('clientData.contacts.noMatches')}
          />
        }
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.gap },
  list: { paddingHorizontal: spacing.screen },
});
