import { useEffect, type JSX, type ReactNode } from 'react';
import { useAction } from '../../../hooks/mutations/useAction';
import { recordRenderError } from '../../../store/actions/diagnostics';
import { ErrorBoundary } from '../../app/ErrorBoundary';
import { LogoScene } from './LogoScene';

interface ProjectorErrorBoundaryProps {
  children: ReactNode;
}

const RETRY_DELAY_MS = 5_000;

/** After a render error it shows the logo and retries by itself, since nobody can tap a projector. */
export function ProjectorErrorBoundary({ children }: ProjectorErrorBoundaryProps): JSX.Element {
  const handleError = useAction(recordRenderError);

  return (
    <ErrorBoundary onError={handleError} renderFallback={retry => <Fallback onRetry={retry} />}>
      {children}
    </ErrorBoundary>
  );
}

function Fallback({ onRetry }: { onRetry(): void }): JSX.Element {
  useEffect(() => {
    const timer = setTimeout(onRetry, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [onRetry]);

  return <LogoScene />;
}
