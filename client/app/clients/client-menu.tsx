import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, type SheetAction } from '@/components';
import { useAppNavigation, useDisclosure, useHasPermission } from '@/hooks';
import type { ClientFile } from '@/services/api/generated/api';

import { useBlockClient } from '../client-data/use-block-client';
import { useClientDeletion } from './use-client-deletion';

interface ClientMenuProps {
  file: ClientFile;
  onDeleted: () => void;
}

/** The header's Edit button, and the menu of the actions that need `clients.delete`. */
export function ClientMenu({
  file: { client, upcomingCount },
  onDeleted,
}: ClientMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const canDelete = useHasPermission('clients.delete');
  const block = useBlockClient(client);
  const deleteClient = useClientDeletion('delete', onDeleted);
  const purgeClient = useClientDeletion('purge', onDeleted);

  const actions: SheetAction[] = [
    {
      icon: 'git-merge',
      label: t('clients.merge.action'),
      description: t('clients.merge.description'),
      onPress: () => navigation.navigate('MergeClient', { clientId: client.id }),
    },
    {
      icon: 'slash',
      label: block.label,
      description: block.description,
      onPress: block.toggleBlock,
    },
    {
      icon: 'trash-2',
      label: t('clients.delete.action'),
      description: t('clients.delete.description'),
      isDestructive: true,
      onPress: () => deleteClient(client, upcomingCount),
    },
    {
      icon: 'shield-off',
      label: t('clients.purge.action'),
      description: t('clients.purge.description'),
      isDestructive: true,
      onPress: () => purgeClient(client, upcomingCount),
    },
  ];

  return (
    <>
      <IconButton
        icon="edit-2"
        label={t('clients.editClient')}
        requiresConnection
        onPress={() => navigation.navigate('EditClient', { clientId: client.id })}
      />
      {canDelete && (
        <IconButton
          icon="more-horizontal"
          label={t('common.moreActions')}
          requiresConnection
          onPress={menu.open}
        />
      )}
      <ActionSheet
        isOpen={menu.isOpen}
        title={client.name}
        actions={actions}
        onClose={menu.close}
      />
    </>
  );
}
