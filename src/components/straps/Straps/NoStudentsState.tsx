import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

interface NoStudentsStateProps {
  /** Undefined if there is no class. */
  classId: string | undefined;
}

export function NoStudentsState({ classId }: NoStudentsStateProps): JSX.Element {
  const navigation = useNavigation();
  const { closeDialog } = useDialog();

  function openNextStep(): void {
    // On a phone, this component is inside a dialog.
    closeDialog();
    if (classId === undefined) {
      navigation.navigate('Tabs', { screen: 'Classes' });
    } else {
      navigation.navigate('ClassDetail', { classId });
    }
  }

  return classId === undefined ? (
    <EmptyState
      icon={Users}
      title="No classes yet"
      message="You can label straps now. To assign them, create a class."
    >
      <Button label="Go to Classes" onPress={openNextStep} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={Users}
      title="No students yet"
      message="Add students to this class, then give them straps."
    >
      <Button label="Add students" onPress={openNextStep} />
    </EmptyState>
  );
}
