import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, ListCard, QueryView, Screen, SectionHeader } from '@/components';
import { ListDetailView } from '@/components/screen/list-detail-view';
import { useFormatters, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useGetWaitlistQuery, type Waitlist } from '@/services/api/generated/api';

import { EntryDetails } from './entry-details';
import { EntryRow } from './entry-row';
import { groupEntries, isActive, type WaitlistGroup } from './waitlist-groups';

export function WaitlistScreen({ navigation }: ScreenProps<'Waitlist'>): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const query = useGetWaitlistQuery();
  const [selectedId, setSelectedId] = useState<string>();
  const selected = query.currentData?.entries.find((entry) => entry.id === selectedId);
  const addAction = {
    label: t('waitlist.add'),
    requiresConnection: true,
    onPress: () => navigation.navigate('NewWaitlistEntry'),
  };

  function clearSelection(): void {
    setSelectedId(undefined);
  }

  function renderGroup({ date, serviceId, serviceName, entries }: WaitlistGroup): ReactNode {
    const activeEntries = entries.filter(isActive);
    return (
      <Fragment key={date + serviceId}>
        <SectionHeader title={`${formatRelativeDate(date)} · ${serviceName}`} />
        <ListCard>
          {entries.map((entry) => (
            <EntryRow
              key={entry.id}
              entry={entry}
              position={activeEntries.indexOf(entry) + 1}
              isSelected={entry === selected}
              onPress={() => setSelectedId(entry.id)}
            />
          ))}
        </ListCard>
      </Fragment>
    );
  }

  function renderWaitlist({ entries }: Waitlist): ReactNode {
    if (entries.length > 0) return groupEntries(entries, today).map(renderGroup);
    return (
      <EmptyState
        icon="clock"
        title={t('waitlist.empty')}
        message={t('waitlist.emptyHint')}
        action={addAction}
      />
    );
  }

  return (
    <ListDetailView
      list={
        <Screen
          title={t('waitlist.title')}
          actions={<IconButton icon="plus" tone="primary" {...addAction} />}
        >
          <QueryView query={query}>{renderWaitlist}</QueryView>
        </Screen>
      }
      detail={
        selected && {
          title: selected.clientName,
          content: <EntryDetails key={selected.id} entry={selected} onClose={clearSelection} />,
        }
      }
      placeholder={{ icon: 'clock', title: t('waitlist.noSelection') }}
      onCloseDetail={clearSelection}
    />
  );
}
