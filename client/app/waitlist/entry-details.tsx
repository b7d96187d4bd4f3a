import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@kavua/common/join-details';
import { Banner, Button, ListRow, RowList, SectionHeader } from '@/components';
import { useFormatters, useOpenRoute, useSubmit, useToday } from '@/hooks';
import {
  useRemoveWaitlistEntryMutation,
  type WaitlistEntry,
  type WaitlistOffer,
} from '@/services/api/generated/api';

import { OfferBadge } from './offer-status';
import { useEntryTexts } from './use-entry-texts';
import { getListedRange, isActive } from './waitlist-groups';

interface EntryDetailsProps {
  entry: WaitlistEntry;
  onClose: () => void;
}

export function EntryDetails({ entry, onClose }: EntryDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatInstant, formatTime } = useFormatters();
  const { staffText, datesText } = useEntryTexts(entry);
  const [firstDate] = getListedRange(entry, useToday());
  const openRoute = useOpenRoute();
  const [removeEntry] = useRemoveWaitlistEntryMutation();
  const removal = useSubmit(() => removeEntry({ id: entry.id }).unwrap(), {
    confirmation: {
      title: t('waitlist.removeTitle', { name: entry.clientName }),
      message: t(entry.status === 'offered' ? 'waitlist.removeOfferedHint' : 'waitlist.removeHint'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    successMessage: t('waitlist.removed'),
    onSuccess: onClose,
  });
  const { clientId, staffId } = entry;

  const closeAndOpenRoute: typeof openRoute = (name, params) => {
    onClose();
    openRoute(name, params);
  };

  function renderOffer(offer: WaitlistOffer): ReactNode {
    const { appointmentId } = offer;
    return (
      <ListRow
        key={offer.id}
        isLeadingOptional
        icon="zap"
        tone="warning"
        title={joinDetails(
          formatDate(offer.date, 'weekdayMonthDay'),
          formatTime(offer.startMinute),
        )}
        subtitle={t('waitlist.offerSent', {
          staff: offer.staffName,
          time: formatInstant(offer.createdAt),
        })}
        trailing={<OfferBadge offer={offer} />}
        hasChevron={Boolean(appointmentId)}
        onPress={
          appointmentId ? () => closeAndOpenRoute('AppointmentSheet', { appointmentId }) : undefined
        }
      />
    );
  }

  return (
    <>
      <RowList>
        <ListRow
          icon="scissors"
          tone="violet"
          title={entry.serviceName}
          subtitle={joinDetails(staffText, datesText)}
        />
        <ListRow
          icon="user"
          tone="blue"
          title={t('waitlist.clientFile')}
          onPress={() => closeAndOpenRoute('ClientFile', { clientId })}
        />
      </RowList>
      {entry.offers.length > 0 && (
        <>
          <SectionHeader title={t('waitlist.offers')} />
          <RowList>{entry.offers.map(renderOffer)}</RowList>
        </>
      )}
      {entry.status === 'waiting' && (
        <Banner
          message={t(entry.offers.length > 0 ? 'waitlist.stillWaitingHint' : 'waitlist.howItWorks')}
        />
      )}
      {isActive(entry) && (
        <Button
          variant="tinted"
          label={t('waitlist.book')}
          requiresConnection
          onPress={() =>
            closeAndOpenRoute('NewAppointment', {
              serviceId: entry.serviceId,
              clientId,
              staffId,
              date: firstDate,
            })
          }
        />
      )}
      <Button
        variant="dangerLink"
        icon="trash-2"
        label={t('waitlist.remove')}
        requiresConnection
        isLoading={removal.isSubmitting}
        onPress={removal.submit}
      />
    </>
  );
}
