import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListCard, QueryView, Screen, Text } from '@/components';
import { LoadMoreButton } from '@/components/load-more-button';
import { useAppNavigation } from '@/hooks';

import { useListDeletedClientPagesInfiniteQuery } from './client-file-api';
import { ClientRow } from './client-row';
import { useClientDeletion } from './use-client-deletion';

/** Lets a data deletion request be carried out for a client who was deleted earlier. */
export function DeletedClientsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useListDeletedClientPagesInfiniteQuery();
  const purgeClient = useClientDeletion('purge');

  return (
    <Screen title={t('clients.deleted.title')}>
      <QueryView query={query}>
        {({ pages }) => {
          const clients = pages.flatMap((page) => page.clients);
          if (clients.length === 0)
            return <EmptyState icon="check" title={t('clients.deleted.empty')} />;
          return (
            <>
              <Text color="textSecondary">{t('clients.deleted.hint')}</Text>
              <ListCard>
                {clients.map((client) => (
                  <ClientRow
                    key={client.id}
                    client={client}
                    action={
                      <Button
                        variant="dangerLink"
                        isSmall
                        requiresConnection
                        label={t('clients.purge.confirm')}
                        accessibilityLabel={`${t('clients.purge.action')}: ${client.name}`}
                        onPress={() => purgeClient(client)}
                      />
                    }
                  />
                ))}
              </ListCard>
              <LoadMoreButton query={query} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}

/** Renders nothing unless there are deleted clients. */
export function DeletedClientsLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const firstPage = useListDeletedClientPagesInfiniteQuery().currentData?.pages[0];
  if (!firstPage?.clients.length) return null;
  return (
    <Button
      variant="link"
      label={t('clients.deleted.title')}
      onPress={() => navigation.navigate('DeletedClients')}
    />
  );
}
