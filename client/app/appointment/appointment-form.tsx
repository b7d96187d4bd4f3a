import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '@kavua/common/local-date';
import { Button, ListCard, Row, Screen } from '@/components';
import type { Appointment } from '@/services/api/generated/api';

import { BookingSummary } from './booking-summary';
import { ClientItemsCard } from './client-items-card';
import { DepositChoiceRow } from './deposit-choice-row';
import { NoteRow } from './note-row';
import { RecurrenceRow } from './recurrence-row';
import { TimeSection } from './time-section';
import type { AppointmentFormState } from './use-appointment-form';

interface AppointmentFormProps {
  form: AppointmentFormState;
  /** Set when editing. */
  appointment?: Appointment;
  preferredStaffId?: string;
  rebookBaseDate?: LocalDate;
  showsServiceChips?: boolean;
  /** Pinned under the title. */
  banner?: ReactNode;
}

export function AppointmentForm({
  form,
  appointment,
  preferredStaffId,
  rebookBaseDate,
  showsServiceChips,
  banner,
}: AppointmentFormProps): ReactNode {
  const { t } = useTranslation();
  const { values, onChange, errors, depositAgorot } = form;
  const sectionProps = { values, onChange, appointment };

  const footer = (
    <Row>
      <BookingSummary
        values={values}
        hasTimeError={form.hasConflict || Boolean(errors.startMinute)}
      />
      <Button
        requiresConnection
        label={t(appointment ? 'common.save' : 'appointment.form.book')}
        isDisabled={form.isSaved || appointment?.isEditable === false}
        isLoading={form.isSubmitting}
        onPress={form.submit}
        style={styles.submitButton}
      />
    </Row>
  );

  return (
    <Screen
      header="close"
      title={t(appointment ? 'appointment.form.editTitle' : 'appointment.form.newTitle')}
      toolbar={banner}
      footer={footer}
    >
      <ClientItemsCard
        {...sectionProps}
        preferredStaffId={preferredStaffId}
        showsServiceChips={showsServiceChips}
        clientError={errors.client?.message}
        itemsError={errors.items?.message}
      />
      <TimeSection
        {...sectionProps}
        rebookBaseDate={rebookBaseDate}
        hasConflict={form.hasConflict}
        isSaving={form.isSubmitting || form.isSaved}
        error={errors.startMinute?.message}
      />
      <ListCard>
        <RecurrenceRow {...sectionProps} />
        <NoteRow {...sectionProps} />
        {!appointment && depositAgorot > 0 && (
          <DepositChoiceRow {...sectionProps} depositAgorot={depositAgorot} />
        )}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({ submitButton: { minWidth: 104 } });
