import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddRow, Button, Divider, EmptyState, QueryView, SearchField, Sheet } from '@/components';
import { useDisclosure, useGuardedClose } from '@/hooks';
import type { Client } from '@/services/api/generated/api';
import { spacing } from '@/theme';

import { ClientFields, parseSearchText } from './client-fields';
import { ClientRow } from './client-row';
import { useClientDirectory } from './use-client-directory';
import { useClientForm } from './use-client-form';
import { useClientSearch } from './use-client-search';

interface PickerProps {
  onSelect: (client: Client) => void;
  onClose: () => void;
}

interface SearchSheetProps extends PickerProps {
  /** A client who cannot be chosen. */
  excludedId?: string;
  /** Pass false to offer only existing clients. */
  canAdd?: boolean;
}

/** Finds or creates a client. It calls `onClose` after a selection too. */
export function ClientPickerSheet({
  isOpen,
  ...props
}: SearchSheetProps & { isOpen: boolean }): ReactNode {
  return isOpen && <SearchSheet {...props} />;
}

function SearchSheet({
  excludedId,
  canAdd = true,
  onSelect,
  onClose,
}: SearchSheetProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const directory = useClientDirectory();
  const matches = useClientSearch(searchText).filter(({ id }) => id !== excludedId);
  const newClientSheet = useDisclosure();

  function selectClient(client: Client): void {
    onClose();
    onSelect(client);
  }

  const toolbar = (
    <>
      <SearchField label={t('clients.search')} value={searchText} onChangeText={setSearchText} />
      {canAdd && <AddRow label={t('clients.newClient')} onPress={newClientSheet.open} />}
    </>
  );
  const emptyState = searchText ? (
    <EmptyState isCompact icon="search" tone="neutral" title={t('clients.noMatches')} />
  ) : (
    <EmptyState isCompact icon="users" title={t('clients.empty.title')} />
  );

  return (
    <Sheet
      isOpen
      isFullHeight
      isScrollable={false}
      title={t('clients.choose')}
      toolbar={toolbar}
      onClose={onClose}
    >
      <QueryView query={directory} isCompact>
        {() => (
          <FlashList
            data={matches}
            keyExtractor={(client) => client.id}
            renderItem={({ item }) => (
              <ClientRow client={item} hasChevron={false} onPress={() => selectClient(item)} />
            )}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={emptyState}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryView>
      {newClientSheet.isOpen && (
        <NewClientSheet
          searchText={searchText}
          onSelect={selectClient}
          onClose={newClientSheet.close}
        />
      )}
    </Sheet>
  );
}

function NewClientSheet({
  searchText,
  onSelect,
  onClose,
}: PickerProps & { searchText: string }): ReactNode {
  const { t } = useTranslation();
  const { form, isSaving, saveClient } = useClientForm(parseSearchText(searchText));
  const closeSheet = useGuardedClose(form.formState.isDirty, onClose);
  const saveButton = (
    <Button
      label={t('clients.addClient')}
      requiresConnection
      isLoading={isSaving}
      onPress={() => saveClient(onSelect)}
    />
  );

  return (
    <Sheet isOpen title={t('clients.newClient')} footer={saveButton} onClose={closeSheet}>
      <ClientFields control={form.control} onSelectDuplicate={onSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.screen } });
