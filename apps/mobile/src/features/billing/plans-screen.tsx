import { MONTHLY_USES } from '@tavola/domain/coaching';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings.ts';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { UsesCard } from '../accounts/uses-card.tsx';
import { strings } from './strings.ts';

export function PlansScreen(): ReactNode {
  const t = useStrings(strings);
  return (
    <Screen title={t('plans')}>
      <UsesCard />
      <Text>{t('free', { count: MONTHLY_USES.free })}</Text>
      <Notice message={t('noStore')} />
    </Screen>
  );
}
