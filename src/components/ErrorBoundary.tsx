import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface State {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          title="Something went wrong"
          message="This screen could not be shown. All that you have saved is safe."
        >
          <Button label="Reopen Canebook" onPress={() => this.setState({ hasFailed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
