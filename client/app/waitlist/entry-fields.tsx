import { useState, type ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@kavua/common/local-date';
import { ClientPickerSheet } from '@/app/clients/client-picker-sheet';
import { isPerformedBy } from '@/app/services/service-catalog';
import { ServicePickerSheet } from '@/app/services/service-picker-sheet';
import { DateField, FormDateField, FormSelectField, PickerField, Row } from '@/components';
import { useDisclosure, useServices, useStaff, useToday } from '@/hooks';
import type { Client, Service } from '@/services/api/generated/api';

import { anyStaffId, type EntryValues } from './entry-form';

const editOptions = { shouldDirty: true, shouldValidate: true };

export function EntryFields({
  form: { control, setValue },
}: {
  form: UseFormReturn<EntryValues>;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const clientSheet = useDisclosure();
  const serviceSheet = useDisclosure();
  const [clientName, setClientName] = useState<string>();
  const { errors } = useFormState({ control });
  const [serviceId, staffId, dateFrom, dateTo] = useWatch({
    control,
    name: ['serviceId', 'staffId', 'dateFrom', 'dateTo'],
  });
  const service = useServices().servicesById.get(serviceId);
  const staffOptions = useStaff()
    .bookableStaff.filter((member) => !service || isPerformedBy(service, member.id))
    .map((member) => ({ value: member.id, label: member.name }));

  function selectClient(client: Client): void {
    setClientName(client.name);
    setValue('clientId', client.id, editOptions);
  }

  function selectService(selected: Service): void {
    setValue('serviceId', selected.id, editOptions);
    if (!isPerformedBy(selected, staffId)) setValue('staffId', anyStaffId, editOptions);
  }

  function selectFirstDate(date: LocalDate): void {
    setValue('dateFrom', date, editOptions);
    if (dateTo < date || dateTo === dateFrom) setValue('dateTo', date, editOptions);
  }

  return (
    <>
      <PickerField
        label={t('waitlist.form.client')}
        valueText={clientName}
        error={errors.clientId?.message}
        onPress={clientSheet.open}
      />
      <PickerField
        label={t('waitlist.form.service')}
        valueText={service?.name}
        error={errors.serviceId?.message}
        onPress={serviceSheet.open}
      />
      <FormSelectField
        control={control}
        name="staffId"
        label={t('waitlist.form.staff')}
        options={[{ value: anyStaffId, label: t('waitlist.anyStaff') }, ...staffOptions]}
      />
      <Row canWrap align="flex-start">
        <DateField
          isFlexible
          label={t('waitlist.form.dateFrom')}
          value={dateFrom}
          minDate={today}
          onChange={selectFirstDate}
        />
        <FormDateField
          isFlexible
          control={control}
          name="dateTo"
          label={t('waitlist.form.dateTo')}
          minDate={dateFrom}
        />
      </Row>
      <ClientPickerSheet
        isOpen={clientSheet.isOpen}
        onSelect={selectClient}
        onClose={clientSheet.close}
      />
      <ServicePickerSheet
        isOpen={serviceSheet.isOpen}
        onSelect={selectService}
        onClose={serviceSheet.close}
      />
    </>
  );
}
