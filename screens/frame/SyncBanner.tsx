import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { layout } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE, spacing } from '../../constants/theme';
import { useHouseholdSession } from '../../contexts/HouseholdContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useDeferredObservable, useObservable } from '../../hooks/useObservable';
import { announceMessage } from '../../lib/device/screenReader';

// An edit that is confirmed sooner than this never flashes the banner.
const PENDING_DELAY_MS = 700;

/** Shows while the server is unreachable, and until the queue is empty. */
export function SyncBanner({ bottomInset }: { bottomInset: number }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { client } = useHouseholdSession();
  const connection = useObservable(client.connection);
  const pendingCount = useDeferredObservable(client.replica.pendingCount);
  const hasPendingOps = pendingCount > 0;
  const [isSendingSlow, setIsSendingSlow] = useState(false);

  useEffect(() => {
    if (!hasPendingOps) return;
    const timer = setTimeout(() => setIsSendingSlow(true), PENDING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSendingSlow(false);
    };
  }, [hasPendingOps]);

  // Every mounted screen has a banner, so only the focused one announces.
  useFocusEffect(
    useCallback(
      () =>
        client.connection.subscribe(() => {
          const newConnection = client.connection.getValue();
          if (newConnection !== 'online') announceMessage(t(`common.sync.${newConnection}`));
        }),
      [client, t],
    ),
  );

  const isOnline = connection === 'online';
  if (isOnline && !(hasPendingOps && isSendingSlow)) return null;
  return (
    <View
      style={{ paddingBottom: bottomInset + spacing.sm, backgroundColor: isOnline ? colors.toastFill : colors.danger }}
    >
      <View style={styles.content}>
        <Icon name={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'} size={18} color="onBrand" />
        <AppText variant="label" color="onBrand" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={layout.fill}>
          {t(`common.sync.${connection}`)}
        </AppText>
        {hasPendingOps && (
          <AppText variant="label" color="onBrand" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('common.sync.pending', { count: pendingCount })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.row, ...layout.centered, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
