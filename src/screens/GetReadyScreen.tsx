import { useEffect, type JSX } from 'react';
import { HandoutView } from '../components/straps/GetReady/HandoutView';
import { MirroredStrapList } from '../components/straps/GetReady/MirroredStrapList';
import { useAction } from '../hooks/mutations/useAction';
import { useDisplayStore } from '../hooks/useStores';
import { openPreparation } from '../store/actions/preparation';
import type { RootScreenProps } from '../types/navigation';

/** Both views share this route, so that switching between them disconnects no strap. */
export function GetReadyScreen({ navigation, route }: RootScreenProps<'GetReady'>): JSX.Element {
  const { classId } = route.params;
  const hidesNames = useDisplayStore(state => state.hidesNames);
  const open = useAction(openPreparation);
  useEffect(() => open(classId), [classId, open]);
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !hidesNames, statusBarHidden: hidesNames }),
    [hidesNames, navigation],
  );

  return hidesNames ? <MirroredStrapList classId={classId} /> : <HandoutView classId={classId} />;
}
