import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFirstName } from '@kavua/common/format-contact';
import type { LocalDate } from '@kavua/common/local-date';
import { Avatar, Text, Touchable } from '@/components';
import { useFormatters, useToday } from '@/hooks';
import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';

import type { GridColumn, GridDay } from '../layout/grid-layout';
import { GridText } from './grid-text';

const maxAvatarSize = 26;
const minAvatarSize = 18;
const minFullNameWidth = 150;
const minInlineDateWidth = 56;

/** The day grid's header: each column's staff member. */
export function DayGridHeader({ columns }: { columns: GridColumn[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return columns.map(
    ({ staffMember, width, isBookable }) =>
      staffMember && (
        <View key={staffMember.id} style={[styles.staffCell, { width }]}>
          <Avatar
            name={staffMember.name}
            tone={isBookable ? staffMember.color : 'neutral'}
            size={28}
          />
          <View style={styles.staffTexts}>
            <Text role="heading" preset="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {width >= minFullNameWidth ? staffMember.name : getFirstName(staffMember.name)}
            </Text>
            {!isBookable && (
              <GridText density="compact" color="textSecondary">
                {t('calendar.inactiveStaff')}
              </GridText>
            )}
          </View>
        </View>
      ),
  );
}

interface WeekGridHeaderProps {
  days: GridDay[];
  onPressDay: (date: LocalDate) => void;
}

/** The week grid's header: each date, above its staff if there are several. */
export function WeekGridHeader({ days, onPressDay }: WeekGridHeaderProps): ReactNode {
  const styles = useStyles();
  const { getTone } = useTheme();
  const { formatDate } = useFormatters();
  const today = useToday();
  const hasSeveralStaff = days.some((day) => day.columns.length > 1);
  const isDateInline = days.every((day) => day.width >= minInlineDateWidth);

  function renderStaff({ staffMember, width }: GridColumn): ReactNode {
    if (!staffMember) return null;
    const size = Math.min(maxAvatarSize, Math.floor(width - 2));
    const backgroundColor = getTone(staffMember.color).accent;
    return (
      <View key={staffMember.id} style={styles.avatarCell}>
        {size >= minAvatarSize ? (
          <Avatar name={staffMember.name} tone={staffMember.color} size={size} />
        ) : (
          <View style={[styles.staffDot, { backgroundColor }]} />
        )}
      </View>
    );
  }

  return days.map(({ date, width, columns }) => {
    const color = date === today ? 'onPrimary' : 'text';
    return (
      <Touchable
        key={date}
        aria-label={formatDate(date, 'weekdayMonthDay')}
        onPress={() => onPressDay(date)}
        style={[styles.dayCell, { width }]}
      >
        <View style={[styles.date, isDateInline && styles.inline, date === today && styles.today]}>
          <GridText color={color} maxFontSizeMultiplier={1.2}>
            {formatDate(date, 'weekday')}
          </GridText>
          <Text preset="subheading" color={color} maxFontSizeMultiplier={1.3}>
            {formatDate(date, 'day')}
          </Text>
        </View>
        {hasSeveralStaff && <View style={styles.avatars}>{columns.map(renderStaff)}</View>}
      </Touchable>
    );
  });
}

const useStyles = createStyles(({ colors }) => ({
  staffCell: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.tiny,
  },
  staffTexts: { flexShrink: 1 },
  dayCell: { minHeight: sizes.touchTarget, gap: spacing.tiny, paddingBottom: 6 },
  date: { alignItems: 'center', paddingVertical: spacing.tiny, borderRadius: 10 },
  inline: { flexDirection: 'row', justifyContent: 'center', alignItems: 'baseline', gap: 5 },
  today: { backgroundColor: colors.primary },
  avatars: { height: maxAvatarSize, flexDirection: 'row' },
  avatarCell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  staffDot: { width: 5, height: 5, borderRadius: radii.pill },
}));
