import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  countdown: { paddingBottom: spacing.gap },
});
