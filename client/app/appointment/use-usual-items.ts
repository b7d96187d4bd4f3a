import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';

import { useListUsualItemsQuery } from '@/services/api/generated/api';

import type { FormSectionProps } from './form-values';
import { useItemDrafts } from './use-item-drafts';

/** Preselects the usual services of `clientId`, once, unless the user has chosen services already. */
export function useUsualItems(
  { values, onChange }: FormSectionProps,
  clientId: string | undefined,
  preferredStaffId: string | undefined,
): void {
  const { repeatItems, isLoading } = useItemDrafts();
  const usualItems = useListUsualItemsQuery(clientId ? { id: clientId } : skipToken).currentData;
  const isLoaded = usualItems !== undefined && !isLoading;

  const applyUsualItems = useEffectEvent(() => {
    if (!usualItems || values.items.some((item) => !item.isUsual)) return;
    onChange({ items: repeatItems(usualItems, preferredStaffId) });
  });

  useEffect(() => {
    if (isLoaded) applyUsualItems();
  }, [clientId, isLoaded]);
}
