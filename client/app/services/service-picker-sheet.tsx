import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, QueryView, RowList, SearchField, Sheet, Text } from '@/components';
import { useServices } from '@/hooks';
import { useListServicesQuery, type Service } from '@/services/api/generated/api';

import { groupByCategory, isPerformedBy, searchServices } from './service-catalog';
import { ServiceRow } from './service-row';

const minSearchableCount = 8;

interface ServicePickerSheetProps {
  isOpen: boolean;
  /** Lists only what this staff member performs, at their price and duration. */
  staffId?: string;
  /** Called after `onClose`. */
  onSelect: (service: Service) => void;
  onClose: () => void;
}

export function ServicePickerSheet({
  isOpen,
  staffId,
  onSelect,
  onClose,
}: ServicePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const query = useListServicesQuery();
  const { activeServices } = useServices();
  const [searchText, setSearchText] = useState('');
  const offeredServices = activeServices.filter(
    (service) => !staffId || isPerformedBy(service, staffId),
  );
  // Grouping before the search keeps each category's tone while the user types.
  const groups = groupByCategory(offeredServices)
    .map((group) => ({ ...group, services: searchServices(group.services, searchText) }))
    .filter((group) => group.services.length > 0);
  const isSearchable = offeredServices.length >= minSearchableCount;

  function closeSheet(): void {
    setSearchText('');
    onClose();
  }

  function selectService(service: Service): void {
    closeSheet();
    onSelect(service);
  }

  function renderGroups(): ReactNode {
    if (offeredServices.length === 0) {
      return (
        <EmptyState
          isCompact
          icon="scissors"
          title={t('services.picker.empty')}
          message={t('services.picker.emptyHint')}
        />
      );
    }
    if (groups.length === 0)
      return <EmptyState isCompact icon="search" tone="neutral" title={t('services.noResults')} />;

    return groups.map(({ category, tone, services }) => (
      <Column key={category} gap={0}>
        {groups.length > 1 && (
          <Text role="heading" preset="label" color="textSecondary">
            {category || t('services.uncategorized')}
          </Text>
        )}
        <RowList>
          {services.map((service) => (
            <ServiceRow
              key={service.id}
              icon="scissors"
              tone={tone}
              service={service}
              staffId={staffId}
              onPress={() => selectService(service)}
            />
          ))}
        </RowList>
      </Column>
    ));
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('services.picker.title')}
      isFullHeight={isSearchable}
      toolbar={
        isSearchable && (
          <SearchField
            label={t('services.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
      onClose={closeSheet}
    >
      <QueryView query={query} isCompact>
        {renderGroups}
      </QueryView>
    </Sheet>
  );
}
