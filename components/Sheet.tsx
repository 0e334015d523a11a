import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../constants/layout';
import { radii, spacing, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Buttons pinned below the scrolling body, and above the keyboard. */
  footer?: ReactNode;
}

const FOCUSED_FIELD_TOP_MARGIN = 60;

/** A bottom sheet. It is the content of a route, so sheets never stack native modals. */
export function Sheet({ title, onClose, footer, children }: PropsWithChildren<SheetProps>) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const bodyRef = useRef<View>(null);

  // The keyboard shrinks the body, which can leave the focused field outside it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!bodyRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(bodyRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FOCUSED_FIELD_TOP_MARGIN) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={layout.fill}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[layout.fill, { minHeight: insets.top + spacing.xl }]}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <AppText role="heading" aria-level={1} variant="title" style={layout.fill}>
            {title}
          </AppText>
          <IconButton icon="close" color="secondaryText" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
          <View ref={bodyRef} collapsable={false} style={styles.body}>
            {children}
          </View>
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    sheet: {
      ...layout.centered,
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.card,
    },
    header: {
      ...layout.row,
      padding: spacing.sm,
      paddingLeft: spacing.lg,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    body: { padding: spacing.lg, gap: spacing.lg },
    footer: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
  });
}
