import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SettingsFormScreen } from '@/app/business/settings-form-screen';
import { EmptyState, ListCard, Screen, SwitchRow, Text } from '@/components';
import { useFormatters, useServices, useStaff } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import {
  useListServicesQuery,
  useUpdateStaffServicesMutation,
  type Service,
  type StaffServicesInput,
} from '@/services/api/generated/api';

import { QueryScreen } from './query-screen';
import { setIncluded } from './set-included';
import { isPerformedBy } from './staff-services';

function ServicesForm({ staffId, services }: { staffId: string; services: Service[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormatters();
  const name = useStaff().staffById.get(staffId)?.name ?? '';
  // The form holds only the changes, so that saving keeps what was edited elsewhere meanwhile.
  const form = useForm<{ changes: StaffServicesInput }>({
    defaultValues: { changes: { addedServiceIds: [], removedServiceIds: [] } },
  });
  const { field } = useController({ control: form.control, name: 'changes' });
  const { addedServiceIds, removedServiceIds } = field.value;
  const [updateServices] = useUpdateStaffServicesMutation();

  function renderService(service: Service): ReactNode {
    const wasPerformed = isPerformedBy(service, staffId);
    const ownTerms = service.staff.find((terms) => terms.staffId === staffId);
    const { durationMinutes, priceAgorot } = { ...service, ...ownTerms };
    return (
      <SwitchRow
        key={service.id}
        title={service.name}
        subtitle={`${formatDuration(durationMinutes)} · ${formatMoney(priceAgorot)}`}
        value={
          wasPerformed
            ? !removedServiceIds.includes(service.id)
            : addedServiceIds.includes(service.id)
        }
        onChange={(isPerformed) =>
          field.onChange({
            addedServiceIds: setIncluded(addedServiceIds, service.id, isPerformed && !wasPerformed),
            removedServiceIds: setIncluded(
              removedServiceIds,
              service.id,
              !isPerformed && wasPerformed,
            ),
          })
        }
      />
    );
  }

  return (
    <SettingsFormScreen
      title={t('staff.services.title')}
      form={form}
      onSave={({ changes }) =>
        updateServices({ id: staffId, staffServicesInput: changes }).unwrap()
      }
    >
      <Text color="textSecondary">{t('staff.services.hint', { name })}</Text>
      <ListCard>{services.map(renderService)}</ListCard>
    </SettingsFormScreen>
  );
}

export function StaffServicesScreen({
  navigation,
  route,
}: ScreenProps<'StaffServices'>): ReactNode {
  const { t } = useTranslation();
  const title = t('staff.services.title');
  const query = useListServicesQuery();
  const { activeServices } = useServices();

  function renderContent(): ReactNode {
    if (activeServices.length > 0)
      return <ServicesForm staffId={route.params.staffId} services={activeServices} />;
    return (
      <Screen title={title} isCard>
        <EmptyState
          icon="scissors"
          title={t('staff.services.empty')}
          action={{
            label: t('staff.services.add'),
            onPress: () => navigation.navigate('Services'),
          }}
        />
      </Screen>
    );
  }

  return (
    <QueryScreen title={title} query={query}>
      {renderContent}
    </QueryScreen>
  );
}
