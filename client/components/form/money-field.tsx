import { useState, type ReactNode } from 'react';

import { TextField, type TextFieldProps } from './text-field';

const amountPattern = /^\d{0,7}([.,]\d{0,2})?$/;

export interface MoneyFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  /** Agorot, or null while the field is empty. */
  value: number | null | undefined;
  onChange: (agorot: number | null) => void;
}

function parseAgorot(text: string): number | null {
  const shekels = Number.parseFloat(text.replace(',', '.'));
  return Number.isNaN(shekels) ? null : Math.round(shekels * 100);
}

function formatShekels(agorot: number | null): string {
  if (agorot === null) return '';
  return (agorot / 100).toFixed(agorot % 100 === 0 ? 0 : 2);
}

/** Takes shekels and reports agorot. */
export function MoneyField({ value = null, onChange, ...props }: MoneyFieldProps): ReactNode {
  // Keeps an unfinished spelling of `value`, such as "12.", while it is being typed.
  const [typedText, setTypedText] = useState('');

  function changeText(text: string): void {
    if (!amountPattern.test(text)) return;
    setTypedText(text);
    onChange(parseAgorot(text));
  }

  return (
    <TextField
      prefix="₪"
      inputMode="decimal"
      isLeftToRight
      selectTextOnFocus
      {...props}
      value={parseAgorot(typedText) === value ? typedText : formatShekels(value)}
      onChangeText={changeText}
    />
  );
}
