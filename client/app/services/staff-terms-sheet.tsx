import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DurationField, MoneyField, Row, Sheet, Text } from '@/components';
import { useGuardedClose } from '@/hooks';
import type { ServiceStaff, StaffMember } from '@/services/api/generated/api';

interface StaffTermsSheetProps {
  member: StaffMember;
  entry?: ServiceStaff;
  onApply: (entry: ServiceStaff) => void;
  onClose: () => void;
}

export function StaffTermsSheet({
  member,
  entry,
  onApply,
  onClose,
}: StaffTermsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [durationMinutes, setDurationMinutes] = useState(entry?.durationMinutes);
  const [priceAgorot, setPriceAgorot] = useState(entry?.priceAgorot);
  const hasChanges =
    durationMinutes !== entry?.durationMinutes || priceAgorot !== entry?.priceAgorot;
  const closeSheet = useGuardedClose(hasChanges, onClose);

  function applyTerms(): void {
    onApply({ staffId: member.id, durationMinutes, priceAgorot });
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('services.form.termsTitle', { name: member.name })}
      onClose={closeSheet}
      footer={<Button label={t('common.done')} onPress={applyTerms} />}
    >
      <Text color="textSecondary">{t('services.form.termsHint')}</Text>
      <Row>
        <DurationField
          isFlexible
          label={t('services.form.ownDuration')}
          placeholder={t('services.form.standard')}
          value={durationMinutes}
          onChange={setDurationMinutes}
          onClear={() => setDurationMinutes(undefined)}
        />
        <MoneyField
          isFlexible
          label={t('services.form.ownPrice')}
          placeholder={t('services.form.standard')}
          value={priceAgorot}
          onChange={(agorot) => setPriceAgorot(agorot ?? undefined)}
        />
      </Row>
    </Sheet>
  );
}
