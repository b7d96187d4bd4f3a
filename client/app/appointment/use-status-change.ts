import { useTranslation } from 'react-i18next';

import { useSubmit, useToast } from '@/hooks';
import {
  api,
  useUpdateAppointmentStatusMutation,
  type Appointment,
  type AppointmentStatus,
} from '@/services/api/generated/api';
import { useAppDispatch } from '@/store/hooks';

interface StatusChange {
  /** The status being saved, else the appointment's. */
  displayedStatus: AppointmentStatus;
  /** Saves the status and shows a toast that can undo it. */
  changeStatus: (status: AppointmentStatus) => Promise<void>;
}

export function useStatusChange({ id, status: currentStatus }: Appointment): StatusChange {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const [updateStatus, { isLoading, originalArgs }] = useUpdateAppointmentStatusMutation();

  async function saveStatus(status: AppointmentStatus): Promise<Appointment> {
    const updated = await updateStatus({ id, statusUpdateInput: { status } }).unwrap();
    // Without this, the old status would show again until the refetch completes.
    dispatch(api.util.updateQueryData('getAppointment', { id }, () => updated));
    return updated;
  }

  const undo = useSubmit(saveStatus);
  const change = useSubmit(saveStatus, {
    onSuccess: ({ status }) =>
      showSuccess(
        t('appointment.sheet.statusChanged', { status: t(`appointment.statuses.${status}`) }),
        { onUndo: () => undo.submit(currentStatus) },
      ),
  });

  return {
    displayedStatus:
      isLoading && originalArgs ? originalArgs.statusUpdateInput.status : currentStatus,
    changeStatus: change.submit,
  };
}
