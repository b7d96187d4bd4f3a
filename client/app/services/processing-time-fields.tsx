import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, DurationField, FieldError, Row, SwitchRow } from '@/components';
import { spacing } from '@/theme';

import type { ServiceFormValues } from './service-form';

export function ProcessingTimeFields(): ReactNode {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<ServiceFormValues>();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'processingTime' });

  function toggleProcessingTime(isEnabled: boolean): void {
    const thirdOfDuration = Math.max(5, Math.floor(getValues('durationMinutes') / 15) * 5);
    onChange(
      isEnabled ? { offsetMinutes: thirdOfDuration, durationMinutes: thirdOfDuration } : null,
    );
  }

  return (
    <>
      <SwitchRow
        icon="watch"
        tone="violet"
        title={t('services.form.processing')}
        subtitle={t('services.form.processingHint')}
        value={value !== null}
        onChange={toggleProcessingTime}
      />
      {value && (
        <Column gap={spacing.small} style={{ paddingBottom: spacing.card }}>
          <Row>
            <DurationField
              isFlexible
              label={t('services.form.processingOffset')}
              max={180}
              value={value.offsetMinutes}
              onChange={(offsetMinutes) => onChange({ ...value, offsetMinutes })}
            />
            <DurationField
              isFlexible
              label={t('services.form.processingDuration')}
              max={180}
              value={value.durationMinutes}
              onChange={(durationMinutes) => onChange({ ...value, durationMinutes })}
            />
          </Row>
          <FieldError message={fieldState.error?.message} />
        </Column>
      )}
    </>
  );
}
