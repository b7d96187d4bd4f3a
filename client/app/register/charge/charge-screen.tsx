import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, type QueryState } from '@/components';
import type { ScreenProps } from '@/navigation/param-lists';
import { useGetAppointmentQuery, useGetClientFileQuery } from '@/services/api/generated/api';

import { ChargeForm } from './charge-form';
import { ChargeSuccess, type ChargeResult } from './charge-success';

/** Charges an appointment, a client or a walk-in, then shows the result. */
export function ChargeScreen({ route }: ScreenProps<'Charge'>): ReactNode {
  const { t } = useTranslation();
  const { appointmentId, clientId, sellPunchCard } = route.params ?? {};
  const [result, setResult] = useState<ChargeResult>();
  const appointmentQuery = useGetAppointmentQuery(
    appointmentId ? { id: appointmentId } : skipToken,
  );
  const clientQuery = useGetClientFileQuery(
    clientId && !appointmentId ? { id: clientId } : skipToken,
  );
  if (result) return <ChargeSuccess {...result} />;

  const appointment = appointmentQuery.data;
  const buyer = appointment
    ? { id: appointment.clientId, name: appointment.clientName, phone: appointment.clientPhone }
    : clientQuery.data?.client;
  if (!buyer && (appointmentId || clientId)) {
    const query: QueryState<unknown> = appointmentId ? appointmentQuery : clientQuery;
    return (
      <Screen header="close" title={t('register.charge.button')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }

  return (
    <ChargeForm
      appointment={appointment}
      fixedBuyer={buyer}
      initialKind={sellPunchCard ? 'punch_card' : 'service'}
      onSuccess={setResult}
    />
  );
}
