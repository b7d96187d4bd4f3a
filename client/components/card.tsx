import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { cardShadow, createStyles, radii, spacing } from '@/theme';

/** A padded surface with a gap between its children. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** Rows with a divider between them. */
export function RowList({ children }: PropsWithChildren): ReactNode {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

/** A card of rows with a divider between them. */
export function ListCard({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <Card {...props} style={[styles.listCard, style]}>
      <RowList>{children}</RowList>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.gap,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  listCard: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.surfaceMuted },
}));
