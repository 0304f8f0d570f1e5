import { screen } from '@testing-library/react-native';

export function getTile(name: string) {
  return screen.getByRole('button', { name: new RegExp(`^${name},`) });
}
