import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconCircle, OptionSheet, SegmentedControl, Text, Touchable } from '@/components';
import { useDisclosure } from '@/hooks';
import { calendarViews } from '@/store/calendar-preferences-slice';
import { createStyles, radii, spacing, useIsTablet } from '@/theme';

import type { CalendarNavigation } from './use-calendar-navigation';

const viewIcons = { day: 'columns', week: 'grid', list: 'list' } as const;

/** Segments on a tablet, and a button with a menu on a phone. */
export function ViewPicker({ view, setView }: CalendarNavigation): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const sheet = useDisclosure();
  const label = t(`calendar.views.${view}`);
  const options = calendarViews.map((value) => ({
    value,
    label: t(`calendar.views.${value}`),
    description: t(`calendar.viewHints.${value}`),
    leading: <IconCircle name={viewIcons[value]} tone={value === view ? 'success' : 'neutral'} />,
  }));
  if (isTablet) return <SegmentedControl options={options} value={view} onChange={setView} />;

  return (
    <>
      <Touchable
        aria-label={t('calendar.currentView', { view: label })}
        hitSlop={spacing.tiny}
        onPress={sheet.open}
        style={styles.button}
      >
        <Text preset="label" color="primary" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
        <Icon name="chevron-down" size={16} color="primary" />
      </Touchable>
      <OptionSheet
        isOpen={sheet.isOpen}
        title={t('calendar.view')}
        options={options}
        value={view}
        onSelect={setView}
        onClose={sheet.close}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    marginEnd: 2,
    paddingStart: spacing.gap,
    paddingEnd: spacing.small,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    borderRadius: radii.chip,
    backgroundColor: colors.primaryTint,
  },
}));
