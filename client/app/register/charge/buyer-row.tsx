import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@kavua/common/format-contact';
import { ClientPickerSheet } from '@/app/clients/client-picker-sheet';
import { Avatar, IconButton, ListCard, ListRow } from '@/components';
import { useDisclosure } from '@/hooks';

import type { Buyer } from './use-sale';

interface BuyerRowProps {
  buyer?: Buyer;
  onChange: (buyer?: Buyer) => void;
}

export function BuyerRow({ buyer, onChange }: BuyerRowProps): ReactNode {
  const { t } = useTranslation();
  const picker = useDisclosure();

  return (
    <>
      <ListCard>
        {buyer ? (
          <ListRow
            leading={<Avatar name={buyer.name} />}
            title={buyer.name}
            subtitle={buyer.phone && formatPhone(buyer.phone)}
            onPress={picker.open}
            action={<IconButton isPlain icon="x" label={t('common.clear')} onPress={onChange} />}
          />
        ) : (
          <ListRow
            icon="user"
            title={t('register.walkIn')}
            subtitle={t('register.charge.chooseClient')}
            onPress={picker.open}
          />
        )}
      </ListCard>
      <ClientPickerSheet isOpen={picker.isOpen} onSelect={onChange} onClose={picker.close} />
    </>
  );
}
