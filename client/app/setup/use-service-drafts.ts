import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBusiness } from '@/hooks';
import {
  useCreateServiceMutation,
  useDeleteServiceMutation,
  useUpdateServiceMutation,
  type Service,
  type ServiceInput,
} from '@/services/api/generated/api';

import { listSuggestedServices } from './suggested-services';

interface ServiceDraft {
  /** Set while the service exists on the server. */
  id?: string;
  serviceInput: ServiceInput;
  isSelected: boolean;
}

interface ServiceDrafts {
  drafts: ServiceDraft[];
  addDraft: (serviceInput: ServiceInput) => void;
  updateDraft: (index: number, change: Partial<ServiceDraft>) => void;
  /** Makes the server's services match the selection. A retry continues where it failed. */
  saveDrafts: () => Promise<void>;
}

/** Lists the saved services, then the other suggestions, which start selected if none is saved. */
function createDrafts(savedServices: Service[], suggestions: ServiceInput[]): ServiceDraft[] {
  const savedNames = new Set(savedServices.map((service) => service.name));
  return [
    ...savedServices.map(({ id, isArchived, ...serviceInput }) => ({
      id,
      serviceInput,
      isSelected: !isArchived,
    })),
    ...suggestions
      .filter(({ name }) => !savedNames.has(name))
      .map((serviceInput) => ({ serviceInput, isSelected: savedServices.length === 0 })),
  ];
}

export function useServiceDrafts(savedServices: Service[]): ServiceDrafts {
  const { i18n } = useTranslation();
  const { kind, profile } = useBusiness();
  const [drafts, setDrafts] = useState(() =>
    createDrafts(savedServices, listSuggestedServices(kind, i18n.getFixedT(profile.language))),
  );
  const [createService] = useCreateServiceMutation();
  const [updateService] = useUpdateServiceMutation();
  const [deleteService] = useDeleteServiceMutation();

  function updateDraft(targetIndex: number, change: Partial<ServiceDraft>): void {
    setDrafts((current) =>
      current.map((draft, index) => (index === targetIndex ? { ...draft, ...change } : draft)),
    );
  }

  // Sequential, because the server lists services in creation order.
  async function saveDrafts(): Promise<void> {
    for (const [index, { id, serviceInput, isSelected }] of drafts.entries()) {
      if (isSelected) {
        const service = await (
          id ? updateService({ id, serviceInput }) : createService({ serviceInput })
        ).unwrap();
        updateDraft(index, { id: service.id });
      } else if (id) {
        await deleteService({ id }).unwrap();
        updateDraft(index, { id: undefined });
      }
    }
  }

  return {
    drafts,
    addDraft: (serviceInput) => setDrafts([...drafts, { serviceInput, isSelected: true }]),
    updateDraft,
    saveDrafts,
  };
}
