import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../constants/layout';
import { spacing } from '../constants/theme';

/** The fixed row of controls between a screen's title band and its list. */
export function Toolbar({ children }: PropsWithChildren) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { ...layout.row, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
