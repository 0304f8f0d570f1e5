import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX, ReactNode } from 'react';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry(): void;
  /** Further buttons, below "Try again". */
  children?: ReactNode;
}

export function ErrorState({ title, message, onRetry, children }: ErrorStateProps): JSX.Element {
  return (
    <EmptyState icon={TriangleAlert} title={title} message={message}>
      <Button label="Try again" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
