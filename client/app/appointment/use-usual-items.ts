import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';

import { useListUsualItemsQuery } from '@/services/api/generated/api';

import type { FormSectionProps } from './form-values';
import { useItemDrafts } from './use-item-drafts';

/**
 * Preselects the usual services of `clientId`, once, unless the user has chosen services already.
 * `hasNoUsualItems` is false until they have loaded.
 */
export function useUsualItems(
  { values, onChange }: FormSectionProps,
  clientId: string | undefined,
  preferredStaffId: string | undefined,
): { hasNoUsualItems: boolean } {
  const { repeatItems, isLoading } = useItemDrafts();
  const usualItems = useListUsualItemsQuery(clientId ? { id: clientId } : skipToken).currentData;
  const items = usualItems && !isLoading ? repeatItems(usualItems, preferredStaffId) : undefined;
  const isLoaded = items !== undefined;

  const applyUsualItems = useEffectEvent(() => {
    if (values.items.every((item) => item.isUsual)) onChange({ items });
  });

  useEffect(() => {
    if (isLoaded) applyUsualItems();
  }, [clientId, isLoaded]);

  return { hasNoUsualItems: items?.length === 0 };
}
