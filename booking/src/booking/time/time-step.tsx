import { formatTime } from '@kavua/common/format-time';
import { formatMoney } from '@kavua/common/format-money';
import { joinDetails } from '@kavua/common/join-details';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';

import { listPublicDates, listPublicSlots } from '@/api/booking-api';
import { SlotPicker } from '@/availability/slot-picker';
import { useAvailability } from '@/availability/use-availability';
import { AppointmentCard } from '@/components/appointment-card';
import { Button } from '@/components/button';
import { InlineAction } from '@/components/inline-action';
import { Notice } from '@/components/notice';
import { useFormatters } from '@/hooks/use-formatters';
import { ActionRow, Page } from '@/layout/page';
import { PageTitle } from '@/layout/page-title';
import { TopBar } from '@/layout/top-bar';

import { summarizeSlot } from '../selection';
import { SelectionCard } from '../selection-card';
import { useBooking } from '../use-booking';
import { StaffPicker } from './staff-picker';

export function TimeStep(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { business, selection, draft, updateDraft } = useBooking();
  const [, navigate] = useLocation();
  const { slug } = business.profile;
  const { items } = draft;
  const availability = useAvailability(
    {
      cacheKey: items,
      listDates: (range) => listPublicDates(slug, { ...range, items }),
      listSlots: (date) => listPublicSlots(slug, { date, items }),
    },
    draft.date,
  );
  const date = availability.date ?? business.profile.today;
  const slot = availability.slots?.find(({ startsAt }) => startsAt === draft.slot?.startsAt);
  const appointment = slot && summarizeSlot(business, selection, slot);
  const staffNames = [...new Set(appointment?.items.map((item) => item.staffName))].join(', ');

  function confirmSlot(): void {
    updateDraft({ goal: 'booking', slot });
    navigate(draft.verification ? '/review' : '/details');
  }

  function openWaitlist(): void {
    const waitlistRequest = items[0] && { ...items[0], dateFrom: date, dateTo: date };
    updateDraft({ goal: 'waitlist', waitlistRequest });
    navigate('/waitlist');
  }

  return (
    <Page
      header={<TopBar backPath="/" progress={0.35} />}
      aside={
        appointment ? (
          <AppointmentCard appointment={appointment} />
        ) : (
          <SelectionCard selection={selection} />
        )
      }
      actions={
        <ActionRow
          title={slot && joinDetails(formatDate(date), formatTime(slot.startMinute))}
          subtitle={
            slot
              ? joinDetails(
                  formatMoney(slot.priceAgorot),
                  t('common.withStaff', { name: staffNames }),
                )
              : t('time.chooseHint')
          }
        >
          <Button disabled={!slot} onClick={confirmSlot}>
            {t('common.continue')}
          </Button>
        </ActionRow>
      }
    >
      <PageTitle>{t('time.title')}</PageTitle>
      {draft.redirectReason === 'slotTaken' && (
        <Notice tone="danger" role="alert">
          {t('time.slotTaken')}
        </Notice>
      )}
      <StaffPicker />
      <SlotPicker
        availability={availability}
        selectedSlot={slot}
        onSelectDate={(newDate) => updateDraft({ date: newDate, slot: undefined })}
        onSelectSlot={(newSlot) => updateDraft({ date, slot: newSlot, redirectReason: undefined })}
      />
      <InlineAction prompt={t('time.nothingFits')} onClick={openWaitlist}>
        {t('waitlist.join')}
      </InlineAction>
    </Page>
  );
}
