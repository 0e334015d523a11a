import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceField';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { isNumericFormat } from '../../domain/cards/cardNumber';
import { cardCodeSchema, resolveDraftCode, type CardDraft, type CardFields } from '../../domain/cards/schemas';
import { CARD_FORMATS, type LoyaltyCard } from '../../domain/cards/types';
import { BarcodePanel } from './BarcodePanel';

interface CardCodeFieldsProps {
  control: Control<CardDraft, unknown, CardFields>;
  otherCards: LoyaltyCard[];
}

/** The number, its format and a preview of the barcode that saving would give. */
export function CardCodeFields({ control, otherCards }: CardCodeFieldsProps) {
  const { t } = useTranslation();
  const [number, exactNumber] = useWatch({ control, name: ['number', 'exactNumber'] });
  const {
    field: { value: chosenFormat, onChange: setFormat },
  } = useController({ control, name: 'format', rules: { deps: 'number' } });
  const draftCode = resolveDraftCode({ number, exactNumber, format: chosenFormat });
  const validCode = cardCodeSchema.safeParse(draftCode).data;
  const duplicate = otherCards.find((card) => card.number === validCode?.number);

  function getFormatHint() {
    if (chosenFormat === 'other') return t('cards.editor.hints.numberOnly');
    if (chosenFormat !== null) return validCode ? t('cards.editor.hints.chosen') : undefined;
    if (!validCode) return number === '' ? t('cards.editor.hints.automatic') : undefined;
    return t(validCode.format === 'other' ? 'cards.editor.hints.unknown' : 'cards.editor.hints.suggested');
  }

  return (
    <>
      <FormTextField
        control={control}
        name="number"
        label={t('cards.editor.number')}
        placeholder={t('cards.editor.numberPlaceholder')}
        keyboardType={isNumericFormat(chosenFormat) ? 'number-pad' : 'numbers-and-punctuation'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {duplicate && <Notice tone="warning" message={t('cards.editor.duplicate', { store: duplicate.store_name })} />}
      <ChoiceField
        label={t('cards.editor.format')}
        hint={getFormatHint()}
        choices={CARD_FORMATS.map((format) => ({ value: format, label: t(`cards.formats.${format}`) }))}
        value={number === '' ? chosenFormat : draftCode.format}
        onChange={setFormat}
      />
      {validCode && validCode.format !== 'other' && (
        <Card isFlush>
          <BarcodePanel {...validCode} />
        </Card>
      )}
    </>
  );
}
