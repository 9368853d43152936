import type { ReactNode } from 'react';
import { ConfirmHost } from '../platform/confirm';
import { ToastHost } from '../ui/toast.tsx';

/** Work and overlays that belong to no screen. Mounted once, for as long as the app runs. */
export function Hosts(): ReactNode {
  return (
    <>
      <ToastHost />
      <ConfirmHost />
    </>
  );
}
