import type { FunctionComponent, ReactNode } from 'react';
import { Screen } from '../ui/screen.tsx';
import { LoadingState } from '../ui/states.tsx';
import { useLaterParts, type LaterParts } from './later';

/** A screen that shows a spinner in the moment before its code has arrived. */
export function laterScreen<Props extends object>(
  pick: (parts: LaterParts) => FunctionComponent<Props>,
): FunctionComponent<Props> {
  return function LaterScreen(props: Props): ReactNode {
    const parts = useLaterParts();
    if (!parts) {
      return (
        <Screen title="Tavola" hideTitle>
          <LoadingState />
        </Screen>
      );
    }
    const Loaded = pick(parts);
    return <Loaded {...props} />;
  };
}
