import { AccessibilityInfo } from 'react-native';
import { createSignal, useSignal } from '../data/signal.ts';

const reduced = createSignal(false);
void AccessibilityInfo.isReduceMotionEnabled().then(reduced.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', reduced.set);

export function useReducedMotion(): boolean {
  return useSignal(reduced);
}
