import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@kavua/common/format-time';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLanguage } from '@/hooks/use-language';

import { Chip, ChipGrid } from '../chip';
import { Sheet } from '../sheet/sheet';
import { PickerField, type BasePickerFieldProps } from './picker-field';

// Every 5 minutes up to 90 minutes, every 15 up to four hours, then every 30.
const standardDurations = Array.from({ length: 720 / 5 + 1 }, (_, index) => index * 5).filter(
  (minutes) => minutes <= 90 || minutes % (minutes <= 240 ? 15 : 30) === 0,
);

export interface DurationFieldProps extends BasePickerFieldProps {
  /** Minutes. */
  value: number | null | undefined;
  onChange: (minutes: number) => void;
  min?: number;
  max?: number;
}

export function DurationField({
  value = null,
  onChange,
  min = 5,
  max = 420,
  ...fieldProps
}: DurationFieldProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const sheet = useDisclosure();

  function formatLabel(minutes: number): string {
    return minutes === 0 ? t('common.none') : formatDuration(minutes, language);
  }

  function selectDuration(minutes: number): void {
    sheet.close();
    onChange(minutes);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value === null ? undefined : formatLabel(value)}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} title={fieldProps.label} onClose={sheet.close}>
        <ChipGrid columnCount={3}>
          {standardDurations
            .filter((minutes) => minutes >= min && minutes <= max)
            .map((minutes) => (
              <Chip
                key={minutes}
                label={formatLabel(minutes)}
                isSelected={minutes === value}
                onPress={() => selectDuration(minutes)}
              />
            ))}
        </ChipGrid>
      </Sheet>
    </>
  );
}
