import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, SectionHeader } from '@/components';
import { useListDueClientsQuery } from '@/services/api/generated/api';

import { DueClientRow } from './due-client-row';
import { SectionError } from './section-error';

const initialLimit = 5;
const limitStep = 15;
const maxLimit = 200;

export function DueClientsSection(): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(initialLimit);
  const query = useListDueClientsQuery({ limit });
  // Unlike `currentData`, `data` keeps the shorter list while a longer one loads.
  const { clients = [], hasMore } = query.data ?? {};

  return (
    <>
      {clients.length > 0 && (
        <>
          <SectionHeader isLarge title={t('today.due.title')} />
          <ListCard>
            {clients.map((client) => (
              <DueClientRow key={client.clientId} client={client} />
            ))}
            {hasMore && limit < maxLimit && (
              <Button
                isSmall
                variant="link"
                label={t('today.due.showMore')}
                isLoading={query.isFetching && !query.currentData}
                onPress={() => setLimit(limit + limitStep)}
              />
            )}
          </ListCard>
        </>
      )}
      <SectionError message={t('today.due.loadFailed')} queries={[query]} />
    </>
  );
}
