import type { JSX } from 'react';
import { useIsProjecting } from '../../../hooks/useIsProjecting';
import { useDisplayStore } from '../../../hooks/useStores';
import { OptionRow, type OptionRowProps } from './OptionRow';

interface RevealNamesRowProps extends Pick<OptionRowProps, 'label' | 'icon' | 'hasDot'> {
  onReveal?(): void;
}

/** The only control that opens `NameGate`, so the warning precedes every screen with names. */
export function RevealNamesRow({ onReveal, ...rowProps }: RevealNamesRowProps): JSX.Element {
  const isProjecting = useIsProjecting();
  const revealNames = useDisplayStore(state => state.revealNames);

  function handlePress(): void {
    onReveal?.();
    revealNames();
  }

  return (
    <OptionRow
      {...rowProps}
      description={
        isProjecting
          ? 'Names will appear on this tablet only.'
          : 'Names and heart rates will appear.'
      }
      isWarning={!isProjecting}
      onPress={handlePress}
    />
  );
}
