import { useEffect, useRef, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { Column, FieldError } from '@/components';
import { spacing, useTheme } from '@/theme';

import { codeLength } from './auth-schemas';
import { useStyles } from './code-field-styles';

/**
 * The six boxes of a one-time code, which the system can fill from an SMS or an email. It edits
 * the `code` field of the enclosing `FormProvider`.
 */
export function CodeField({ onFilled }: { onFilled: (code: string) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { control, clearErrors } = useFormContext<{ code: string }>();
  const { field, fieldState } = useController({ control, name: 'code' });
  const error = fieldState.error?.message;
  const inputRef = useRef<OtpInputRef>(null);

  // `OtpInput` is uncontrolled, so a reset of the field does not reach it.
  useEffect(() => {
    if (field.value === '') inputRef.current?.clear();
  }, [field.value]);

  function changeCode(code: string): void {
    clearErrors('code');
    field.onChange(code);
  }

  return (
    <Column gap={spacing.small}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={codeLength}
        type="numeric"
        focusColor={error ? colors.danger : colors.primary}
        onTextChange={changeCode}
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
