import { useEffect } from 'react';
import { online } from '../data/online.ts';
import { createSignal, useSignal } from '../data/signal.ts';
import type { LaterParts } from './later.ts';

const parts = createSignal<LaterParts | null>(null);
let loading = false;

function load(): void {
  if (loading) return;
  loading = true;
  import('./later-parts.ts').then(parts.set, (error: unknown) => {
    console.error(error);
    loading = false;
  });
}

// The first visit may lose its connection between the two bundles.
online.subscribe(load);

export function useLaterParts(): LaterParts | null {
  useEffect(() => void requestAnimationFrame(() => setTimeout(load)), []);
  return useSignal(parts);
}
