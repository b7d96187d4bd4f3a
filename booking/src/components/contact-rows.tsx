import { formatPhone } from '@kavua/common/format-contact';
import type { ReactElement } from 'react';
import { MapPin, Phone } from 'react-feather';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/hooks/use-profile';

import { AnchorButton } from './button';
import { CardRow } from './card';

/** The business's address and phone, as rows of a `Card`. */
export function ContactRows(): ReactElement {
  const { t } = useTranslation();
  const { address } = useProfile();
  return (
    <>
      {address && (
        <CardRow icon={MapPin} title={t('common.address')} subtitle={<bdi>{address}</bdi>}>
          <AnchorButton
            variant="tinted"
            target="_blank"
            href={`https://waze.com/ul?${new URLSearchParams({ q: address })}`}
          >
            {t('common.directions')}
          </AnchorButton>
        </CardRow>
      )}
      <PhoneRow title={t('common.callBusiness')} />
    </>
  );
}

export function PhoneRow({ title, subtitle }: { title: string; subtitle?: string }): ReactElement {
  const { t } = useTranslation();
  const { phone } = useProfile();
  return (
    <CardRow icon={Phone} title={title} subtitle={subtitle ?? formatPhone(phone)}>
      <AnchorButton variant="tinted" href={`tel:${phone}`}>
        {t('common.call')}
      </AnchorButton>
    </CardRow>
  );
}
