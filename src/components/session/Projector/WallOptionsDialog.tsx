import Cast from 'lucide-react-native/icons/cast';

/** Opens from the teacher board, so it may show names. */
export function WallOptionsDialog(): JSX.Element {
  const { isNarrow } = useBreakpoints();
  const { closeDialog } = useDialog();
  const roster = useRoster(useRunningClassId());
  const updateStudent = useRosterStore(state => state.updateStudent);

  const options = roster.map(({ id, displayName, initials, isHiddenOnWall = false }) => ({
    id,
    title: displayName,
    detail: isHiddenOnWall ? 'Hidden' : `Shown as ${initials}`,
    isSelected: isHiddenOnWall,
    onPress: () => updateStudent(id, { isHiddenOnWall: !isHiddenOnWall }),
  }));

  return (
    <Dialog icon={Cast} title="Wall board options" isWide actions={[{ label: 'Done', onPress: closeDialog }]}>
      <InitialsOptionRow />
      <Divider />
      <AppText variant="captionStrong">Tap a student to hide them. Their minutes still count.</AppText>
      <OptionGrid
        accessibilityLabel="Hidden from the wall board"
        optionRole="checkbox"
        columnCount={isNarrow ? 2 : 3}
        options={options}
      />
    </Dialog>
  );
}
