import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../constants/layout';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing, type Colors } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange(value: string): void;
}

/** Filters the list below it. It fills the free width of a Toolbar. */
export function SearchField({ label, placeholder = label, value, onChange }: SearchFieldProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const hasText = value !== '';
  return (
    <View style={layout.fill}>
      <TextField
        isLabelHidden
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        inputStyle={[styles.input, hasText && styles.clearableInput]}
      />
      <View style={[styles.accessory, styles.icon]}>
        <Icon name="search" size={18} color="secondaryText" />
      </View>
      {hasText && (
        <View style={[styles.accessory, styles.clearButton]}>
          <IconButton
            icon="close-circle"
            color="secondaryText"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    input: { paddingLeft: spacing.xxl, backgroundColor: colors.card },
    clearableInput: { paddingRight: MIN_TOUCH_SIZE },
    accessory: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
    icon: { left: spacing.md, pointerEvents: 'none' },
    clearButton: { right: 0 },
  });
}
