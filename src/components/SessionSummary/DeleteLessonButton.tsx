import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import type { SessionRef } from '../../domain/session/session';
import { useDialog } from '../../hooks/useDialog';
import { Button } from '../Button';
import { DeleteLessonDialog } from '../DeleteLessonDialog';

interface DeleteLessonButtonProps {
  sessionRef: SessionRef;
  className: string;
}

export function DeleteLessonButton(props: DeleteLessonButtonProps): JSX.Element {
  const navigation = useNavigation();
  const { openDialog } = useDialog();
  return (
    <Button
      label="Delete lesson"
      variant="dangerSoft"
      icon={Trash}
      onPress={() => openDialog(<DeleteLessonDialog {...props} onConfirm={navigation.goBack} />)}
    />
  );
}
