import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@kavua/common/join-details';
import { ListRow } from '@/components';
import { useStaff } from '@/hooks';

import type { ItemDraft } from './form-values';

interface ItemRowProps {
  item: ItemDraft;
  /** The parts of the subtitle. Those that are not text are omitted. */
  details: (string | false | undefined)[];
  value?: string;
  onPress?: () => void;
}

/** A service with its staff member, in that member's color. */
export function ItemRow({ item, details, ...rowProps }: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const member = useStaff().staffById.get(item.staffId);
  const service = item.serviceName;

  return (
    <ListRow
      {...rowProps}
      icon="scissors"
      tone={member?.color}
      title={member ? t('appointment.serviceWithStaff', { service, staff: member.name }) : service}
      subtitle={joinDetails(...details)}
    />
  );
}
