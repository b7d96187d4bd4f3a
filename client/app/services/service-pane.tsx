import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorPane } from '@/components';
import type { Editor } from '@/hooks';
import type { Service } from '@/services/api/generated/api';

import { RemoveServiceButton } from './remove-service-button';
import { ServiceFields } from './service-fields';
import { useServiceForm } from './service-form';
import { useReportErrors } from './use-report-errors';
import { useSaveService } from './use-save-service';

export function ServicePane({ editor }: { editor: Editor<Service> }): ReactNode {
  const { t } = useTranslation();
  const service = editor.item;
  const form = useServiceForm(service);
  const saveService = useSaveService(service?.id);
  const reportErrors = useReportErrors();

  return (
    <EditorPane
      editor={editor}
      title={service?.name ?? t('services.new')}
      form={form}
      onSave={saveService}
      onInvalid={reportErrors}
      successMessage={t('services.saved')}
    >
      <ServiceFields />
      {service && <RemoveServiceButton service={service} onRemoved={editor.onClose} />}
    </EditorPane>
  );
}
