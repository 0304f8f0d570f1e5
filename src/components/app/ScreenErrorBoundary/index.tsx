import type { JSX, ReactNode } from 'react';
import { useAction } from '../../../hooks/mutations/useAction';
import { recordRenderError } from '../../../store/actions/diagnostics';
import { ErrorState } from '../../ui/ErrorState';
import { ScreenBackground } from '../../ui/ScreenBackground';
import { ErrorBoundary } from '../ErrorBoundary';

interface ScreenErrorBoundaryProps {
  children: ReactNode;
}

export function ScreenErrorBoundary({ children }: ScreenErrorBoundaryProps): JSX.Element {
  const handleError = useAction(recordRenderError);
  return (
    <ErrorBoundary onError={handleError} renderFallback={renderErrorScreen}>
      {children}
    </ErrorBoundary>
  );
}

function renderErrorScreen(retry: () => void): JSX.Element {
  return (
    <ScreenBackground>
      <ErrorState
        title="This screen stopped working"
        message="Your classes and lessons are safe. A running lesson is still being recorded."
        onRetry={retry}
      />
    </ScreenBackground>
  );
}
