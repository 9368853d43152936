import { Component, type ReactNode } from 'react';
import { common } from '../i18n/common.ts';
import { Screen } from './screen.tsx';
import { ErrorState } from './states.tsx';

/** Keeps a bug in one screen from taking the others, and any running timers, down with it. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title="Tavola">
        <ErrorState message={common.t('crashed')} onRetry={() => this.setState({ crashed: false })} />
      </Screen>
    );
  }
}
