import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { brandGradient } from '@kavua/common/design-tokens';
import { useTheme } from '@/theme';

import { ListRow, type ListRowProps } from './list-row';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'leading' | 'trailing' | 'onPress' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors, getTone } = useTheme();

  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          accessibilityState={{ checked: value }}
          value={value}
          onValueChange={onChange}
          disabled={rowProps.isDisabled}
          thumbColor={brandGradient.text}
          trackColor={{ true: colors.accent, false: getTone('neutral').accent }}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
