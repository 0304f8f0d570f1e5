import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStrapTitle, type Strap } from '../../../domain/straps/strap';
import { useDialog } from '../../../hooks/useDialog';
import { useStrapStore } from '../../../hooks/useStores';
import { useStrapWearers } from '../../../hooks/useStrapWearers';
import { SPACING } from '../../../theme';
import { Button, type ButtonProps } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { LabelDialog } from './LabelDialog';

interface StrapActionsProps {
  strap: Strap;
  classId: string | undefined;
}

export function StrapActions({ strap, classId }: StrapActionsProps): JSX.Element {
  const { openDialog } = useDialog();
  const wearer = useStrapWearers(classId).wearersByStrapId.get(strap.id);
  const isKnown = useStrapStore(state => state.straps.some(({ id }) => id === strap.id));
  const unassignStudents = useStrapStore(state => state.unassignStudents);
  const forgetStrap = useStrapStore(state => state.forgetStrap);
  const title = getStrapTitle(strap);

  function handleForget(): void {
    openDialog(
      <ConfirmDialog
        icon={Trash}
        title={`Forget ${title}?`}
        message="This removes its label and unassigns it in every class. Past lessons don't change. While it is nearby, it stays in the list as a new strap."
        confirmLabel="Forget strap"
        isDestructive
        onConfirm={() => forgetStrap(strap.id)}
      />,
    );
  }

  const actions: ButtonProps[] = [
    { label: 'Label', onPress: () => openDialog(<LabelDialog strap={strap} />) },
    {
      label: 'Unassign',
      isDisabled: !wearer,
      onPress: () => wearer && unassignStudents([wearer.id]),
    },
    { label: 'Forget', variant: 'dangerSoft', isDisabled: !isKnown, onPress: handleForget },
  ];

  return (
    <View style={styles.actions}>
      {actions.map(action => (
        <Button
          key={action.label}
          accessibilityLabel={`${action.label} ${title}`}
          variant="secondary"
          isCompact
          style={styles.action}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: 84 },
});
