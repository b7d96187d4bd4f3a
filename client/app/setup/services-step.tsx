import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listCategories } from '@/app/services/service-catalog';
import { ServiceRow } from '@/app/services/service-row';
import { AddRow, Checkbox, ErrorState, FieldError, ListCard, ListSkeleton } from '@/components';
import { useSubmit } from '@/hooks';
import {
  useListServicesQuery,
  type Service,
  type ServiceInput,
} from '@/services/api/generated/api';

import { ServiceDraftSheet } from './service-draft-sheet';
import { StepScreen, type StepProps } from './step-screen';
import { useServiceDrafts } from './use-service-drafts';

export function ServicesStep({ onComplete }: StepProps): ReactNode {
  const query = useListServicesQuery();
  const [savedServices, setSavedServices] = useState<Service[]>();
  if (savedServices)
    return <ServiceSelection savedServices={savedServices} onComplete={onComplete} />;
  // After Back, the cache can still be refetching the services that this step saved.
  if (query.isSuccess && !query.isFetching) setSavedServices(query.data);

  return (
    <StepScreen step="services">
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
      ) : (
        <ListSkeleton />
      )}
    </StepScreen>
  );
}

function ServiceSelection({
  savedServices,
  onComplete,
}: StepProps & { savedServices: Service[] }): ReactNode {
  const { t } = useTranslation();
  const { drafts, addDraft, updateDraft, saveDrafts } = useServiceDrafts(savedServices);
  const [editedIndex, setEditedIndex] = useState<number | 'new' | null>(null);
  const { submit, isSubmitting } = useSubmit(() => saveDrafts().then(onComplete));
  const hasSelection = drafts.some((draft) => draft.isSelected);

  function applyDraft(serviceInput: ServiceInput): void {
    if (typeof editedIndex === 'number')
      updateDraft(editedIndex, { serviceInput, isSelected: true });
    else addDraft(serviceInput);
    setEditedIndex(null);
  }

  return (
    <StepScreen
      step="services"
      isSubmitting={isSubmitting}
      onContinue={hasSelection ? submit : undefined}
    >
      <ListCard>
        {drafts.map(({ serviceInput, isSelected }, index) => (
          <ServiceRow
            key={index}
            service={serviceInput}
            onPress={() => setEditedIndex(index)}
            action={
              <Checkbox
                label={serviceInput.name}
                value={isSelected}
                onChange={(value) => updateDraft(index, { isSelected: value })}
              />
            }
          />
        ))}
        <AddRow label={t('services.add')} onPress={() => setEditedIndex('new')} />
      </ListCard>
      {!hasSelection && <FieldError message={t('setup.noServices')} />}
      {editedIndex !== null && (
        <ServiceDraftSheet
          service={editedIndex === 'new' ? undefined : drafts[editedIndex].serviceInput}
          categories={listCategories(drafts.map((draft) => draft.serviceInput))}
          onApply={applyDraft}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </StepScreen>
  );
}
