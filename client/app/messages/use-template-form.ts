import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useUpdateMessageTemplateMutation,
  type MessageTemplate,
} from '@/services/api/generated/api';

export type TemplateValues = Pick<MessageTemplate, 'body'>;

interface TemplateForm {
  title: string;
  form: UseFormReturn<TemplateValues>;
  onSave: (values: TemplateValues) => Promise<MessageTemplate>;
}

/** Returns the props that the editor's screen and its pane share. The server validates the body. */
export function useTemplateForm(template: MessageTemplate): TemplateForm {
  const { t } = useTranslation();
  const { type, language } = template;
  const form = useForm({ defaultValues: { body: template.body } });
  const [updateTemplate] = useUpdateMessageTemplateMutation();

  async function saveTemplate({ body }: TemplateValues): Promise<MessageTemplate> {
    await updateTemplate({ messageTemplateInput: { type, language, body } }).unwrap();
    return { ...template, body };
  }

  return { title: t(`messages.types.${type}`), form, onSave: saveTemplate };
}
