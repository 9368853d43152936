import BookOpen from 'lucide-react-native/icons/book-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useOnline } from '../../data/online.ts';
import { common } from '../../i18n/common.ts';
import { useErrorMessage } from '../../i18n/errors.ts';
import { useStrings } from '../../i18n/strings.ts';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states.tsx';
import { strings } from './strings.ts';
import { catalogue, useCatalogue } from './use-catalogue.ts';

/** Says why something is not on the device yet. `children` show when the catalogue is up to date and still lacks it. */
export function EmptyCatalogue({ children }: { children?: ReactNode }): ReactNode {
  const t = useStrings(strings);
  const tCommon = useStrings(common);
  const errorMessage = useErrorMessage();
  const isOnline = useOnline();
  const { busy, failure } = useCatalogue((state) => state);
  const retry = { label: tCommon('retry'), onPress: () => void catalogue.refresh() };

  if (busy && isOnline) return <LoadingState />;
  if (!isOnline || failure === 'offline' || failure === 'timeout') {
    return <EmptyState icon={WifiOff} title={t('connect')} message={t('connectDetail')} action={retry} />;
  }
  if (failure) return <ErrorState message={errorMessage(failure)} onRetry={retry.onPress} />;
  return (
    children ?? (
      <EmptyState icon={BookOpen} title={t('noRecipes')} message={t('noRecipesDetail')} action={retry} />
    )
  );
}
