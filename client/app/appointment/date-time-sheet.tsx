import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MonthPicker, Sheet, TimeField } from '@/components';

import type { FormSectionProps } from './form-values';

interface DateTimeSheetProps extends FormSectionProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Sets any date and time, free or not. */
export function DateTimeSheet({
  values,
  onChange,
  isOpen,
  onClose,
}: DateTimeSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      title={t('appointment.time.other')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <TimeField
        label={t('appointment.time.start')}
        hint={t('appointment.time.startHint')}
        value={values.startMinute}
        onChange={(startMinute) => onChange({ startMinute })}
      />
      <MonthPicker value={values.date} onChange={(date) => onChange({ date })} />
    </Sheet>
  );
}
