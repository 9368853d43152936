import type { ReactNode } from 'react';

interface AddToListSheetProps {
  open: boolean;
  dishes: { recipeId: string; servings: number; swaps: Record<string, string> }[];
  onClose: () => void;
}

export function AddToListSheet(_props: AddToListSheetProps): ReactNode {
  return null;
}
