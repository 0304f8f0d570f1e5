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
      description={isProjecting ? 'Names will appear on this tablet only.' : 'Names and heart rates will appear.'}
      isWarning={!isProjecting}
      onPress={handlePress}
    />
  );
}
