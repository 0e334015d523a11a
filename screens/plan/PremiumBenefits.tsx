import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

const BENEFITS = [
  { key: 'recipeImports', emoji: '🍲' },
  { key: 'calendarSync', emoji: '📅' },
  { key: 'household', emoji: '🏡' },
] as const;

export function PremiumBenefits({ title }: { title?: string }) {
  const { t } = useTranslation();
  return (
    <ListGroup title={title}>
      {BENEFITS.map(({ key, emoji }) => (
        <ListRow
          key={key}
          emoji={emoji}
          title={t(`plan.features.${key}.title`)}
          subtitle={t(`plan.features.${key}.description`)}
        />
      ))}
    </ListGroup>
  );
}
