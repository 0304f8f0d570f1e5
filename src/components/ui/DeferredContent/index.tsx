import { useDeferredValue, type ReactNode } from 'react';

interface DeferredContentProps {
  children: ReactNode;
}

/** Mounts `children` in a second, interruptible render, so that they do not delay the first frame. */
export function DeferredContent({ children }: DeferredContentProps): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
