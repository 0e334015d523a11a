import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { TitleBand } from '../../components/TitleBand';
import { ScreenFrame, useIsTab } from './ScreenFrame';

interface ScreenProps {
  emoji: string;
  title: string;
  /** An IconButton at the right of the title band. */
  action?: ReactNode;
}

/** A full screen with a title band, and a Back button unless it is a tab. */
export function Screen({ emoji, title, action, children }: PropsWithChildren<ScreenProps>) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const backButton = !useIsTab() && (
    <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
  );

  return (
    <ScreenFrame titleBand={<TitleBand emoji={emoji} title={title} leading={backButton} trailing={action} />}>
      {children}
    </ScreenFrame>
  );
}
