import { Emoji } from '../../components/Emoji';
import { isDefaultAisle, type DefaultAisle } from '../../domain/shopping/aisleOrder';

const EMOJIS: Record<DefaultAisle, string> = {
  Produce: '🥕',
  Bakery: '🥖',
  Dairy: '🧀',
  Meat: '🍗',
  Frozen: '🧊',
  Pantry: '🥫',
  Household: '🧽',
  Other: '🛍️',
};

export function AisleEmoji({ aisle, size }: { aisle: string; size?: number }) {
  return <Emoji symbol={isDefaultAisle(aisle) ? EMOJIS[aisle] : '🏷️'} size={size} />;
}
