import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, sizes } from '@/theme';

import { IconCircle } from './icon';
import { Touchable } from './touchable';

const circleSize = 28;

interface CheckboxProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, value, onChange }: CheckboxProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      {value ? (
        <IconCircle name="check" tone="primary" size={circleSize} />
      ) : (
        <View style={styles.emptyCircle} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ getTone }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  emptyCircle: {
    width: circleSize,
    height: circleSize,
    borderWidth: 1.5,
    borderColor: getTone('neutral').accent,
    borderRadius: radii.pill,
  },
}));
