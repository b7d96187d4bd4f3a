import { getMonogram } from '@kavua/common/format-contact';
import { formatMoney } from '@kavua/common/format-money';
import { useId, type ReactElement, type ReactNode } from 'react';
import { Users } from 'react-feather';
import { useTranslation } from 'react-i18next';

import type { PublicServiceStaff } from '@/api/generated/schema';
import { Choice } from '@/components/choice';
import { RadioRow } from '@/components/radio-row';

import { getServiceQuote, getStaffName, type SelectedService } from '../selection';
import { useBooking } from '../use-booking';
import styles from './staff-picker.module.css';

/** A choice of staff member for each selected service that more than one performs. */
export function StaffPicker(): ReactNode {
  const { selection, draft, updateDraft } = useBooking();

  return selection.map((selected, index) => {
    const { service } = selected;
    if (service.staff.length === 1) return null;
    return (
      <div key={index} className={styles.picker}>
        {selection.length > 1 && <strong>{service.name}</strong>}
        <StaffOptions
          {...selected}
          onChange={(staffId) =>
            updateDraft({
              items: draft.items.with(index, { serviceId: service.id, staffId }),
              slot: undefined,
            })
          }
        />
      </div>
    );
  });
}

interface StaffOptionsProps extends SelectedService {
  onChange: (staffId?: string) => void;
}

function StaffOptions({ service, staffId, onChange }: StaffOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { business } = useBooking();
  const groupName = useId();
  const { hasPriceRange } = getServiceQuote({ service });

  function renderOption(offering?: PublicServiceStaff): ReactElement {
    const name = offering ? getStaffName(business, offering.staffId) : t('time.anyone');
    return (
      <Choice
        key={offering?.staffId}
        className={styles.option}
        name={groupName}
        checked={offering?.staffId === staffId}
        onChange={() => onChange(offering?.staffId)}
      >
        <span className={styles.avatar} aria-hidden>
          {offering ? getMonogram(name) : <Users size={16} />}
        </span>
        <span className={styles.text}>
          <span className={styles.name}>{name}</span>
          {offering && hasPriceRange && (
            <span className={styles.price}>{formatMoney(offering.priceAgorot)}</span>
          )}
        </span>
      </Choice>
    );
  }

  return (
    <RadioRow label={t('time.staffFor', { service: service.name })}>
      {renderOption()}
      {service.staff.map(renderOption)}
    </RadioRow>
  );
}
