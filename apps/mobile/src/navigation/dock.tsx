import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLaterParts } from './later';

/** The strip at the foot of whichever screen is in front, above the tab bar where there is one. */
export function Dock(): ReactNode {
  const parts = useLaterParts();
  return useIsFocused() && parts && <parts.TimersBar />;
}
