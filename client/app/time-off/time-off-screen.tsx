import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AddRow,
  Card,
  EmptyState,
  ListCard,
  ListSkeleton,
  QueryView,
  Screen,
  SectionHeader,
  type IconName,
  type QueryState,
} from '@/components';
import { useCanOpenRoute } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useListDateHoursQuery, useListTimeOffQuery } from '@/services/api/generated/api';

import { DateHoursRow, TimeOffRow } from './schedule-rows';

interface ScheduleListProps<Entry> {
  query: QueryState<Entry[]>;
  renderRow: (entry: Entry) => ReactNode;
  emptyState: { icon: IconName; title: string; message: string };
  addAction?: { label: string; onPress: () => void };
}

function ScheduleList<Entry>(props: ScheduleListProps<Entry>): ReactNode {
  const { query, renderRow, emptyState, addAction } = props;

  return (
    <QueryView query={query} isCompact skeleton={<ListSkeleton rowCount={2} />}>
      {(entries) =>
        entries.length === 0 ? (
          <Card>
            <EmptyState isCompact {...emptyState} action={addAction} />
          </Card>
        ) : (
          <ListCard>
            {entries.map(renderRow)}
            {addAction && <AddRow {...addAction} />}
          </ListCard>
        )
      }
    </QueryView>
  );
}

export function TimeOffScreen({ navigation }: ScreenProps<'TimeOff'>): ReactNode {
  const { t } = useTranslation();
  const canOpenRoute = useCanOpenRoute();
  const timeOffQuery = useListTimeOffQuery();
  const dateHoursQuery = useListDateHoursQuery();
  const addDateHoursAction = {
    label: t('timeOff.dateHours.add'),
    onPress: () => navigation.navigate('NewDateHours'),
  };

  return (
    <Screen title={t('more.items.TimeOff.title')}>
      <SectionHeader title={t('timeOff.upcoming')} />
      <ScheduleList
        query={timeOffQuery}
        renderRow={(timeOff) => <TimeOffRow key={timeOff.id} timeOff={timeOff} />}
        emptyState={{ icon: 'sun', title: t('timeOff.empty'), message: t('timeOff.emptyHint') }}
        addAction={{ label: t('timeOff.add'), onPress: () => navigation.navigate('NewTimeOff') }}
      />
      <SectionHeader title={t('timeOff.dateHours.title')} />
      <ScheduleList
        query={dateHoursQuery}
        renderRow={(dateHours) => <DateHoursRow key={dateHours.id} dateHours={dateHours} />}
        emptyState={{
          icon: 'clock',
          title: t('timeOff.dateHours.empty'),
          message: t('timeOff.dateHours.emptyHint'),
        }}
        addAction={canOpenRoute('NewDateHours') ? addDateHoursAction : undefined}
      />
    </Screen>
  );
}
