import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, QueryView, Screen, SegmentedControl } from '@/components';
import { LoadMoreButton } from '@/components/load-more-button';
import { ListDetailView } from '@/components/screen/list-detail-view';
import { useHasPermission } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';

import { useListMessagePagesInfiniteQuery } from './message-api';
import { MessageDetails } from './message-details';
import { MessageList } from './message-list';

export function MessagesScreen({ navigation, route }: ScreenProps<'Messages'>): ReactNode {
  const { t } = useTranslation();
  const canEditSettings = useHasPermission('settings');
  const [status, setStatus] = useState(route.params?.status);
  const [selectedId, setSelectedId] = useState<string>();
  const query = useListMessagePagesInfiniteQuery({ status });
  const pages = query.currentData?.pages;
  const messages = useMemo(() => pages?.flatMap((page) => page.messages) ?? [], [pages]);
  const selected = messages.find((message) => message.id === selectedId);

  function clearSelection(): void {
    setSelectedId(undefined);
  }

  function renderMessages(): ReactNode {
    if (messages.length > 0)
      return <MessageList messages={messages} selectedId={selectedId} onSelect={setSelectedId} />;
    return status ? (
      <EmptyState
        icon="check-circle"
        title={t('messages.noFailures')}
        message={t('messages.noFailuresHint')}
      />
    ) : (
      <EmptyState
        icon="message-circle"
        title={t('messages.empty')}
        message={t('messages.emptyHint')}
        action={{
          label: t('messages.bookAppointment'),
          onPress: () => navigation.navigate('NewAppointment'),
        }}
      />
    );
  }

  const list = (
    <Screen
      title={t('messages.title')}
      actions={
        canEditSettings && (
          <IconButton
            icon="settings"
            label={t('messages.settings.title')}
            onPress={() => navigation.navigate('MessageSettings')}
          />
        )
      }
      toolbar={
        <SegmentedControl
          options={[
            { value: undefined, label: t('messages.all') },
            { value: 'failed' as const, label: t('messages.needsAttention') },
          ]}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <QueryView query={query}>{renderMessages}</QueryView>
      <LoadMoreButton query={query} />
    </Screen>
  );

  return (
    <ListDetailView
      list={list}
      detail={
        selected && {
          title: t(`messages.types.${selected.type}`),
          content: <MessageDetails key={selected.id} message={selected} onClose={clearSelection} />,
        }
      }
      placeholder={{ icon: 'message-circle', title: t('messages.noSelection') }}
      onCloseDetail={clearSelection}
    />
  );
}
