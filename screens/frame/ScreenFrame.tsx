import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastPosition } from '../../components/toastPosition';
import { layout } from '../../constants/layout';
import type { Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { AppHeader } from './AppHeader';
import { SyncBanner } from './SyncBanner';

export function useIsTab(): boolean {
  return useNavigation().getState()?.type === 'tab';
}

/** The frame of every full screen: the header and the sync banner. A page's content scrolls under the home bar. */
export function ScreenFrame({ titleBand, children }: PropsWithChildren<{ titleBand?: ReactNode }>) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isTab = useIsTab();

  useToastPosition(isTab ? 'aboveTabBar' : 'bottom');

  return (
    <View style={styles.screen}>
      <AppHeader />
      <View role="main" style={layout.fill}>
        {titleBand}
        <View style={[layout.fill, layout.centered]}>{children}</View>
        <SyncBanner bottomInset={isTab ? 0 : insets.bottom} />
      </View>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.page } });
}
