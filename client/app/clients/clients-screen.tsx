import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyState,
  IconButton,
  ListSkeleton,
  QueryView,
  Screen,
  SearchField,
  SplitView,
} from '@/components';
import { useCanOpenRoute, useHasPermission } from '@/hooks';
import type { TabScreenProps } from '@/navigation/param-lists';
import type { Client } from '@/services/api/generated/api';
import { useIsTablet } from '@/theme';

import { LastUpdatedBanner } from '../offline/last-updated-banner';
import { RejectedPhotosBanner } from '../photos/rejected-photos-banner';
import { ClientFile } from './client-file';
import { ClientList } from './client-list';
import { useStyles } from './clients-screen-styles';
import { DeletedClientsLink } from './deleted-clients-screen';
import { useClientDirectory } from './use-client-directory';
import { useClientSearch } from './use-client-search';

/** A booking adds to the list of a member who sees only their own clients, without a client event. */
function useOwnClientsRefresh(): void {
  const { refetch } = useClientDirectory();
  const hasAllClients = useHasPermission('calendar.all');
  useFocusEffect(
    useCallback(() => {
      if (!hasAllClients) refetch();
    }, [hasAllClients, refetch]),
  );
}

export function ClientsScreen({ navigation }: TabScreenProps<'Clients'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const canOpenRoute = useCanOpenRoute();
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  const directory = useClientDirectory();
  const matches = useClientSearch(searchText);
  useOwnClientsRefresh();

  const allClients = directory.currentData ?? [];
  const isSelectionListed = [allClients, matches].some((list) =>
    list.some(({ id }) => id === selectedId),
  );
  const hasSearch = !useHasPermission('calendar.all') || directory.currentData?.length !== 0;
  const addAction = {
    label: t('clients.add'),
    requiresConnection: true,
    onPress: () => navigation.navigate('EditClient', { searchText }),
  };
  const deletedClientsLink =
    canOpenRoute('DeletedClients') && !searchText ? <DeletedClientsLink /> : undefined;

  function openClient({ id }: Client): void {
    if (isTablet) setSelectedId(id);
    else navigation.navigate('ClientFile', { clientId: id });
  }

  function renderClients(): ReactNode {
    if (matches.length > 0) {
      return (
        <ClientList
          clients={matches}
          searchText={searchText}
          selectedId={selectedId}
          footer={deletedClientsLink}
          onSelect={openClient}
        />
      );
    }
    if (searchText) {
      return (
        <EmptyState
          isCompact
          icon="search"
          tone="neutral"
          title={t('clients.noMatches')}
          message={t('clients.noMatchesHint')}
          action={addAction}
        />
      );
    }
    const importAction = {
      label: t('clients.import'),
      onPress: () => navigation.navigate('ImportClients'),
    };
    return (
      <>
        <EmptyState
          icon="users"
          title={t('clients.empty.title')}
          message={t('clients.empty.message')}
          action={addAction}
          secondaryAction={canOpenRoute('ImportClients') ? importAction : undefined}
        />
        {deletedClientsLink}
      </>
    );
  }

  const list = (
    <Screen
      header="tab"
      title={t('clients.title')}
      subtitle={
        allClients.length > 0 ? t('clients.count', { count: allClients.length }) : undefined
      }
      actions={<IconButton {...addAction} icon="plus" tone="primary" />}
      toolbar={
        <>
          <LastUpdatedBanner />
          <RejectedPhotosBanner />
          {hasSearch && (
            <SearchField
              label={t('clients.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
      isScrollable={false}
      hasOfflineBanner={false}
    >
      <QueryView
        query={directory}
        skeleton={
          <View style={styles.skeleton}>
            <ListSkeleton rowCount={7} />
          </View>
        }
      >
        {renderClients}
      </QueryView>
    </Screen>
  );
  const detail =
    selectedId && isSelectionListed ? (
      <ClientFile
        key={selectedId}
        clientId={selectedId}
        isPane
        onClose={() => setSelectedId(undefined)}
      />
    ) : (
      <EmptyState isCompact icon="user" tone="neutral" title={t('clients.noSelection')} />
    );

  return <SplitView list={list} detail={detail} />;
}
