import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RequestStatus } from '../../components/RequestStatus';
import { radii, spacing, type Colors } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useStyles } from '../../contexts/ThemeContext';
import { buildInviteLink, getInviteStatus } from '../../domain/households/invites';
import type { Invite } from '../../domain/households/types';
import { useHousehold } from '../../hooks/useHousehold';
import { useRevokeInvite } from '../../hooks/useInvites';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTimeInSentence } from '../../lib/format/dates';
import { reportError } from '../../lib/reportError';

export function InviteDetails({ invite }: { invite: Invite }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { apiUrl, shareText } = useServices();
  const household = useHousehold();
  const now = useNow();
  const link = buildInviteLink(apiUrl, invite.code);
  const revocation = useRevokeInvite();
  const revokeInvite = () => revocation.mutate(invite.id);
  const status = revocation.isSuccess ? 'revoked' : getInviteStatus(invite, now);

  function shareInvite() {
    shareText(t('members.invite.message', { household: household.name, link, code: invite.code })).catch(reportError);
  }

  if (status !== 'pending') {
    return <Notice tone={status === 'used' ? 'success' : 'neutral'} message={t(`members.invite.closed.${status}`)} />;
  }
  return (
    <>
      <View style={styles.panel}>
        <AppText variant="eyebrow" color="accent" align="center">
          {t(`members.invite.codeFor.${invite.role}`)}
        </AppText>
        <AppText selectable variant="greeting" align="center" maxFontSizeMultiplier={1.2} style={styles.code}>
          {invite.code}
        </AppText>
        <AppText selectable variant="caption" color="secondaryText" align="center">
          {link}
        </AppText>
      </View>
      <AppText color="secondaryText" align="center">
        {t('members.invite.validity', { when: formatDayAndTimeInSentence(invite.expires_at, now) })}
      </AppText>
      <Button icon="share-outline" label={t('members.invite.share')} onPress={shareInvite} />
      <RequestStatus request={revocation} onRetry={revokeInvite} />
      <Button
        variant="danger"
        label={t('members.invite.revoke')}
        isBusy={revocation.isPending}
        onPress={revokeInvite}
      />
    </>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    panel: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.panelFill },
    code: { fontSize: 30, letterSpacing: 4 },
  });
}
