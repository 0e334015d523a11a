import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Emoji } from '../../components/Emoji';
import { EmptyState } from '../../components/EmptyState';
import { SectionBand } from '../../components/SectionBand';
import { layout } from '../../constants/layout';
import { radii, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { isAdult } from '../../domain/households/roles';
import { useHeldValue, type HoldControls } from '../../hooks/useHeldValue';
import { useCurrentMember } from '../../hooks/useHousehold';
import { useShoppingActions } from '../../hooks/useShoppingActions';
import { useAisles, useShoppingItems } from '../../hooks/useShoppingList';
import { formatAisle } from '../../lib/format/shopping';
import { AisleEmoji } from './AisleEmoji';
import { buildListEntries, type ListEntry } from './listEntries';
import { ShoppingItemRow } from './ShoppingItemRow';
import { ShoppingProgress } from './ShoppingProgress';

/** Long enough to see a tick land and to reach the next row, before the rows move. */
const LAYOUT_RELEASE_DELAY_MS = 900;

function DoneHeading({ count }: { count: number }) {
  const { t } = useTranslation();
  const { clearDoneItems } = useShoppingActions();
  const styles = useStyles(createStyles);
  return (
    <View style={[layout.wrappingRow, styles.heading]}>
      <View style={styles.doneBand}>
        <SectionBand title={t('shopping.done')} count={count} leading={<Emoji symbol="🧺" size={16} />} />
      </View>
      <Button
        variant="link"
        icon="trash-outline"
        label={t('shopping.clearDone')}
        onPress={() => void clearDoneItems()}
      />
    </View>
  );
}

const EntryView = memo(function EntryView({ entry, layoutHold }: { entry: ListEntry; layoutHold: HoldControls }) {
  const styles = useStyles(createStyles);
  // Renders the aisle's name again when the language changes.
  useTranslation();
  switch (entry.type) {
    case 'progress':
      return <ShoppingProgress style={styles.progress} />;
    case 'aisle':
      return (
        <View style={styles.heading}>
          <SectionBand
            title={formatAisle(entry.aisle)}
            count={entry.count}
            leading={<AisleEmoji aisle={entry.aisle} size={16} />}
          />
        </View>
      );
    case 'done':
      return <DoneHeading count={entry.count} />;
    case 'item':
      return <ShoppingItemRow itemId={entry.itemId} layoutHold={layoutHold} />;
  }
}, isEqual);

const EntryList = memo(function EntryList({ entries, layoutHold }: { entries: ListEntry[]; layoutHold: HoldControls }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const canChangeAisles = isAdult(useCurrentMember());
  const renderEntry = useCallback(
    ({ item }: { item: ListEntry }) => <EntryView entry={item} layoutHold={layoutHold} />,
    [layoutHold],
  );

  // Rows often change sections here. A recycling list would leave its views, and so the focus order, out of sequence.
  return (
    <FlatList
      tabIndex={0}
      data={entries}
      initialNumToRender={12}
      windowSize={5}
      maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
      renderItem={renderEntry}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <EmptyState emoji="🧺" title={t('shopping.empty.title')} message={t('shopping.empty.message')} />
      }
      ListFooterComponent={
        canChangeAisles && entries.length > 0 ? (
          <Button
            variant="link"
            icon="swap-vertical"
            label={t('shopping.aisleOrder.change')}
            onPress={() => navigation.navigate('AisleOrder')}
          />
        ) : null
      }
      contentContainerStyle={CONTENT_STYLE}
    />
  );
});

/**
 * While a finger is on the list, and briefly after, rows show their changes but keep their positions.
 * So a tick neither sorts the items nor renders the list before it is painted.
 */
export function ItemList() {
  const items = useShoppingItems();
  const aisles = useAisles();
  const currentList = useMemo(() => ({ items, aisles }), [items, aisles]);
  const [heldList, layoutHold] = useHeldValue(currentList, LAYOUT_RELEASE_DELAY_MS);
  const entries = useMemo(() => buildListEntries(heldList.items, heldList.aisles), [heldList]);
  return <EntryList entries={entries} layoutHold={layoutHold} />;
}

const CONTENT_STYLE = { ...layout.listContent, paddingTop: 0 };

function createStyles(colors: Colors) {
  return StyleSheet.create({
    progress: {
      marginBottom: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.band,
      backgroundColor: colors.panelFill,
    },
    heading: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
    doneBand: { flexGrow: 1 },
  });
}
