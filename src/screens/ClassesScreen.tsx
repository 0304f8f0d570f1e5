import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { ClassGrid } from '../components/classes/Classes/ClassGrid';
import { ClassNameDialog } from '../components/classes/Classes/ClassNameDialog';
import { PaywallDialog } from '../components/settings/PaywallDialog';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { useAction } from '../hooks/mutations/useAction';
import { useDialog } from '../hooks/useDialog';
import { useFormatters } from '../hooks/useFormatters';
import { useRosterStore } from '../hooks/useStores';
import { useToday } from '../hooks/useToday';
import { canAddClass } from '../store/actions/classes';

export function ClassesScreen(): JSX.Element {
  const navigation = useNavigation();
  const { openDialog } = useDialog();
  const { formatLongDate } = useFormatters();
  const today = useToday();
  const checkClassLimit = useAction(canAddClass);
  const classes = useRosterStore(state => state.classes);
  const addClass = useRosterStore(state => state.addClass);
  const hasClasses = classes.length > 0;

  function createClass(name: string): void {
    navigation.navigate('ClassDetail', { classId: addClass(name).id });
  }

  function handleClassName(name: string): void {
    // Read from the store, because the entitlement can change while the name dialog is open.
    if (checkClassLimit()) {
      createClass(name);
    } else {
      openDialog(<PaywallDialog reason="class" onUnlock={() => createClass(name)} />);
    }
  }

  function handleNewClass(): void {
    openDialog(<ClassNameDialog onSubmit={handleClassName} />);
  }

  return (
    <ScreenLayout
      title="Classes"
      subtitle={`Rallybeat · ${formatLongDate(today)}`}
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
