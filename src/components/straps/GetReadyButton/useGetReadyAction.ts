import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useActiveClassId } from '../../../hooks/useLiveSession';
import { useStudentStraps } from '../../../hooks/useStudentStraps';
import type { ButtonProps } from '../../ui/Button';

/** Undefined for a class without straps, and while any class has a session. */
export function useGetReadyAction(classId: string): ButtonProps | undefined {
  const navigation = useNavigation();
  const hasStraps = useStudentStraps(classId).some(entry => entry.strap);
  const hasActiveSession = useActiveClassId() !== undefined;
  if (!hasStraps || hasActiveSession) {
    return undefined;
  }
  return {
    label: 'Get ready',
    icon: ListChecks,
    variant: 'secondary',
    onPress: () => navigation.navigate('GetReady', { classId }),
  };
}
