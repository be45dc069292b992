import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';

type ErrorBoundaryProps = { children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

/** Replaces a tree that failed to render with a way to mount it again from its initial state. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-page">
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your plan, notes and settings are safe."
          action={{ label: 'Back to Today', onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}
