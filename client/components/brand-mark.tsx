import type { ReactNode } from 'react';
import { Image } from 'react-native';

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <Image
      aria-hidden
      source={require('../assets/splash-icon.png')}
      style={{ width: size, height: size }}
    />
  );
}
