import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

interface RenderErrorBoundaryProps {
  onRetry: () => void;
  children: ReactNode;
}

/** The stores and the queue live outside React, so a render error loses nothing. */
export class RenderErrorBoundary extends Component<RenderErrorBoundaryProps> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  private readonly retryRender = (): void => {
    this.props.onRetry();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen cause="render" onRetry={this.retryRender} />
    ) : (
      this.props.children
    );
  }
}
