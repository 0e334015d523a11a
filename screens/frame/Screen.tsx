import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { TitleBand } from '../../components/TitleBand';
import { layout } from '../../constants/layout';
import type { Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { AppHeader } from './AppHeader';
import { SyncBanner } from './SyncBanner';

interface ScreenProps {
  emoji: string;
  title: string;
  /** An IconButton at the right of the title band. */
  action?: ReactNode;
}

/** The frame of every full screen: header, title band, safe areas and the sync banner. */
export function Screen({ emoji, title, action, children }: PropsWithChildren<ScreenProps>) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { t } = useTranslation();
  // The tab bar covers the bottom inset, and a tab has nothing to go back to.
  const isTab = navigation.getState()?.type === 'tab';

  return (
    <View style={[styles.screen, { paddingBottom: isTab ? 0 : insets.bottom }]}>
      <AppHeader />
      <View role="main" style={layout.fill}>
        <TitleBand
          emoji={emoji}
          title={title}
          leading={!isTab && <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />}
          trailing={action}
        />
        <View style={[layout.fill, layout.centered]}>{children}</View>
        <SyncBanner />
      </View>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.page } });
}
