import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { Button } from '../components/Button';
import { ClassGrid } from '../components/Classes/ClassGrid';
import { ClassNameDialog } from '../components/Classes/ClassNameDialog';
import { EmptyState } from '../components/EmptyState';
import { ScreenLayout } from '../components/ScreenLayout';
import { useDialog } from '../hooks/useDialog';
import { useFormatters } from '../hooks/useFormatters';
import { useRosterStore } from '../hooks/useStores';

export function ClassesScreen(): JSX.Element {
  const navigation = useNavigation();
  const { openDialog } = useDialog();
  const { formatLongDate } = useFormatters();
  const classes = useRosterStore(state => state.classes);
  const addClass = useRosterStore(state => state.addClass);
  const hasClasses = classes.length > 0;

  function createClass(name: string): void {
    navigation.navigate('ClassDetail', { classId: addClass(name).id });
  }

  function handleNewClass(): void {
    openDialog(<ClassNameDialog onSubmit={createClass} />);
  }

  return (
    <ScreenLayout
      title="Classes"
      subtitle={`Rallybeat · ${formatLongDate(Date.now())}`}
      actions={hasClasses ? [{ label: 'New class', icon: Plus, onPress: handleNewClass }] : []}
      isScrollable
    >
      {hasClasses ? (
        <ClassGrid classes={classes} />
      ) : (
        <EmptyState
          icon={Users}
          title="See every student's effort"
          message="Use any Bluetooth heart-rate strap, your own observation or a pulse check. Everything stays on this device."
        >
          <Button label="Create your first class" icon={Plus} onPress={handleNewClass} />
        </EmptyState>
      )}
    </ScreenLayout>
  );
}
