import { reloadAppAsync } from 'expo';
import { Component } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen style={{ flexGrow: 1, justifyContent: 'center' }}>
        <EmptyState
          icon="error-outline"
          message="This page could not be shown. What you saved is kept. Check your connection and try again."
          action={{ label: 'Try again', icon: 'refresh', onPress: () => reloadAppAsync() }}
        />
      </Screen>
    );
  }
}
