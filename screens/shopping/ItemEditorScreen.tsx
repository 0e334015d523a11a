import { type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isLive } from '../../domain/sync/row';
import { useRow } from '../../hooks/useRows';
import { NoticeSheet } from '../frame/NoticeSheet';
import { ItemForm } from './ItemForm';

export default function ItemEditorScreen({ route }: StaticScreenProps<{ itemId: string }>) {
  const { t } = useTranslation();
  // The form keeps the item as it was opened, so that a change on another phone never replaces typed text.
  const [openedItem] = useState(useRow('shopping_items', route.params.itemId));

  if (openedItem && isLive(openedItem)) return <ItemForm item={openedItem} />;
  return <NoticeSheet title={t('shopping.editor.title')} message={t('shopping.editor.missing')} />;
}
