import { useQuery } from '@tanstack/react-query';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import { z } from 'zod';
import { api } from '../../data/api.ts';
import { userQueryKey, queryClient } from '../../data/query.ts';
import { useSession } from '../../data/session.ts';
import { common } from '../../i18n/common.ts';
import { useErrorMessage } from '../../i18n/errors.ts';
import { useFormat } from '../../i18n/format.ts';
import { useStrings } from '../../i18n/strings.ts';
import { useOpenTab } from '../../navigation/open-tab.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { confirm } from '../../platform/confirm';
import { Disclosure } from '../../ui/disclosure.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { space, courseColor } from '../../ui/theme.ts';
import { showToast } from '../../ui/toast.tsx';
import { DishPicture } from '../catalogue/dish-picture.tsx';
import { forgetTimeline, refreshTimeline, useSavedTimelines } from './saved-timelines.ts';
import { ScheduleView } from './schedule-view.tsx';
import { strings } from './strings.ts';

export function TimelineScreen({ route }: ScreenProps<'Timeline'>): ReactNode {
  const t = useStrings(strings);
  const tCommon = useStrings(common);
  const describe = useErrorMessage();
  const format = useFormat();
  const openTab = useOpenTab();
  const user = useSession();
  const { timelineId } = route.params;
  const timeline = useSavedTimelines().find(({ id }) => id === timelineId);
  const { error, refetch } = useQuery({
    queryKey: userQueryKey(user?.userId, 'timeline', timelineId),
    queryFn: ({ signal }) => refreshTimeline(timelineId, signal),
    enabled: user !== null,
  });

  if (!timeline) {
    const signedOut = (
      <EmptyState
        icon={ChefHat}
        title={t('signIn')}
        action={{ label: tCommon('account'), onPress: () => openTab('Account') }}
      />
    );
    const waiting = error ? (
      <ErrorState message={describe(error.code)} onRetry={() => void refetch()} />
    ) : (
      <LoadingState />
    );
    return <Screen title={t('timeline')}>{user ? waiting : signedOut}</Screen>;
  }

  const { uid, request, dishes, tasks, tips } = timeline;
  async function remove(): Promise<void> {
    if (
      !(await confirm({
        title: t('delete'),
        message: t('deleteDetail'),
        confirmLabel: tCommon('delete'),
        destructive: true,
      }))
    )
      return;
    const result = await api(`/api/timelines/${timelineId}`, { method: 'DELETE', schema: z.unknown() });
    if (!result.ok && result.code !== 'not_found') return showToast(describe(result.code));
    openTab('Coaching');
    forgetTimeline(uid, timelineId);
    await queryClient.invalidateQueries({ queryKey: userQueryKey(uid, 'timelines') });
  }

  const startAt = tasks[0]?.startAt ?? request.targetTime;
  return (
    <Screen
      title={`${format.day(request.targetTime)} ${format.time(request.targetTime)}`}
      actions={<IconButton icon={Trash} label={t('delete')} onPress={() => void remove()} />}
    >
      <View style={{ gap: space.md }}>
        <View style={styles.dishes}>
          {dishes.map(({ recipeId, cardImageUrl, shortTitle, course }) => (
            <View key={recipeId} style={styles.dish}>
              <DishPicture url={cardImageUrl} size={76} />
              <Text variant="caption" color={courseColor[course]}>
                {shortTitle}
              </Text>
            </View>
          ))}
        </View>
        <Text color="muted">
          {format.facts(
            format.servings(request.servings),
            t('startsAt', { day: format.day(startAt), time: format.time(startAt) }),
          )}
        </Text>
        <Disclosure title={t('tips')} icon={ChefHat} initiallyOpen>
          <View style={{ gap: space.sm }}>
            {tips.map((tip) => (
              <Text key={tip} variant="small">
                {tip}
              </Text>
            ))}
          </View>
        </Disclosure>
        <ScheduleView timeline={timeline} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dishes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  dish: { width: 80, gap: space.xs },
});
