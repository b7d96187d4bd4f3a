import type { ReactNode } from 'react';

import { EditorPane } from '@/components';
import type { Editor } from '@/hooks';
import type { MessageTemplate } from '@/services/api/generated/api';

import { TemplateFields } from './template-fields';
import { useTemplateForm } from './use-template-form';

interface TemplatePaneProps {
  editor: Editor<MessageTemplate>;
  template: MessageTemplate;
}

export function TemplatePane({ editor, template }: TemplatePaneProps): ReactNode {
  const formProps = useTemplateForm(template);

  return (
    <EditorPane editor={editor} {...formProps}>
      <TemplateFields template={template} />
    </EditorPane>
  );
}
