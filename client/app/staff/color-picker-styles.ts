import { StyleSheet } from 'react-native';

import { radii, sizes } from '@/theme';

export const styles = StyleSheet.create({
  swatch: {
    flexGrow: 1,
    flexBasis: '21%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.card,
  },
  dot: { width: 16, height: 16, borderRadius: radii.pill },
});
