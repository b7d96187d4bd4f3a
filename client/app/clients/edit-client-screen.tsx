import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryView, Screen } from '@/components';
import { useAppNavigation, useUnsavedChangesGuard } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useGetClientFileQuery, type Client } from '@/services/api/generated/api';

import { ClientFields, parseSearchText } from './client-fields';
import { useClientForm } from './use-client-form';

export function EditClientScreen({ route }: ScreenProps<'EditClient'>): ReactNode {
  const { t } = useTranslation();
  const { clientId, searchText = '' } = route.params ?? {};
  const query = useGetClientFileQuery(clientId ? { id: clientId } : skipToken);
  const initialClient = clientId ? query.currentData?.client : parseSearchText(searchText);

  if (initialClient) return <ClientEditor initialClient={initialClient} />;
  return (
    <Screen header="close" title={t('clients.editClient')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function ClientEditor({ initialClient }: { initialClient: Partial<Client> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, isSaving, saveClient } = useClientForm(initialClient);
  const { allowExit, exitScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const isNew = initialClient.id === undefined;

  function openNewFile({ id }: Client): void {
    allowExit();
    navigation.replace('ClientFile', { clientId: id });
  }

  const saveButton = (
    <Button
      label={t(isNew ? 'clients.addClient' : 'common.save')}
      requiresConnection
      isLoading={isSaving}
      onPress={() => saveClient(isNew ? openNewFile : exitScreen)}
    />
  );

  return (
    <Screen
      header="close"
      title={t(isNew ? 'clients.newClient' : 'clients.editClient')}
      footer={saveButton}
    >
      <ClientFields
        control={form.control}
        clientId={initialClient.id}
        onSelectDuplicate={({ id }) => navigation.push('ClientFile', { clientId: id })}
      />
    </Screen>
  );
}
