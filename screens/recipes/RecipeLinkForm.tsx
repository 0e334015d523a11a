import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { RequestStatus } from '../../components/RequestStatus';
import { Sheet } from '../../components/Sheet';
import { importRequestSchema } from '../../domain/recipes/schemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';

interface RecipeLinkFormProps {
  initialUrl: string;
  request: { isPending: boolean; error: Error | null };
  onSubmit(url: string): void;
  onClose(): void;
}

export function RecipeLinkForm({ initialUrl, request, onSubmit, onClose }: RecipeLinkFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(importRequestSchema, { url: initialUrl });

  function submitLink() {
    if (!request.isPending) void handleSubmit(({ url }) => onSubmit(url))();
  }

  return (
    <Sheet
      title={t('recipes.add.import')}
      onClose={onClose}
      footer={<Button label={t('recipes.import.submit')} isBusy={request.isPending} onPress={submitLink} />}
    >
      <FormTextField
        control={control}
        name="url"
        label={t('recipes.import.link')}
        hint={t('recipes.import.linkHint')}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={initialUrl === ''}
        onSubmitEditing={submitLink}
      />
      <RequestStatus request={request} onRetry={submitLink} />
    </Sheet>
  );
}
