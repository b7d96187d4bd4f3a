import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/fields';

import { useBooking } from './use-booking';

interface NameFieldProps {
  autoFocus?: boolean;
  isSubmitted: boolean;
  onChange: (name: string) => void;
}

export function NameField({ isSubmitted, ...props }: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  const { name } = useBooking().draft;
  return (
    <TextField
      label={t('details.name')}
      error={isSubmitted && !name.trim() ? t('details.nameRequired') : undefined}
      autoComplete="name"
      autoCapitalize="words"
      maxLength={100}
      required
      value={name}
      {...props}
    />
  );
}
