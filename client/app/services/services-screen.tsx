import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, ListCard, QueryView, Screen, SectionHeader } from '@/components';
import type { ScreenProps } from '@/navigation/param-lists';
import { useListServicesQuery, type Service } from '@/services/api/generated/api';

import { ArchivedServices } from './archived-services';
import { DepositDetailsBanner } from './deposit-details-banner';
import { groupByCategory } from './service-catalog';
import { ServiceRow } from './service-row';

export function ServicesScreen({ navigation }: ScreenProps<'Services'>): ReactNode {
  const { t } = useTranslation();
  const query = useListServicesQuery();
  const addAction = {
    label: t('services.add'),
    requiresConnection: true,
    onPress: () => navigation.navigate('EditService'),
  };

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
                  hasChevron
                  onPress={() => navigation.navigate('EditService', { serviceId: service.id })}
                />
              ))}
            </ListCard>
          </Fragment>
        ))}
        <ArchivedServices services={allServices.filter((service) => service.isArchived)} />
      </>
    );
  }

  return (
    <Screen
      title={t('services.title')}
      actions={<IconButton icon="plus" tone="primary" {...addAction} />}
    >
      <QueryView query={query}>{renderCatalog}</QueryView>
    </Screen>
  );
}
