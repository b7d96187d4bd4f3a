import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../icon-button';
import { SwitchRow, type SwitchRowProps } from '../switch-row';
import { DateField, TimeField, type DateFieldProps, type TimeFieldProps } from './date-time-fields';
import { DurationField, type DurationFieldProps } from './duration-field';
import { MoneyField, type MoneyFieldProps } from './money-field';
import { SelectField, type SelectFieldProps } from './select-field';
import { TextField, type TextFieldProps } from './text-field';

/** A field's props, with its value and error bound to the react-hook-form field `name`. */
type Bound<Props, Values extends FieldValues> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormPhoneField<Values extends FieldValues>(
  props: Bound<TextFieldProps, Values>,
): ReactNode {
  return <FormTextField inputMode="tel" placeholder="050-000-0000" isLeftToRight {...props} />;
}

export function FormPasswordField<Values extends FieldValues>(
  props: Bound<TextFieldProps, Values>,
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      autoCapitalize="none"
      autoCorrect={false}
      isLeftToRight
      secureTextEntry={!isVisible}
      action={
        <IconButton
          isPlain
          icon={isVisible ? 'eye-off' : 'eye'}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

/** The form value is agorot, or null while the field is empty. */
export function FormMoneyField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<MoneyFieldProps, Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <MoneyField
      {...props}
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Value>({
  control,
  name,
  ...props
}: Bound<SelectFieldProps<Value>, Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField<Value>
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

/** With `isClearable`, the form value is null while the field is empty. */
export function FormDateField<Values extends FieldValues>({
  control,
  name,
  isClearable,
  ...props
}: Bound<DateFieldProps & { isClearable?: boolean }, Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      onClear={isClearable ? () => field.onChange(null) : undefined}
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormTimeField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<TimeFieldProps, Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TimeField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormDurationField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<DurationFieldProps, Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DurationField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<SwitchRowProps, Values>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}
