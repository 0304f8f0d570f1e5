import { CommonActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import type { SessionRef } from '../../../domain/session/session';
import { useDialog } from '../../../hooks/useDialog';
import { Button } from '../../ui/Button';
import { DeleteSessionDialog } from '../DeleteSessionDialog';

interface DeleteSessionButtonProps {
  sessionRef: SessionRef;
  className: string;
}

export function DeleteSessionButton(props: DeleteSessionButtonProps): JSX.Element {
  const navigation = useNavigation();
  const { openDialog } = useDialog();

  // The stack holds the summary twice after a visit to a student's history and back to this session.
  function closeSummaries(): void {
    navigation.dispatch(state => {
      const routes = state.routes.filter(
        ({ params }) => !(params && 'id' in params && params.id === props.sessionRef.id),
      );
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  return (
    <Button
      label="Delete lesson"
      variant="dangerSoft"
      icon={Trash}
      onPress={() => openDialog(<DeleteSessionDialog {...props} onConfirm={closeSummaries} />)}
    />
  );
}
