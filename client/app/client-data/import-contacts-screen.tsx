import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, PermissionDenied, ProgressBar, QueryView, Screen } from '@/components';

import { ContactChecklist } from './contact-checklist';
import { useListDeviceContactsQuery } from './contacts-api';
import { ImportResultScreen } from './import-result-screen';
import { useImportContacts } from './use-import-contacts';

export function ImportContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useListDeviceContactsQuery();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const { importContacts, isImporting, progress, result } = useImportContacts();

  if (result) return <ImportResultScreen result={result} />;

  const selectedContacts = query.data?.contacts.filter(({ id }) => selectedIds.has(id)) ?? [];
  const footer = selectedContacts.length > 0 && (
    <>
      {isImporting && <ProgressBar progress={progress} label={t('clientData.import.title')} />}
      <Button
        label={t('clientData.import.submit', { count: selectedContacts.length })}
        requiresConnection
        isLoading={isImporting}
        onPress={() => importContacts(selectedContacts)}
      />
    </>
  );

  return (
    <Screen title={t('clientData.contacts.title')} isScrollable={false} footer={footer}>
      <QueryView query={query}>
        {({ hasPermission, contacts }) => {
          if (!hasPermission) {
            return (
              <PermissionDenied
                icon="users"
                title={t('clientData.contacts.denied')}
                message={t('clientData.contacts.deniedHint')}
                secondaryAction={{ label: t('common.retry'), onPress: query.refetch }}
              />
            );
          }
          if (contacts.length === 0)
            return (
              <EmptyState icon="users" tone="neutral" title={t('clientData.contacts.empty')} />
            );
          return (
            <ContactChecklist
              contacts={contacts}
              selectedIds={selectedIds}
              onChange={setSelectedIds}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
