import type { CatalogueRecipe } from '@tavola/domain/catalogue';
import type { Change } from '@tavola/domain/coaching';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format.ts';
import { useStrings } from '../../i18n/strings.ts';
import { Row } from '../../ui/row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { strings } from './strings.ts';

interface ObstacleSheetProps {
  message: string;
  changes: Change[];
  recipes: CatalogueRecipe[];
  onApply: (change: Change) => void;
  onClose: () => void;
}

/** Why a menu cannot be cooked as asked, with the changes that the planner has confirmed. */
export function ObstacleSheet({
  message,
  changes,
  recipes,
  onApply,
  onClose,
}: ObstacleSheetProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const labelOf = ({
    targetTime,
    style,
    burners,
    oven,
    cooks,
    allowNight,
    servings,
    courses,
  }: Change): string =>
    format.facts(
      oven && t('useOven'),
      style && t(style),
      burners !== undefined && t('useBurners', { count: burners }),
      cooks === 2 && t('twoCooks'),
      allowNight && t('allowNight'),
      servings !== undefined && format.servings(servings),
      ...recipes
        .filter(({ id }) => courses?.every(({ recipeId }) => recipeId !== id))
        .map(({ shortTitle }) => t('without', { name: shortTitle[format.lang] })),
      targetTime && t('serveAt', { day: format.day(targetTime), time: format.time(targetTime) }),
    );
  return (
    <Sheet open title={message} onClose={onClose}>
      <Text color="muted">{t('notCharged')}</Text>
      <View>
        {changes.map((change) => (
          <Row key={labelOf(change)} title={labelOf(change)} color="tomato" onPress={() => onApply(change)} />
        ))}
      </View>
    </Sheet>
  );
}
