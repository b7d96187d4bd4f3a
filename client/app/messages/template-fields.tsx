import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryView, SectionHeader, Skeleton, Text } from '@/components';
import { useDebouncedValue } from '@/hooks';
import { isApiError } from '@/services/api/api-error';
import { usePreviewMessageTemplateQuery, type MessageTemplate } from '@/services/api/generated/api';

import { MessageBubble } from './message-bubble';
import { TemplateBodyField } from './template-body-field';
import type { TemplateValues } from './use-template-form';

/** A template's text and its preview, for the enclosing `FormProvider`. */
export function TemplateFields({ template }: { template: MessageTemplate }): ReactNode {
  const { t } = useTranslation();
  const { type, language, defaultBody } = template;
  const { control } = useFormContext<TemplateValues>();
  const { field, fieldState } = useController({ control, name: 'body' });
  const preview = usePreviewMessageTemplateQuery({
    messageTemplateInput: { type, language, body: useDebouncedValue(field.value) },
  });
  const bodyError = isApiError(preview.error) ? preview.error.fields?.body : undefined;
  const resetAction = {
    label: t('messages.templates.reset'),
    onPress: () => field.onChange(defaultBody),
  };

  return (
    <>
      <TemplateBodyField
        template={template}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message ?? bodyError}
      />
      <SectionHeader
        title={t('messages.templates.preview')}
        action={field.value === defaultBody ? undefined : resetAction}
      />
      {bodyError ? (
        <Text color="textSecondary">{t('messages.templates.previewUnavailable')}</Text>
      ) : (
        // The previous text's preview stays while the next one loads.
        <QueryView
          isCompact
          query={{ ...preview, currentData: preview.error ? undefined : preview.data }}
          skeleton={<Skeleton height={104} />}
        >
          {({ text, smsSegmentCount }) => (
            <>
              <MessageBubble text={text} language={language} />
              <Text preset="caption">
                {t('messages.templates.segments', { count: smsSegmentCount })}
              </Text>
            </>
          )}
        </QueryView>
      )}
    </>
  );
}
