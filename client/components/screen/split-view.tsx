import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useIsTablet } from '@/theme';

interface SplitViewProps {
  list: ReactNode;
  /** Shown only on a tablet. On a phone, navigate to the detail screen instead. */
  detail: ReactNode;
}

/** A list beside its detail pane. Each pane is usually a `Screen`. */
export function SplitView({ list, detail }: SplitViewProps): ReactNode {
  const styles = useStyles();
  const isTablet = useIsTablet();
  // A window that narrows hides the pane without unmounting it, which would drop unsaved input.
  const [isDetailMounted, setIsDetailMounted] = useState(isTablet);
  if (isTablet && !isDetailMounted) setIsDetailMounted(true);

  return (
    <View style={styles.panes}>
      <View style={isTablet ? styles.listPane : styles.flexiblePane}>{list}</View>
      {isDetailMounted && (
        <View style={isTablet ? styles.flexiblePane : styles.hiddenPane}>{detail}</View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  listPane: { width: '44%', maxWidth: 400, borderEndWidth: 1, borderColor: colors.border },
  flexiblePane: { flex: 1 },
  hiddenPane: { display: 'none' },
}));
