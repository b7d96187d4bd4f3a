import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, IconCircle, ListRow, Text } from '@/components';
import { Circle } from '@/components/icon';
import { useFormatters, useToday } from '@/hooks';
import type { WaitlistEntry } from '@/services/api/generated/api';
import { sizes, useTheme } from '@/theme';

import { styles } from './entry-row-styles';
import { CountdownBar, OfferBadge } from './offer-status';
import { useEntryTexts } from './use-entry-texts';
import { getCurrentOffer } from './waitlist-groups';

interface EntryRowProps {
  entry: WaitlistEntry;
  /** Among its group's active entries, from 1. */
  position: number;
  isSelected: boolean;
  onPress: () => void;
}

function EntryMarker({ entry, position }: Pick<EntryRowProps, 'entry' | 'position'>): ReactNode {
  const { getTone } = useTheme();
  const offer = getCurrentOffer(entry, useToday());
  if (entry.status === 'booked') return <IconCircle name="check" tone="success" />;
  if ((offer ?? entry).status === 'expired') return <IconCircle name="clock" />;
  const tone = entry.status === 'offered' ? 'warning' : 'neutral';
  return (
    <Circle size={sizes.iconCircle} backgroundColor={getTone(tone).background}>
      <Text preset="subheading" tone={tone} maxFontSizeMultiplier={1.4}>
        {position}
      </Text>
    </Circle>
  );
}

export function EntryRow({ entry, position, isSelected, onPress }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, toLocalDateTime } = useFormatters();
  const { staffText, datesText } = useEntryTexts(entry);
  const offer = getCurrentOffer(entry, useToday());
  const offerSummary = useMemo(
    () =>
      offer &&
      t(`waitlist.offerSummaries.${offer.status}`, {
        time: formatTime(offer.startMinute),
        staff: offer.staffName,
        deadline: formatTime(toLocalDateTime(offer.expiresAt).minute),
      }),
    [formatTime, offer, t, toLocalDateTime],
  );
  const badge = offer ? (
    <OfferBadge offer={offer} />
  ) : (
    <Badge
      tone={entry.status === 'booked' ? 'success' : 'neutral'}
      label={t(`waitlist.entryStatuses.${entry.status}`)}
    />
  );

  return (
    <View>
      <ListRow
        title={entry.clientName}
        subtitle={offerSummary ?? `${staffText} · ${datesText}`}
        leading={<EntryMarker entry={entry} position={position} />}
        trailing={badge}
        isSelected={isSelected}
        onPress={onPress}
      />
      {offer?.status === 'pending' && (
        <View style={styles.countdown}>
          <CountdownBar offer={offer} />
        </View>
      )}
    </View>
  );
}
