import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import type { ButtonProps } from '../../ui/Button';

export function useStrapCheckAction(): ButtonProps {
  const navigation = useNavigation();
  return {
    label: 'Strap check',
    variant: 'secondary',
    icon: Activity,
    onPress: () => navigation.navigate('StrapCheck'),
  };
}
