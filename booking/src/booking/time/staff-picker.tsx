import { formatMoney } from '@kavua/common/format-money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/segmented-control';

import { getServiceQuote, getStaffName } from '../selection';
import { useBooking } from '../use-booking';
import styles from './staff-picker.module.css';

/** A choice of staff member for each selected service that more than one performs. */
export function StaffPicker(): ReactNode {
  const { t } = useTranslation();
  const { business, selection, draft, updateDraft } = useBooking();

  return selection.map(({ service, staffId }, index) => {
    if (service.staff.length === 1) return null;
    const { hasPriceRange } = getServiceQuote({ service });
    const staffOptions = service.staff.map((offering) => {
      const name = getStaffName(business, offering.staffId);
      return {
        value: offering.staffId,
        label: hasPriceRange ? `${name} · ${formatMoney(offering.priceAgorot)}` : name,
      };
    });
    return (
      <div key={index} className={styles.picker}>
        {selection.length > 1 && <strong>{service.name}</strong>}
        <SegmentedControl
          label={t('time.staffFor', { service: service.name })}
          options={[{ value: undefined, label: t('time.anyone') }, ...staffOptions]}
          value={staffId}
          onChange={(newStaffId) =>
            updateDraft({
              items: draft.items.with(index, { serviceId: service.id, staffId: newStaffId }),
              slot: undefined,
            })
          }
        />
      </div>
    );
  });
}
