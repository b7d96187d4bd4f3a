import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftDate, type LocalDate } from '@kavua/common/local-date';
import {
  Button,
  DateField,
  ListRow,
  Row,
  SegmentedControl,
  Sheet,
  Stepper,
  Text,
} from '@/components';
import type { Recurrence } from '@/services/api/generated/api';

export const defaultRecurrence = { intervalWeeks: 1, count: 6 } satisfies Recurrence;

const endKinds = ['count', 'until', 'never'] as const;

type EndKind = (typeof endKinds)[number];

interface RecurrenceSheetProps {
  startDate: LocalDate;
  recurrence: Recurrence;
  removeLabel: string;
  onChange: (recurrence: Recurrence) => void;
  /** Receives null from the button labelled `removeLabel`. */
  onApply: (recurrence: Recurrence | null) => void;
  onClose: () => void;
  /** The preview of the series. */
  children: ReactNode;
}

function getEndKind({ count, until }: Recurrence): EndKind {
  if (count) return 'count';
  return until ? 'until' : 'never';
}

export function RecurrenceSheet({
  startDate,
  recurrence,
  removeLabel,
  onChange,
  onApply,
  onClose,
  children,
}: RecurrenceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { intervalWeeks, count, until } = recurrence;

  function changeEndKind(endKind: EndKind): void {
    const defaultEnds = {
      count: { count: defaultRecurrence.count },
      until: { until: shiftDate(startDate, (defaultRecurrence.count - 1) * intervalWeeks * 7) },
      never: {},
    };
    if (endKind !== getEndKind(recurrence)) onChange({ intervalWeeks, ...defaultEnds[endKind] });
  }

  return (
    <Sheet
      isOpen
      title={t('appointment.recurrence.title')}
      onClose={onClose}
      footer={
        <Row>
          <Button
            isFlexible
            variant="secondary"
            label={removeLabel}
            onPress={() => onApply(null)}
          />
          <Button isFlexible label={t('common.done')} onPress={() => onApply(recurrence)} />
        </Row>
      }
    >
      <ListRow
        isLeadingOptional
        icon="repeat"
        title={t('appointment.recurrence.interval', { count: intervalWeeks })}
        action={
          <Stepper
            label={t('appointment.recurrence.intervalLabel')}
            min={1}
            max={26}
            value={intervalWeeks}
            onChange={(value) => onChange({ ...recurrence, intervalWeeks: value })}
          />
        }
      />
      <Text preset="label">{t('appointment.recurrence.ends')}</Text>
      <SegmentedControl
        options={endKinds.map((value) => ({
          value,
          label: t(`appointment.recurrence.endKinds.${value}`),
        }))}
        value={getEndKind(recurrence)}
        onChange={changeEndKind}
      />
      {count !== undefined && (
        <ListRow
          isLeadingOptional
          icon="hash"
          title={t('appointment.recurrence.countLabel')}
          action={
            <Stepper
              label={t('appointment.recurrence.countLabel')}
              min={2}
              max={260}
              value={count}
              onChange={(value) => onChange({ intervalWeeks, count: value })}
            />
          }
        />
      )}
      {until !== undefined && (
        <DateField
          label={t('appointment.recurrence.untilLabel')}
          minDate={shiftDate(startDate, intervalWeeks * 7)}
          value={until}
          onChange={(value) => onChange({ intervalWeeks, until: value })}
        />
      )}
      {children}
    </Sheet>
  );
}
