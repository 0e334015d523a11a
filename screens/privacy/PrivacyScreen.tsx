import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import { radii, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { isAdult, isOwner } from '../../domain/households/roles';
import { useCurrentMember } from '../../hooks/useHousehold';
import { Screen } from '../frame/Screen';

export default function PrivacyScreen() {
  const styles = useStyles(createStyles);
  const { navigate } = useNavigation();
  const { t } = useTranslation();
  const member = useCurrentMember();

  return (
    <Screen emoji="🔒" title={t('privacy.title')}>
      <ScrollBody>
        <View style={styles.banner}>
          <Icon name="shield-checkmark" size={40} color="accent" />
          <AppText variant="title" align="center">
            {t('privacy.promise.title')}
          </AppText>
          <AppText color="secondaryText" align="center">
            {t('privacy.promise.text')}
          </AppText>
        </View>
        <ListGroup title={t('privacy.yourData')}>
          <ListRow
            emoji="📄"
            title={t('privacy.notice.title')}
            subtitle={t('privacy.notice.subtitle')}
            onPress={() => navigate('PrivacyNotice')}
          />
          {isAdult(member) && (
            <ListRow
              emoji="📦"
              title={t('privacy.export.title')}
              subtitle={t('privacy.export.subtitle')}
              onPress={() => navigate('ExportHousehold')}
            />
          )}
        </ListGroup>
        <ListGroup title={t('privacy.deletion')}>
          <ListRow
            isDanger
            emoji="👤"
            title={t('privacy.deleteAccount.title')}
            subtitle={t('privacy.deleteAccount.subtitle')}
            onPress={() => navigate('DeleteAccount')}
          />
          {isOwner(member) && (
            <ListRow
              isDanger
              emoji="🗑️"
              title={t('privacy.deleteHousehold.title')}
              subtitle={t('privacy.deleteHousehold.subtitle')}
              onPress={() => navigate('DeleteHousehold')}
            />
          )}
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    banner: {
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.xl,
      borderRadius: radii.hero,
      backgroundColor: colors.panelFill,
    },
  });
}
