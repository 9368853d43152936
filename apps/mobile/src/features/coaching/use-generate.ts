import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { CatalogueRecipe } from '@tavola/domain/catalogue';
import {
  MIN_COURSES,
  MIN_NOTICE_MIN,
  MINUTE_MS,
  monthKeyOf,
  refusalSchema,
  timelineSchema,
  type Change,
} from '@tavola/domain/coaching';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { api } from '../../data/api.ts';
import { userQueryKey, queryClient } from '../../data/query.ts';
import { useSession } from '../../data/session.ts';
import { useErrorMessage } from '../../i18n/errors.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useStrings } from '../../i18n/strings.ts';
import { useOpenTab } from '../../navigation/open-tab.ts';
import { showToast } from '../../ui/toast.tsx';
import { useMe } from '../accounts/use-me.ts';
import { getRecipeSession } from '../catalogue/recipe-session.ts';
import { saveTimeline } from '../timeline/saved-timelines.ts';
import type { FormValues } from './form-values.ts';
import { strings } from './strings.ts';

export interface Obstacle {
  message: string;
  changes?: Change[];
}

interface Generate {
  generate: (values: FormValues, recipes: CatalogueRecipe[]) => void;
  busy: boolean;
  obstacle?: Obstacle;
  dismiss: () => void;
}

/** Checks sign-in, then uses, then the form, before it sends anything. */
export function useGenerate(): Generate {
  const t = useStrings(strings);
  const describe = useErrorMessage();
  const lang = useLanguage();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const user = useSession();
  const { data: me } = useMe();
  // Sent again unchanged, a request keeps its id, so a lost reply cannot cost a second use.
  const unanswered = useRef<{ text: string; id: string }>(null);

  async function send(
    { slots: _slots, target, ...options }: FormValues,
    recipes: CatalogueRecipe[],
  ): Promise<Obstacle | undefined> {
    if (!user || user.expired) {
      showToast(t('signInFirst'));
      return void openTab('Account');
    }
    if (me?.monthKey === monthKeyOf(new Date()) && me.monthlyRemaining + me.packCredits === 0)
      return void navigation.navigate('Plans');
    if (recipes.filter(({ course }) => course !== 'side').length < MIN_COURSES)
      return { message: t('tooFewCourses') };
    if (!target || target.getTime() < Date.now() + MIN_NOTICE_MIN * MINUTE_MS)
      return { message: t('tooSoon') };

    const courses = recipes.map((recipe) => ({
      course: recipe.course,
      recipeId: recipe.id,
      swaps: getRecipeSession(recipe).swaps,
    }));
    const request = {
      ...options,
      courses,
      lang,
      targetTime: target.toISOString(),
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    };
    const text = JSON.stringify(request);
    if (unanswered.current?.text !== text) unanswered.current = { text, id: randomUUID() };
    const result = await api('/api/timelines', {
      method: 'POST',
      body: { ...request, id: unanswered.current.id },
      schema: timelineSchema,
    });
    void queryClient.invalidateQueries({ queryKey: userQueryKey(user.userId) });
    if (!result.ok) {
      if (result.code === 'no_uses_left') return void navigation.navigate('Plans');
      return { message: describe(result.code), changes: refusalSchema.safeParse(result.body).data?.changes };
    }
    unanswered.current = null;
    saveTimeline(result.data);
    return void navigation.navigate('Timeline', { timelineId: result.data.id });
  }

  const { mutate, isPending, data, reset } = useMutation({
    mutationFn: (inputs: Parameters<typeof send>) => send(...inputs),
  });
  return { generate: (...inputs) => mutate(inputs), busy: isPending, obstacle: data, dismiss: reset };
}
