import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  IconButton,
  ListCard,
  QueryView,
  Screen,
  SectionHeader,
  SplitView,
} from '@/components';
import { useEditorSelection } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useListServicesQuery, type Service } from '@/services/api/generated/api';
import { useIsTablet } from '@/theme';

import { ArchivedServices } from './archived-services';
import { DepositDetailsBanner } from './deposit-details-banner';
import { groupByCategory } from './service-catalog';
import { ServicePane } from './service-pane';
import { ServiceRow } from './service-row';

export function ServicesScreen({ navigation }: ScreenProps<'Services'>): ReactNode {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const query = useListServicesQuery();
  const { editor, openEditor } = useEditorSelection<Service>(({ id }) => id);
  const addAction = {
    label: t('services.add'),
    requiresConnection: true,
    onPress: () => openService(),
  };

  function openService(service?: Service): void {
    if (isTablet) void openEditor(service);
    else navigation.navigate('EditService', { service });
  }

  function renderCatalog(allServices: Service[]): ReactNode {
    const activeServices = allServices.filter((service) => !service.isArchived);
    const groups = groupByCategory(activeServices);
    return (
      <>
        {activeServices.some((service) => service.depositAgorot > 0) && <DepositDetailsBanner />}
        {groups.length === 0 && (
          <EmptyState
            icon="scissors"
            title={t('services.empty')}
            message={t('services.emptyHint')}
            action={addAction}
          />
        )}
        {groups.map(({ category, tone, services }) => (
          <Fragment key={category}>
            {groups.length > 1 && <SectionHeader title={category || t('services.uncategorized')} />}
            <ListCard>
              {services.map((service) => (
                <ServiceRow
                  key={service.id}
                  icon="scissors"
                  tone={tone}
                  service={service}
                  hasChevron={!isTablet}
                  isSelected={service.id === editor?.item?.id}
                  onPress={() => openService(service)}
                />
              ))}
            </ListCard>
          </Fragment>
        ))}
        <ArchivedServices services={allServices.filter((service) => service.isArchived)} />
      </>
    );
  }

  const list = (
    <Screen
      title={t('services.title')}
      actions={<IconButton icon="plus" tone="primary" {...addAction} />}
    >
      <QueryView query={query}>{renderCatalog}</QueryView>
    </Screen>
  );
  const detail = editor ? (
    <ServicePane key={editor.key} editor={editor} />
  ) : (
    <EmptyState isCompact icon="scissors" tone="neutral" title={t('services.noSelection')} />
  );

  return <SplitView list={list} detail={detail} />;
}
