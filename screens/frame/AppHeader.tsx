import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { useCurrentMember, useHousehold } from '../../hooks/useHousehold';
import { InboxButton } from './InboxButton';

export function AppHeader() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const household = useHousehold();
  const member = useCurrentMember();

  function openHome() {
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <View role="banner" style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.content}>
        <Touchable accessibilityHint={t('home.title')} onPress={openHome} style={styles.identity}>
          <Avatar member={member} size={36} />
          <View style={layout.fill}>
            <AppText variant="label" color="onBrand" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {household.name}
            </AppText>
            <AppText
              variant="caption"
              color="onBrandMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {member.display_name}
            </AppText>
          </View>
        </Touchable>
        <InboxButton />
        <IconButton icon="home-outline" color="onBrand" label={t('home.title')} onPress={openHome} />
      </View>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    header: { backgroundColor: colors.brand },
    content: {
      ...layout.centered,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      paddingVertical: 6,
    },
    identity: { ...layout.row, flex: 1 },
  });
}
