import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Chip, ChipGrid, Column, Icon, Row, Skeleton, Text } from '@/components';
import { useFormatters } from '@/hooks';
import type { Slot } from '@/services/api/generated/api';
import { sizes, spacing } from '@/theme';

const columnCount = 4;
const collapsedChipCount = 2 * columnCount;

interface SlotChipsProps {
  slots: Slot[];
  /** Gets a chip even if it is not one of `slots`. */
  selectedMinute: number | null;
  onSelect: (minute: number) => void;
}

/** Shows two rows of free times, preferring recommended ones and then whole hours, and all on request. */
export function SlotChips({ slots, selectedMinute, onSelect }: SlotChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);

  const freeMinutes = slots.map((slot) => slot.startMinute);
  const recommendedMinutes = freeMinutes.filter((_, index) => slots[index].isRecommended);
  const selectedMinutes = selectedMinute === null ? [] : [selectedMinute];
  const wholeHourMinutes = freeMinutes.filter((minute) => minute % 60 === 0);
  const rankedMinutes = [
    ...new Set([...selectedMinutes, ...recommendedMinutes, ...wholeHourMinutes, ...freeMinutes]),
  ];
  const visibleMinutes = rankedMinutes
    .slice(0, isExpanded ? undefined : collapsedChipCount)
    .sort((a, b) => a - b);

  function renderChip(minute: number): ReactNode {
    const time = formatTime(minute);
    const isRecommended = recommendedMinutes.includes(minute);
    return (
      <Chip
        key={minute}
        label={time}
        icon={isRecommended ? 'star' : undefined}
        accessibilityLabel={isRecommended ? t('appointment.time.recommended', { time }) : time}
        isSelected={minute === selectedMinute}
        onPress={() => onSelect(minute)}
      />
    );
  }

  return (
    <Column gap={spacing.small}>
      {slots.length === 0 && <Banner icon="calendar" message={t('appointment.time.noSlots')} />}
      {visibleMinutes.length > 0 && (
        <ChipGrid columnCount={columnCount}>{visibleMinutes.map(renderChip)}</ChipGrid>
      )}
      {slots.length > 0 && (
        <Row justify="flex-end">
          {recommendedMinutes.length > 0 && (
            <Row isFlexible gap={spacing.tiny}>
              <Icon name="star" size={12} color="textSecondary" />
              <Text preset="caption">{t('appointment.time.recommendedHint')}</Text>
            </Row>
          )}
          {rankedMinutes.length > collapsedChipCount && (
            <Button
              isSmall
              variant="link"
              label={t(isExpanded ? 'appointment.time.showFewer' : 'appointment.time.showAll')}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

export function SlotChipsSkeleton(): ReactNode {
  return (
    <ChipGrid columnCount={columnCount}>
      {Array.from({ length: collapsedChipCount }, (_, index) => (
        <Skeleton key={index} height={sizes.touchTarget} />
      ))}
    </ChipGrid>
  );
}
