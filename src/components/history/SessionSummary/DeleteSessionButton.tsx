import { useNavigation } from '@react-navigation/native';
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

  return (
    <Button
      label="Delete lesson"
      variant="dangerSoft"
      icon={Trash}
      onPress={() => openDialog(<DeleteSessionDialog {...props} onConfirm={navigation.goBack} />)}
    />
  );
}
