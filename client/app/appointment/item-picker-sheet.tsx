import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ServicePickerSheet } from '@/app/services/service-picker-sheet';
import { useHasPermission, useMembership, useStaff, useToast } from '@/hooks';
import type { Service } from '@/services/api/generated/api';

import type { ItemDraft } from './form-values';
import { useItemDrafts } from './use-item-drafts';

interface ItemPickerSheetProps {
  isOpen: boolean;
  /** Gets the chosen service if they perform it. */
  preferredStaffId?: string;
  onSelect: (item: ItemDraft) => void;
  onClose: () => void;
}

/** Picks a service and assigns it a staff member. */
export function ItemPickerSheet({
  isOpen,
  preferredStaffId,
  onSelect,
  onClose,
}: ItemPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { createItem } = useItemDrafts();
  const { staffId } = useMembership();
  const isStaffLoading = useStaff().isLoading;
  const canBookAllStaff = useHasPermission('calendar.all');

  function selectService(service: Service): void {
    const item = createItem(service, [preferredStaffId]);
    if (item) onSelect(item);
    else showError(t('appointment.form.noStaffForService', { service: service.name }));
  }

  return (
    <ServicePickerSheet
      // A selection before the staff has loaded would find nobody to assign.
      isOpen={isOpen && !isStaffLoading}
      staffId={canBookAllStaff ? undefined : staffId}
      onSelect={selectService}
      onClose={onClose}
    />
  );
}
