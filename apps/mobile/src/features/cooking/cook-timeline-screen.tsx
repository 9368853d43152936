import type { ReactNode } from 'react';
import { common } from '../../i18n/common.ts';
import { useStrings } from '../../i18n/strings.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../ui/screen.tsx';

export function CookTimelineScreen(_props: ScreenProps<'CookTimeline'>): ReactNode {
  const t = useStrings(common);
  return <Screen title={t('coaching')}>{null}</Screen>;
}
