import type { ReactNode } from 'react';

import { staffColors } from '@kavua/common/design-tokens';
import { getMonogram } from '@kavua/common/format-contact';
import { sizes, useTheme, type ToneName } from '@/theme';

import { Circle } from './icon';
import { Text } from './text';

interface AvatarProps {
  name: string;
  /** Defaults to a color derived from `name`. */
  tone?: ToneName;
  size?: number;
}

function deriveTone(name: string): ToneName {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return staffColors[checksum % staffColors.length];
}

export function Avatar({
  name,
  tone = deriveTone(name),
  size = sizes.iconCircle,
}: AvatarProps): ReactNode {
  const theme = useTheme();

  return (
    <Circle size={size} backgroundColor={theme.getTone(tone).background}>
      <Text
        weight="semibold"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.38), lineHeight: Math.round(size * 0.55) }}
      >
        {getMonogram(name)}
      </Text>
    </Circle>
  );
}
