import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../constants/layout';
import { MAX_BAR_FONT_SCALE, radii, spacing, TOAST_MIN_HEIGHT, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { AppText, MaxFontScaleContext } from './AppText';
import { IconButton } from './IconButton';
import { useToastPosition } from './toastPosition';
import { Touchable } from './Touchable';
import { useIsMotionReduced } from './useIsMotionReduced';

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
  const isMotionReduced = useIsMotionReduced();

  // At the bottom, the toast's Undo would cover Save.
  useToastPosition('top');

  // The keyboard shrinks the body, which can leave the focused field outside it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!bodyRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(bodyRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FOCUSED_FIELD_TOP_MARGIN), animated: !isMotionReduced }),
      );
    });
    return () => subscription.remove();
  }, [isMotionReduced]);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={layout.fill}>
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[layout.fill, { minHeight: insets.top + TOAST_MIN_HEIGHT + spacing.sm }]}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <AppText
            role="heading"
            aria-level={1}
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={layout.fill}
          >
            {title}
          </AppText>
          <IconButton icon="close" color="secondaryText" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView ref={scrollViewRef} tabIndex={0} keyboardShouldPersistTaps="handled">
          <View ref={bodyRef} collapsable={false} style={styles.body}>
            {children}
          </View>
        </ScrollView>
        {footer ? (
          <View style={styles.footer}>
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        ) : null}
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
