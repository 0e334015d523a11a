import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { layout } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { parseItemLine, parseItemLines, type ItemLine } from '../../domain/shopping/itemLine';
import { newItemSchema } from '../../domain/shopping/schemas';
import { useShoppingActions } from '../../hooks/useShoppingActions';
import { describeFieldIssue } from '../../lib/format/errors';
import { SuggestionRow } from './SuggestionRow';

const MAX_LINE_COUNT = 200;
const QUOTED_START_LENGTH = 20;

function findProblem(lines: ItemLine[], t: TFunction): string | undefined {
  if (lines.length === 0) return t('shopping.add.blank');
  if (lines.length > MAX_LINE_COUNT) return t('shopping.add.tooManyLines', { count: MAX_LINE_COUNT });
  for (const line of lines) {
    const issue = newItemSchema.safeParse(line).error?.issues[0];
    if (!issue) continue;
    const problem = describeFieldIssue(issue);
    const start = line.name.slice(0, QUOTED_START_LENGTH);
    return lines.length === 1 ? problem : t('shopping.add.lineError', { start, problem });
  }
  return undefined;
}

function countLines(text: string): number {
  return text.split('\n').length;
}

export function AddItemRow() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { addItems } = useShoppingActions();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const typedLine = parseItemLine(text);

  async function submitLines(lines: ItemLine[], sourceText: string) {
    const problem = findProblem(lines, t);
    setError(problem);
    // The field empties before the save ends, so that it never swallows the start of the next item.
    setText(problem ? sourceText.trim() : '');
    if (!problem && !(await addItems(lines))) setText((newText) => `${sourceText.trim()}\n${newText}`.trim());
  }

  function submitText(submittedText: string) {
    inputRef.current?.focus();
    void submitLines(parseItemLines(submittedText), submittedText);
  }

  /** A new line break comes from a pasted list, which is added at once. */
  function changeText(newText: string) {
    if (countLines(newText) > countLines(text)) return submitText(newText);
    setText(newText);
    setError(undefined);
  }

  return (
    <View>
      <View style={styles.row}>
        <TextField
          ref={inputRef}
          label={t('shopping.add.label')}
          isLabelHidden
          placeholder={t('shopping.add.label')}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
          error={error}
          // A single-line field would turn the line breaks of a pasted list into spaces.
          multiline
          submitBehavior="submit"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          returnKeyType="next"
          style={layout.fill}
          inputStyle={styles.input}
        />
        <View style={styles.button}>
          <IconButton isFilled icon="add" label={t('shopping.add.action')} onPress={() => submitText(text)} />
        </View>
      </View>
      <SuggestionRow typedName={typedLine.name} onSelect={(name) => void submitLines([{ ...typedLine, name }], text)} />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
    input: { minHeight: 48, maxHeight: 140, backgroundColor: colors.card, lineHeight: 22 },
    button: { paddingTop: 2 },
  });
}
