import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CheckCircle } from '../../components/CheckCircle';
import { Touchable } from '../../components/Touchable';
import { MAX_BAR_FONT_SCALE, radii, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';

const MARKER_SIZE = 28;

/** The method. A cook taps a step to mark it done, on this phone and for this visit only. */
export function StepList({ steps }: { steps: string[] }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const [doneIndexes, setDoneIndexes] = useState<number[]>([]);

  return (
    <Card>
      <AppText role="heading" aria-level={3} variant="title">
        {t('recipes.editor.steps')}
      </AppText>
      {steps.map((text, index) => {
        const isDone = doneIndexes.includes(index);
        return (
          <Touchable
            key={index}
            role="checkbox"
            aria-checked={isDone}
            aria-label={t('recipes.detail.step', { number: index + 1, text })}
            onPress={() => setDoneIndexes((indexes) => xor(indexes, [index]))}
            style={styles.step}
          >
            {isDone ? (
              <CheckCircle isChecked size={MARKER_SIZE} />
            ) : (
              <View style={styles.marker}>
                <AppText variant="label" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                  {index + 1}
                </AppText>
              </View>
            )}
            <AppText color={isDone ? 'secondaryText' : 'text'} style={styles.text}>
              {text}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    marker: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: MARKER_SIZE,
      minHeight: MARKER_SIZE,
      borderRadius: radii.round,
      backgroundColor: colors.accentFill,
    },
    // Larger than body text, to be read from across a worktop.
    text: { flex: 1, fontSize: 17, lineHeight: 26 },
  });
}
