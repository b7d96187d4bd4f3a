import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SettingsFormScreen } from '@/app/business/settings-form-screen';
import { QueryScreen } from '@/app/staff/query-screen';
import { QueryView, SectionHeader, Skeleton, Text } from '@/components';
import { useDebouncedValue } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { isApiError } from '@/services/api/api-error';
import {
  useListMessageTemplatesQuery,
  usePreviewMessageTemplateQuery,
  useUpdateMessageTemplateMutation,
  type MessageTemplate,
} from '@/services/api/generated/api';

import { MessageBubble } from './message-bubble';
import { TemplateField } from './template-field';

export function EditMessageTemplateScreen({
  route,
}: ScreenProps<'EditMessageTemplate'>): ReactNode {
  const { t } = useTranslation();
  const { type, language } = route.params;
  const query = useListMessageTemplatesQuery();
  const currentData = query.currentData?.find(
    (template) => template.type === type && template.language === language,
  );

  return (
    <QueryScreen title={t(`messages.types.${type}`)} query={{ ...query, currentData }}>
      {(template) => <TemplateForm template={template} />}
    </QueryScreen>
  );
}

function TemplateForm({ template }: { template: MessageTemplate }): ReactNode {
  const { t } = useTranslation();
  const { type, language, defaultBody } = template;
  const form = useForm({ defaultValues: { body: template.body } });
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const [updateTemplate] = useUpdateMessageTemplateMutation();
  const preview = usePreviewMessageTemplateQuery({
    messageTemplateInput: { type, language, body: useDebouncedValue(field.value) },
  });
  const bodyError = isApiError(preview.error) ? preview.error.fields?.body : undefined;
  const resetAction = {
    label: t('messages.templates.reset'),
    onPress: () => field.onChange(defaultBody),
  };

  return (
    <SettingsFormScreen
      title={t(`messages.types.${type}`)}
      form={form}
      onSave={({ body }) =>
        updateTemplate({ messageTemplateInput: { type, language, body } }).unwrap()
      }
    >
      <TemplateField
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
    </SettingsFormScreen>
  );
}
