import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CheckCircle } from '../../components/CheckCircle';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../constants/layout';
import { radii, spacing, type Colors } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { isLive } from '../../domain/sync/row';
import type { HoldControls } from '../../hooks/useHeldValue';
import { useRow } from '../../hooks/useRows';
import { useShoppingActions } from '../../hooks/useShoppingActions';
import { formatQuantity } from '../../lib/format/shopping';

interface ShoppingItemRowProps {
  itemId: string;
  layoutHold: HoldControls;
}

const EditButton = memo(function EditButton({ itemId, name }: { itemId: string; name: string }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <IconButton
      icon="create-outline"
      color="secondaryText"
      label={t('shopping.editNamed', { name })}
      onPress={() => navigation.navigate('ItemEditor', { itemId })}
    />
  );
});

export function ShoppingItemRow({ itemId, layoutHold }: ShoppingItemRowProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { setItemDone } = useShoppingActions();
  const item = useRow('shopping_items', itemId);
  const recipe = useRow('recipes', item?.recipe_id ?? undefined);
  // If another phone ticks the item in mid-press, the release must not untick it.
  const wasDoneAtPressIn = useRef<boolean>(undefined);
  const isMissing = item === undefined;
  // A row that vanishes in mid-press never reports its release.
  useEffect(() => {
    if (isMissing) layoutHold.endHold();
  }, [isMissing, layoutHold]);
  if (isMissing) return null;

  const { name, done } = item;
  const quantity = item.quantity && formatQuantity(item.quantity);
  const isStruckOut = done || !isLive(item);

  function startPress() {
    wasDoneAtPressIn.current = done;
    layoutHold.startHold();
  }

  const toggleDone = () => {
    void setItemDone(item, !(wasDoneAtPressIn.current ?? done));
    wasDoneAtPressIn.current = undefined;
  };

  return (
    <Card isFlush style={[styles.card, done && styles.doneCard]}>
      <Touchable
        role="checkbox"
        aria-checked={done}
        aria-label={quantity ? t('shopping.nameAndQuantity', { name, quantity }) : name}
        onPressIn={startPress}
        onPressOut={() => layoutHold.endHold()}
        onPress={toggleDone}
        style={styles.body}
      >
        <CheckCircle isChecked={done} />
        <View style={layout.fill}>
          <View style={styles.title}>
            <AppText
              variant="rowTitle"
              color={isStruckOut ? 'secondaryText' : 'text'}
              style={[styles.name, isStruckOut && styles.struckOut]}
            >
              {name}
            </AppText>
            {quantity ? (
              <AppText
                variant="label"
                color={done ? 'secondaryText' : 'accent'}
                style={[styles.quantity, !done && styles.openQuantity]}
              >
                {quantity}
              </AppText>
            ) : null}
          </View>
          {recipe && (
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              {t('shopping.forRecipe', { title: recipe.title })}
            </AppText>
          )}
        </View>
      </Touchable>
      <EditButton itemId={itemId} name={name} />
    </Card>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', marginBottom: 6, paddingRight: spacing.xs },
    doneCard: { backgroundColor: colors.successFill },
    body: {
      ...layout.row,
      flex: 1,
      gap: spacing.md,
      minHeight: 50,
      paddingLeft: spacing.md,
      paddingVertical: spacing.sm,
    },
    title: { ...layout.wrappingRow, rowGap: spacing.xs },
    name: { flexShrink: 1, maxWidth: '100%' },
    struckOut: { textDecorationLine: 'line-through' },
    quantity: {
      maxWidth: '100%',
      overflow: 'hidden',
      paddingHorizontal: spacing.sm,
      paddingVertical: 2,
      borderRadius: radii.segment,
    },
    openQuantity: { backgroundColor: colors.accentFill },
  });
}
