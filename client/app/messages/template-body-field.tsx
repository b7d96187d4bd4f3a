import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGrid, Text, TextField } from '@/components';
import type { MessageTemplate } from '@/services/api/generated/api';

interface TemplateBodyFieldProps {
  template: MessageTemplate;
  value: string;
  onChange: (body: string) => void;
  error?: string;
}

/** A template's text, and chips that insert a placeholder at the cursor. */
export function TemplateBodyField({
  template,
  value,
  onChange,
  error,
}: TemplateBodyFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const selection = useRef({ start: Infinity, end: Infinity });

  function insertPlaceholder(placeholder: string): void {
    const { start, end } = selection.current;
    const textBeforeCursor = value.slice(0, start).replace(/\}$/, '} ') + placeholder;
    selection.current = { start: textBeforeCursor.length, end: textBeforeCursor.length };
    onChange(textBeforeCursor + value.slice(end));
  }

  return (
    <>
      <TextField
        multiline
        numberOfLines={6}
        label={t('messages.templates.text')}
        textDirection={i18n.dir(template.language)}
        value={value}
        error={error}
        onChangeText={onChange}
        onSelectionChange={(event) => {
          selection.current = event.nativeEvent.selection;
        }}
      />
      <Text preset="caption">{t('messages.templates.placeholderHint')}</Text>
      <ChipGrid>
        {template.placeholders.map((placeholder) => (
          <Chip
            key={placeholder}
            icon="plus"
            label={placeholder.slice(1, -1)}
            accessibilityLabel={t('messages.templates.insert', { name: placeholder.slice(1, -1) })}
            onPress={() => insertPlaceholder(placeholder)}
          />
        ))}
      </ChipGrid>
    </>
  );
}
