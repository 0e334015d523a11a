import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { layout } from '../../constants/layout';
import { useConfirm } from '../../contexts/DialogContext';

/** Resolves true when the sheet should close. */
type FormAction = () => Promise<boolean>;

interface FormSheetProps {
  title: string;
  /** While true, closing the sheet by any means asks first. */
  isDirty: boolean;
  onSave: FormAction;
  onDelete?: FormAction;
  saveLabel?: string;
  /** Why the last save failed. It shows beside the buttons, wherever the form is scrolled to. */
  saveError?: string;
}

/** A sheet route with Cancel, Delete and Save. It runs one action at a time, so a double tap saves once. */
export function FormSheet({
  title,
  isDirty,
  onSave,
  onDelete,
  saveLabel,
  saveError,
  children,
}: PropsWithChildren<FormSheetProps>) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const confirm = useConfirm();
  const { t } = useTranslation();
  const [phase, setPhase] = useState<'editing' | 'saving' | 'finished'>('editing');
  const isActionRunning = useRef(false);

  usePreventRemove(isDirty && phase !== 'finished', async ({ data }) => {
    const shouldDiscard = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  // Without focus, going back would close another route.
  useEffect(() => {
    if (phase === 'finished' && isFocused) navigation.goBack();
  }, [phase, isFocused, navigation]);

  async function runAction(action: FormAction) {
    if (isActionRunning.current) return;
    isActionRunning.current = true;
    if (action === onSave) setPhase('saving');
    let isFinished = false;
    try {
      isFinished = await action();
    } finally {
      isActionRunning.current = isFinished;
      setPhase(isFinished ? 'finished' : 'editing');
    }
  }

  const footer = (
    <View style={layout.wrappingRow}>
      {saveError !== undefined && (
        <View style={styles.error}>
          <Notice tone="danger" message={saveError} />
        </View>
      )}
      <Button
        variant="outlined"
        label={t('common.cancel')}
        onPress={navigation.goBack}
        style={styles.secondaryButton}
      />
      {onDelete && (
        <Button
          variant="danger"
          label={t('common.delete')}
          onPress={() => void runAction(onDelete)}
          style={styles.secondaryButton}
        />
      )}
      <Button
        label={saveLabel ?? t('common.save')}
        isBusy={phase === 'saving'}
        onPress={() => void runAction(onSave)}
        style={styles.saveButton}
      />
    </View>
  );

  return (
    <Sheet title={title} onClose={navigation.goBack} footer={footer}>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  error: { width: '100%' },
  secondaryButton: { flexGrow: 1 },
  saveButton: { flexGrow: 4, maxWidth: '100%' },
});
