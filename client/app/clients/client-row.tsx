import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@kavua/common/format-contact';
import { Avatar, Badge, ListRow } from '@/components';
import type { ListRowProps } from '@/components/list-row';
import type { Client } from '@/services/api/generated/api';

interface ClientRowProps extends Pick<
  ListRowProps,
  'onPress' | 'isSelected' | 'action' | 'hasChevron'
> {
  client: Client;
}

export function ClientRow({ client, ...rowProps }: ClientRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      title={client.name}
      subtitle={client.phone ? formatPhone(client.phone) : t('clients.noPhone')}
      leading={<Avatar name={client.name} />}
      trailing={client.isBlocked && <Badge icon="slash" label={t('clients.blocked')} />}
    />
  );
}
