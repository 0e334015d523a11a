import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { layout } from '../constants/layout';
import { spacing } from '../constants/theme';

/** The scrolling content of a screen that is not a long list. It keeps a focused field above the keyboard. */
export function ScrollBody({ children }: PropsWithChildren) {
  return (
    <KeyboardAwareScrollView tabIndex={0} bottomOffset={spacing.xxl} keyboardShouldPersistTaps="handled">
      <View style={styles.content}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...layout.listContent, paddingTop: spacing.lg, gap: spacing.lg } });
