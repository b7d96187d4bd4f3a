import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, QueryView, Screen, SegmentedControl } from '@/components';
import { useAppNavigation, useOpenRoute } from '@/hooks';
import { isApiError } from '@/services/api/api-error';
import { useGetClientFileQuery } from '@/services/api/generated/api';
import { useIsNarrow } from '@/theme';

import { FormsTab } from '../forms/forms-tab';
import { AddPhotoSheet } from '../photos/add-photo-sheet';
import { PhotosTab } from '../photos/photos-tab';
import { PunchCardsTab } from '../register/client-punch-cards';
import { ClientActions } from './client-actions';
import { ClientMenu } from './client-menu';
import { ClientIdentity, ClientTotals } from './client-summary';
import type { ClientFileTab } from './clients-routes';
import { HistoryTab } from './history-tab';
import { NotesTab } from './notes-tab';
import { useClientDirectory } from './use-client-directory';

const tabComponents: Record<ClientFileTab, ComponentType<{ clientId: string }>> = {
  history: HistoryTab,
  notes: NotesTab,
  photos: PhotosTab,
  forms: FormsTab,
  punchCards: PunchCardsTab,
};
const tabs = Object.keys(tabComponents) as ClientFileTab[];

interface ClientFileProps {
  clientId: string;
  initialTab?: ClientFileTab;
  /** For the detail pane beside the list on a tablet. */
  isPane?: boolean;
  onClose: () => void;
}

export function ClientFile({
  clientId,
  initialTab = 'history',
  isPane,
  onClose,
}: ClientFileProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [tab, setTab] = useState(initialTab);
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const query = useGetClientFileQuery({ id: clientId });
  const file = query.currentData;
  // The cached directory gives the name and phone at once, and offline.
  const cachedClient = useClientDirectory().currentData?.find(({ id }) => id === clientId);
  const client = file?.client ?? cachedClient;
  const isDeleted = isApiError(query.error, 'not_found');
  const isForbidden = isApiError(query.error, 'forbidden');
  const TabComponent = tabComponents[tab];

  function getTabLabel(name: ClientFileTab): string {
    return t(
      isNarrow && name === 'punchCards' ? 'clients.tabs.punchCardsShort' : `clients.tabs.${name}`,
    );
  }

  function addPhoto(): void {
    setTab('photos');
    setIsAddingPhoto(true);
  }

  function renderContent(): ReactNode {
    if (isDeleted) return <DeletedClientState />;
    if (isForbidden) return <ColleagueClientState clientId={clientId} />;
    return (
      <QueryView query={{ ...query, currentData: client }}>
        {(loadedClient) => (
          <>
            <ClientIdentity
              client={loadedClient}
              alerts={file?.healthAlerts}
              onPressAlert={() => setTab('forms')}
            />
            {!file && query.error !== undefined && (
              <Banner
                tone="warning"
                icon="alert-triangle"
                message={t('clients.file.alertsUnknown')}
                action={{
                  label: t('common.retry'),
                  isLoading: query.isFetching,
                  onPress: query.refetch,
                }}
              />
            )}
            <ClientActions client={loadedClient} onAddPhoto={addPhoto} />
            <ClientTotals file={file} />
            <SegmentedControl
              options={tabs.map((value) => ({ value, label: getTabLabel(value) }))}
              value={tab}
              onChange={setTab}
            />
            <TabComponent clientId={clientId} />
          </>
        )}
      </QueryView>
    );
  }

  return (
    <Screen
      header={isPane ? 'close' : 'back'}
      isCard={false}
      hasOfflineBanner={!isPane}
      actions={file && !isDeleted && !isForbidden && <ClientMenu file={file} onDeleted={onClose} />}
      onBack={onClose}
    >
      {renderContent()}
      {isAddingPhoto && (
        <AddPhotoSheet clientId={clientId} onClose={() => setIsAddingPhoto(false)} />
      )}
    </Screen>
  );
}

function DeletedClientState(): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <EmptyState
      icon="user-x"
      tone="neutral"
      title={t('clients.file.deletedTitle')}
      message={t('clients.file.deletedMessage')}
      action={{ label: t('clients.openList'), onPress: () => openRoute('Clients') }}
    />
  );
}

function ColleagueClientState({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="lock"
      tone="neutral"
      title={t('clients.file.notOwnTitle')}
      message={t('clients.file.notOwnMessage')}
      action={{
        label: t('clients.file.book'),
        onPress: () => navigation.navigate('NewAppointment', { clientId }),
      }}
    />
  );
}
