import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ChipGrid, ListRow, Row, RowList, Sheet, Stepper, Text } from '@/components';
import { useDisclosure, useFormatters } from '@/hooks';

import type { ItemDraft } from './form-values';
import { ItemPickerSheet } from './item-picker-sheet';
import { useItemDrafts } from './use-item-drafts';

const durationLimits = { min: 5, max: 720, step: 5 };

interface ItemSheetProps {
  item: ItemDraft;
  onChange: (item: ItemDraft) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Edits one item's service, duration and staff member. */
export function ItemSheet({ item, onChange, onRemove, onClose }: ItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormatters();
  const { listStaffChoices, reassignItem } = useItemDrafts();
  const servicePicker = useDisclosure();
  const staffChoices = listStaffChoices(item.serviceId);

  const footer = (
    <Row>
      <Button isFlexible variant="secondary" label={t('common.remove')} onPress={onRemove} />
      <Button isFlexible label={t('common.done')} onPress={onClose} />
    </Row>
  );

  return (
    <Sheet isOpen title={t('appointment.form.service')} footer={footer} onClose={onClose}>
      <RowList>
        <ListRow
          icon="scissors"
          title={item.serviceName}
          subtitle={formatMoney(item.priceAgorot)}
          action={
            <Button
              isSmall
              variant="tinted"
              label={t('appointment.form.changeService')}
              onPress={servicePicker.open}
            />
          }
        />
        <ListRow
          icon="clock"
          title={t('appointment.form.duration')}
          subtitle={formatDuration(item.durationMinutes)}
          action={
            <Stepper
              {...durationLimits}
              label={t('appointment.form.duration')}
              value={item.durationMinutes}
              onChange={(durationMinutes) => onChange({ ...item, durationMinutes })}
            />
          }
        />
      </RowList>
      {staffChoices.length > 0 && <Text preset="label">{t('appointment.form.staffMember')}</Text>}
      <ChipGrid>
        {staffChoices.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === item.staffId}
            onPress={() => onChange(reassignItem(item, id))}
          />
        ))}
      </ChipGrid>
      <ItemPickerSheet
        isOpen={servicePicker.isOpen}
        preferredStaffId={item.staffId}
        onSelect={onChange}
        onClose={servicePicker.close}
      />
    </Sheet>
  );
}
