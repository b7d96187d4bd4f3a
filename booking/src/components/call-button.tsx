import { formatPhone } from '@kavua/common/format-contact';
import type { ReactElement } from 'react';
import { Phone } from 'react-feather';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/hooks/use-profile';

import { AnchorButton } from './button';

export function CallButton({ variant }: { variant?: 'primary' | 'secondary' }): ReactElement {
  const { t } = useTranslation();
  const { phone } = useProfile();
  return (
    <AnchorButton variant={variant} icon={Phone} href={`tel:${phone}`}>
      {t('common.callPhone', { phone: formatPhone(phone) })}
    </AnchorButton>
  );
}
