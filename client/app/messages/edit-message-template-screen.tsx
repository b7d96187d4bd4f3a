import type { ReactNode } from 'react';

import { SettingsFormScreen } from '@/app/business/settings-form-screen';
import type { ScreenProps } from '@/navigation/param-lists';

import { TemplateFields } from './template-fields';
import { useTemplateForm } from './use-template-form';

export function EditMessageTemplateScreen({
  route,
}: ScreenProps<'EditMessageTemplate'>): ReactNode {
  const { template } = route.params;
  const formProps = useTemplateForm(template);

  return (
    <SettingsFormScreen {...formProps}>
      <TemplateFields template={template} />
    </SettingsFormScreen>
  );
}
