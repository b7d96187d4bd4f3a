import type { ReactNode } from 'react';

import { useDisclosure } from '@/hooks/use-disclosure';

import { OptionSheet, type Option } from '../sheet/option-sheet';
import { PickerField, type BasePickerFieldProps } from './picker-field';

export interface SelectFieldProps<Value> extends BasePickerFieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const sheet = useDisclosure();

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
