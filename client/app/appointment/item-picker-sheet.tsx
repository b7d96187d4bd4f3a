import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ServicePickerSheet } from '@/app/services/service-picker-sheet';
import { useHasPermission, useMembership, useToast } from '@/hooks';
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
  preferredStaffId,
  onSelect,
  ...sheetProps
}: ItemPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { createItem } = useItemDrafts();
  const { staffId } = useMembership();
  const canBookAllStaff = useHasPermission('calendar.all');

  function selectService(service: Service): void {
    const item = createItem(service, [preferredStaffId]);
    if (item) onSelect(item);
    else showError(t('appointment.form.noStaffForService', { service: service.name }));
  }

  return (
    <ServicePickerSheet
      {...sheetProps}
      staffId={canBookAllStaff ? undefined : staffId}
      onSelect={selectService}
    />
  );
}
