/** Students see this screen. It has no `ScreenFrame`, so no banner or toast can appear on it. */
export function WallBoardScreen(): JSX.Element {
  const { openDialog } = useDialog();
  const model = useWallBoardModel();
  const offersRenewal = useLiveSession(hasExpiringHold);
  useBackNavigationLock();

  const defaultPurpose = model.slices.some(({ zone }) => zone !== null) ? 'controls' : 'rating';

  return (
    <ScreenBackground>
      <LongPressArea
        purpose={offersRenewal ? 'renewal' : defaultPurpose}
        onLongPress={() => openDialog(<TeacherControlsDialog />)}
      >
        <WallSurface>
          <WallBoard {...model} />
        </WallSurface>
      </LongPressArea>
    </ScreenBackground>
  );
}
