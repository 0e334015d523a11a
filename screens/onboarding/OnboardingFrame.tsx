import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE, radii, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';

interface OnboardingFrameProps {
  title: string;
  subtitle: string;
  footerLinks: { label: string; onPress(): void }[];
}

// Keeps the button below the focused field visible too.
const KEYBOARD_CLEARANCE = 110;

export function OnboardingFrame({ title, subtitle, footerLinks, children }: PropsWithChildren<OnboardingFrameProps>) {
  const styles = useStyles(createStyles);
  return (
    <SafeAreaView role="main" style={styles.page}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <Logo size={80} />
          <AppText
            role="heading"
            aria-level={1}
            variant="greeting"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            color="onBrand"
            align="center"
          >
            {title}
          </AppText>
          <AppText color="onBrandMuted" align="center">
            {subtitle}
          </AppText>
        </View>
        <View style={layout.column}>
          <Card style={styles.card}>{children}</Card>
          <View style={styles.footer}>
            {footerLinks.map(({ label, onPress }) => (
              <Touchable key={label} onPress={() => onPress()} style={styles.footerLink}>
                <AppText variant="label" color="onBrand" align="center">
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        </View>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

export const codeInputStyle = { fontSize: 20, fontWeight: '700', letterSpacing: 4, textAlign: 'center' } as const;

function createStyles(colors: Colors) {
  return StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.brand },
    content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.lg },
    heading: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
    footer: { ...layout.wrappingRow, justifyContent: 'center' },
    footerLink: { maxWidth: '100%', paddingHorizontal: spacing.md },
    card: {
      ...layout.centered,
      maxWidth: 420,
      gap: spacing.lg,
      padding: spacing.xl,
      borderWidth: 0,
      borderRadius: radii.sheet,
    },
  });
}
