import type { JSX, ReactNode } from 'react';
import { AppText } from '../AppText';

interface FieldErrorProps {
  children: ReactNode;
}

export function FieldError({ children }: FieldErrorProps): JSX.Element {
  return (
    <AppText variant="captionStrong" color="danger" role="alert" aria-live="polite">
      {children}
    </AppText>
  );
}
