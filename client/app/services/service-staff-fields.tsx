import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@kavua/common/join-details';
import {
  Avatar,
  Checkbox,
  FieldError,
  FormSwitchRow,
  ListCard,
  ListRow,
  SectionHeader,
} from '@/components';
import { useFormatters, useStaff } from '@/hooks';
import type { ServiceStaff, StaffMember } from '@/services/api/generated/api';

import type { ServiceFormValues } from './service-form';
import { StaffTermsSheet } from './staff-terms-sheet';

/** Who performs the service, each with an optional price and duration of their own. */
export function ServiceStaffFields(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormatters();
  const { bookableStaff } = useStaff();
  const { control } = useFormContext<ServiceFormValues>();
  const isForAllStaff = useWatch({ control, name: 'isForAllStaff' });
  const {
    field: { value: entries, onChange },
    fieldState,
  } = useController({ control, name: 'staff' });
  const [editedMember, setEditedMember] = useState<StaffMember | null>(null);
  const entriesByStaffId = new Map(entries.map((entry) => [entry.staffId, entry]));

  function setEntry(staffId: string, entry: ServiceStaff | null): void {
    const otherEntries = entries.filter((candidate) => candidate.staffId !== staffId);
    onChange(entry ? [...otherEntries, entry] : otherEntries);
  }

  function describeTerms(entry?: ServiceStaff): string {
    if (!entry && !isForAllStaff) return t('services.form.notPerformed');
    const ownTerms = [
      entry?.durationMinutes !== undefined && formatDuration(entry.durationMinutes),
      entry?.priceAgorot !== undefined && formatMoney(entry.priceAgorot),
    ];
    return joinDetails(...ownTerms) || t('services.form.standardTerms');
  }

  return (
    <>
      <SectionHeader title={t('services.form.staff')} />
      <ListCard>
        <FormSwitchRow
          control={control}
          name="isForAllStaff"
          icon="users"
          title={t('services.form.allStaff')}
          subtitle={t('services.form.allStaffHint')}
        />
        {bookableStaff.map((member) => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.name} tone={member.color} />}
            title={member.name}
            subtitle={describeTerms(entriesByStaffId.get(member.id))}
            onPress={() => setEditedMember(member)}
            action={
              !isForAllStaff && (
                <Checkbox
                  label={member.name}
                  value={entriesByStaffId.has(member.id)}
                  onChange={(isChecked) =>
                    setEntry(member.id, isChecked ? { staffId: member.id } : null)
                  }
                />
              )
            }
          />
        ))}
      </ListCard>
      {!isForAllStaff && <FieldError message={fieldState.error?.message} />}
      {editedMember && (
        <StaffTermsSheet
          member={editedMember}
          entry={entriesByStaffId.get(editedMember.id)}
          onApply={(entry) => setEntry(entry.staffId, entry)}
          onClose={() => setEditedMember(null)}
        />
      )}
    </>
  );
}
