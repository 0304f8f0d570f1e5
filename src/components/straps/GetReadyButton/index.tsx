import type { JSX } from 'react';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { Button, type ButtonProps } from '../../ui/Button';
import { useGetReadyAction } from './useGetReadyAction';

interface GetReadyButtonProps extends Pick<ButtonProps, 'style'> {
  schoolClass: SchoolClass;
}

/** Renders nothing unless the class can get ready. */
export function GetReadyButton({
  schoolClass,
  style,
}: GetReadyButtonProps): JSX.Element | undefined {
  const action = useGetReadyAction(schoolClass.id);
  return (
    action && (
      <Button
        {...action}
        accessibilityLabel={`${action.label} for ${schoolClass.name}`}
        style={style}
      />
    )
  );
}
