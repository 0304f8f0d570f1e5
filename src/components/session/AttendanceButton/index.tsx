import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { JSX } from 'react';
import { Button, type ButtonProps } from '../../ui/Button';

interface AttendanceButtonProps extends Pick<ButtonProps, 'onPress' | 'style'> {
  isAbsent: boolean;
}

export function AttendanceButton({ isAbsent, ...buttonProps }: AttendanceButtonProps): JSX.Element {
  return (
    <Button
      label={isAbsent ? 'Mark present' : 'Mark absent'}
      variant={isAbsent ? 'accent' : 'secondary'}
      icon={isAbsent ? UserCheck : UserX}
      {...buttonProps}
    />
  );
}
