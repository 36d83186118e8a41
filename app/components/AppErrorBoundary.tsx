import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { i18n } from '../configs/i18n';
import { reportError } from '../services/crashService';
import { EmptyState } from './common/states/EmptyState';

/** Replaces a crashed app with a retry, which mounts `children` afresh. */
export class AppErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    hideSplashScreen();
    reportError(error, 'renderApp');
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon="refresh"
        title={i18n.t('errors:crashTitle')}
        message={i18n.t('errors:crashMessage')}
        action={{
          label: i18n.t('actions.retry'),
          onPress: () => this.setState({ hasFailed: false }),
        }}
      />
    );
  }
}
