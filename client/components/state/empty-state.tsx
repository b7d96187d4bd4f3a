import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ToneName } from '@/theme';

import { Button, type ButtonProps } from '../button';
import { IconCircle, type IconName } from '../icon';
import { Column } from '../layout';
import { Text } from '../text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: ToneName;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** For a section of a screen or a sheet, as opposed to a whole screen. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'success',
  action,
  secondaryAction,
  isCompact,
}: EmptyStateProps): ReactNode {
  return (
    <View style={[styles.container, !isCompact && styles.raised]}>
      <IconCircle name={icon} tone={tone} size={isCompact ? 56 : 88} />
      <Column gap={6}>
        <Text role="heading" preset={isCompact ? 'subheading' : 'heading'} isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        ) : null}
      </Column>
      {(action || secondaryAction) && (
        <Column style={!isCompact && styles.actions}>
          {action && (
            <Button variant={isCompact ? 'tinted' : 'primary'} isSmall={isCompact} {...action} />
          )}
          {secondaryAction && (
            <Button variant="secondary" isSmall={isCompact} {...secondaryAction} />
          )}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 350,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.card,
    padding: spacing.screen,
  },
  raised: { paddingBottom: 64 },
  actions: { alignSelf: 'stretch' },
});
