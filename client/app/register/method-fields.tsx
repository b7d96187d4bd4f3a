import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGrid, FieldError, TextField } from '@/components';
import type { PaymentMethod } from '@/services/api/generated/api';
import { useIsNarrow } from '@/theme';

import { selectableMethods } from './payment-methods';

export interface MethodChoice {
  method?: PaymentMethod;
  reference?: string;
}

interface MethodFieldsProps {
  value: MethodChoice;
  onChange: (value: MethodChoice) => void;
  /** Shows an error while no method is chosen. */
  isValidated: boolean;
}

/** A payment method and its reference. */
export function MethodFields({ value, onChange, isValidated }: MethodFieldsProps): ReactNode {
  const { t } = useTranslation();
  const columnCount = useIsNarrow() ? 3 : selectableMethods.length;

  return (
    <>
      <ChipGrid columnCount={columnCount}>
        {selectableMethods.map((method) => (
          <Chip
            key={method}
            label={t(`register.methods.${method}`)}
            isSelected={method === value.method}
            onPress={() => onChange({ ...value, method })}
          />
        ))}
      </ChipGrid>
      {isValidated && !value.method && <FieldError message={t('register.methodRequired')} />}
      <TextField
        isLabelHidden
        label={t('register.reference')}
        placeholder={t('register.reference')}
        autoCorrect={false}
        maxLength={60}
        value={value.reference ?? ''}
        onChangeText={(reference) => onChange({ ...value, reference })}
      />
    </>
  );
}
