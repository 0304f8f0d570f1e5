import type { JSX } from 'react';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { AppText } from '../AppText';

interface FieldErrorProps {
  children: string;
}

export function FieldError({ children }: FieldErrorProps): JSX.Element {
  useAnnouncement(children);
  return (
    <AppText variant="captionStrong" color="danger" role="alert">
      {children}
    </AppText>
  );
}
