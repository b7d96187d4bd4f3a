import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput } from 'react-native-otp-entry';

import { Column, FieldError } from '@/components';
import { spacing, useTheme } from '@/theme';

import { codeLength } from './auth-schemas';
import { useStyles } from './code-field-styles';

interface CodeFieldProps {
  onChange: (code: string) => void;
  onFilled?: (code: string) => void;
  error?: string;
}

/** The six boxes of a one-time code, which the system can fill from an SMS or an email. */
export function CodeField({ onChange, onFilled, error }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Column gap={spacing.small}>
      <OtpInput
        numberOfDigits={codeLength}
        type="numeric"
        focusColor={error ? colors.danger : colors.primary}
        onTextChange={onChange}
        onFilled={onFilled}
        textInputProps={{ accessibilityLabel: t('auth.code') }}
        textProps={{ maxFontSizeMultiplier: 1.4 }}
        theme={{
          containerStyle: styles.digits,
          pinCodeContainerStyle: error ? styles.invalidBox : styles.box,
          pinCodeTextStyle: styles.digit,
        }}
      />
      <FieldError message={error} />
    </Column>
  );
}
