import { Component, type ReactNode } from 'react';
import { ErrorState } from '../../ui/ErrorState';
import { ScreenBackground } from '../../ui/ScreenBackground';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Mounted below the stores, so a running session keeps recording after a rendering error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <ScreenBackground>
        <ErrorState
          title="This screen stopped working"
          message="Your classes and lessons are safe. A running lesson is still being recorded."
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </ScreenBackground>
    );
  }
}
