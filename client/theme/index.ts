export {
  cardShadow,
  fontSizes,
  radii,
  sizes,
  spacing,
  type ToneName,
} from '@kavua/common/design-tokens';

export { createStyles } from './create-styles';
export type { FontWeight } from './fonts';
export { maxWidths, useIsNarrow, useIsTablet } from './layout';
export { useTheme, type ColorName, type Theme } from './theme';
