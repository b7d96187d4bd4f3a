import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClientPickerSheet } from '@/app/clients/client-picker-sheet';
import { AddRow, Avatar, ListCard, ListRow } from '@/components';
import { useDisclosure, useFormatters } from '@/hooks';

import type { FormSectionProps, ItemDraft } from './form-values';
import { ItemPickerSheet } from './item-picker-sheet';
import { ItemRow } from './item-row';
import { ItemSheet } from './item-sheet';
import { ServiceChips } from './service-chips';

const maxItemCount = 5;

interface ClientItemsCardProps extends FormSectionProps {
  preferredStaffId?: string;
  /** Lists the services inline until one is chosen. */
  showsServiceChips?: boolean;
  clientError?: string;
  itemsError?: string;
}

export function ClientItemsCard({
  values: { client, items },
  onChange,
  appointment,
  preferredStaffId,
  showsServiceChips,
  clientError,
  itemsError,
}: ClientItemsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMoney, formatPhone } = useFormatters();
  const clientPicker = useDisclosure();
  const itemPicker = useDisclosure();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function addItem(item: ItemDraft): void {
    onChange({ items: [...items, item] });
  }

  function replaceEditedItem(newItem: ItemDraft): void {
    const chosenItem = { ...newItem, isUsual: false };
    onChange({ items: items.map((item, index) => (index === editedIndex ? chosenItem : item)) });
  }

  function removeEditedItem(): void {
    setEditedIndex(null);
    onChange({ items: items.filter((_, index) => index !== editedIndex) });
  }

  return (
    <>
      <ListCard>
        {client ? (
          <ListRow
            leading={<Avatar name={client.name} />}
            title={client.name}
            subtitle={client.phone ? formatPhone(client.phone) : t('appointment.form.noPhone')}
            onPress={appointment ? undefined : clientPicker.open}
          />
        ) : (
          <ListRow
            icon="user"
            tone="success"
            title={t('appointment.form.chooseClient')}
            subtitle={clientError ?? t('appointment.form.chooseClientHint')}
            isDestructive={Boolean(clientError)}
            onPress={clientPicker.open}
          />
        )}
        {items.map((item, index) => (
          <ItemRow
            key={index}
            item={item}
            details={[
              item.isUsual && t('appointment.form.sameAsLastTime'),
              formatDuration(item.durationMinutes),
              formatMoney(item.priceAgorot),
            ]}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {items.length === 0 && (
          <View>
            <ListRow
              icon="scissors"
              tone="success"
              title={t('appointment.form.chooseService')}
              subtitle={itemsError}
              isDestructive={Boolean(itemsError)}
              onPress={itemPicker.open}
            />
            {showsServiceChips && (
              <ServiceChips preferredStaffId={preferredStaffId} onSelect={addItem} />
            )}
          </View>
        )}
        {items.length > 0 && items.length < maxItemCount && (
          <AddRow label={t('appointment.form.addService')} onPress={itemPicker.open} />
        )}
      </ListCard>

      <ClientPickerSheet
        isOpen={clientPicker.isOpen}
        onSelect={(newClient) => onChange({ client: newClient, depositChoice: 'waive' })}
        onClose={clientPicker.close}
      />
      <ItemPickerSheet
        isOpen={itemPicker.isOpen}
        preferredStaffId={items.at(-1)?.staffId ?? preferredStaffId}
        onSelect={addItem}
        onClose={itemPicker.close}
      />
      {editedIndex !== null && editedIndex < items.length && (
        <ItemSheet
          item={items[editedIndex]}
          onChange={replaceEditedItem}
          onRemove={removeEditedItem}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
