import type { CatalogueRecipe } from '@tavola/domain/catalogue';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings.ts';
import { useOpenTab } from '../../navigation/open-tab.ts';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState, LoadingState } from '../../ui/states.tsx';
import { EmptyCatalogue } from './empty-catalogue.tsx';
import { strings } from './strings.ts';
import { useCatalogue, useRecipe, useRecipeCards } from './use-catalogue.ts';

interface RecipeGateProps {
  recipeId: string;
  children: (recipe: CatalogueRecipe) => ReactNode;
}

/** Shows a recipe's screen once the recipe is there, and until then a screen that says why it is not. */
export function RecipeGate({ recipeId, children }: RecipeGateProps): ReactNode {
  const t = useStrings(strings);
  const openTab = useOpenTab();
  const recipe = useRecipe(recipeId);
  const listed = useRecipeCards().some(({ id }) => id === recipeId);
  const unreadable = useCatalogue((state) => state.unreadable.includes(recipeId));
  if (recipe) return children(recipe);
  return (
    <Screen title={t('recipe')} hideTitle>
      {listed && !unreadable ? (
        <LoadingState />
      ) : (
        <EmptyCatalogue>
          <EmptyState
            icon={BookOpen}
            title={t('gone')}
            message={t('goneDetail')}
            action={{ label: t('browse'), onPress: () => openTab('Discover') }}
          />
        </EmptyCatalogue>
      )}
    </Screen>
  );
}
