import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components';

export const emailInputProps = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  isLeftToRight: true,
} as const;

interface AddressFieldProps {
  control: Control<{ address: string }>;
  onSubmit: () => void;
}

export function AddressField({ control, onSubmit }: AddressFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...emailInputProps}
      control={control}
      name="address"
      label={t('auth.address')}
      hint={t('auth.addressHint')}
      returnKeyType="send"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
