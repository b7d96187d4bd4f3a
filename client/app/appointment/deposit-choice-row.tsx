import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet } from '@/components';
import { useDisclosure, useFormatters, useHasPermission } from '@/hooks';

import type { DepositChoice, FormSectionProps } from './form-values';

export function DepositChoiceRow({
  values: { client, depositChoice },
  onChange,
  depositAgorot,
}: FormSectionProps & { depositAgorot: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const sheet = useDisclosure();
  const canRecord = useHasPermission('register');
  const title = t('appointment.deposit.title', { amount: formatMoney(depositAgorot) });

  const choices: DepositChoice[] = ['waive'];
  if (client?.phone) choices.push('request');
  if (canRecord) choices.push('record');

  return (
    <>
      <ListRow
        icon="shield"
        tone={depositChoice === 'waive' ? 'neutral' : 'success'}
        title={title}
        subtitle={t(`appointment.deposit.${depositChoice}.label`)}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        title={title}
        options={choices.map((value) => ({
          value,
          label: t(`appointment.deposit.${value}.label`),
          description: t(`appointment.deposit.${value}.hint`),
        }))}
        value={depositChoice}
        onSelect={(value) => onChange({ depositChoice: value })}
        onClose={sheet.close}
      />
    </>
  );
}
