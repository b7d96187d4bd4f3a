import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGrid } from '@/components';
import { useServices } from '@/hooks';
import { spacing } from '@/theme';

import type { ItemDraft } from './form-values';
import { useItemDrafts } from './use-item-drafts';

const maxChipCount = 12;

interface ServiceChipsProps {
  /** Limits the chips to this member's services, if they perform any. */
  preferredStaffId?: string;
  onSelect: (item: ItemDraft) => void;
}

/**
 * The first bookable services, inline. Opening the picker instead is unreliable on iOS, which
 * drops a modal that is presented while the client picker or the screen itself is in transition.
 */
export function ServiceChips({ preferredStaffId, onSelect }: ServiceChipsProps): ReactNode {
  const { activeServices } = useServices();
  const { createItem } = useItemDrafts();
  const allItems = activeServices.flatMap(
    (service) => createItem(service, [preferredStaffId]) ?? [],
  );
  const preferredItems = allItems.filter((item) => item.staffId === preferredStaffId);
  const items = preferredItems.length > 0 ? preferredItems : allItems;
  if (items.length === 0) return null;

  return (
    <View style={styles.chips}>
      <ChipGrid>
        {items.slice(0, maxChipCount).map((item) => (
          <Chip key={item.serviceId} label={item.serviceName} onPress={() => onSelect(item)} />
        ))}
      </ChipGrid>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { paddingBottom: spacing.card } });
