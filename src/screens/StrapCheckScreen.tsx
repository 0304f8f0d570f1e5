import Activity from 'lucide-react-native/icons/activity';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, type JSX } from 'react';
import { ScreenLayout } from '../components/app/ScreenLayout';
import { BluetoothBanner } from '../components/straps/BluetoothBanner';
import { CheckResults } from '../components/straps/StrapCheck/CheckResults';
import { useShareDetailsAction } from '../components/straps/StrapCheck/useShareDetailsAction';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { isCheckFinished } from '../domain/straps/strapCheck/strapCheck';
import { useStrapCheckStore } from '../hooks/useStores';
import type { RootScreenProps } from '../types/navigation';

export function StrapCheckScreen({ navigation }: RootScreenProps<'StrapCheck'>): JSX.Element {
  const check = useStrapCheckStore(state => state.check);
  const startCheck = useStrapCheckStore(state => state.startCheck);
  const clearCheck = useStrapCheckStore(state => state.clearCheck);
  const shareAction = useShareDetailsAction(check);
  const isFinished = check !== null && isCheckFinished(check);

  useEffect(() => clearCheck, [clearCheck]);

  function renderContent(): JSX.Element {
    if (check === null) {
      return (
        <EmptyState
          icon={Activity}
          title="Check your straps in one minute"
          message="Have students wear them where the lesson takes place. You'll see how often each one updates on this tablet, and which are weak, low on battery or without a pulse."
        >
          <Button label="Start check" onPress={startCheck} />
        </EmptyState>
      );
    }
    if (isFinished && check.results.length === 0) {
      return (
        <EmptyState
          icon={Activity}
          title="No straps found"
          message="Most straps switch on only when they are worn. Put one on, then check again."
        />
      );
    }
    return <CheckResults check={check} />;
  }

  return (
    <ScreenLayout
      title="Strap check"
      onBack={navigation.goBack}
      actions={
        shareAction && [shareAction, { label: 'Check again', icon: RotateCcw, onPress: startCheck }]
      }
      isScrollable={!check?.results.length}
    >
      <BluetoothBanner />
      {renderContent()}
    </ScreenLayout>
  );
}
