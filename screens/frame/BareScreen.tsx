import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { ScrollBody } from '../../components/ScrollBody';
import { spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';

/** The frame for when there is no household to show: loading, or a failure. */
export function BareScreen({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <View role="main" style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.lg }]}>
        <AppText role="heading" aria-level={1} variant="title" color="onBrand" align="center">
          {t('common.appName')}
        </AppText>
      </View>
      <ScrollBody>{children}</ScrollBody>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    header: { paddingBottom: spacing.lg, backgroundColor: colors.brand },
  });
}
