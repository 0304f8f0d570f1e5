import { act, renderHook, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { DialogProvider } from '../../src/components/ui/Dialog/DialogProvider';
import { useDialog } from '../../src/hooks/useDialog';
import { ThemeProvider } from '../../src/theme';

// Unlike its mock, the iOS `Modal` stays mounted until the native view reports `onDismiss`.
jest.unmock('react-native/Libraries/Modal/Modal');

function Providers({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider preference="light">
      <DialogProvider>{children}</DialogProvider>
    </ThemeProvider>
  );
}

function getNativeModal() {
  return screen.UNSAFE_root.find(node => String(node.type) === 'RCTModalHostView');
}

function finishFadeOut() {
  act(() => getNativeModal().props.onDismiss());
}

function renderClosingDialog(onClosed?: () => void) {
  const controls = renderHook(useDialog, { wrapper: Providers }).result.current;
  act(() => controls.openDialog(<Text>First</Text>));
  act(() => controls.closeDialog(onClosed));
  return controls;
}

test('the modal is not presented again while it is fading out', () => {
  const { openDialog } = renderClosingDialog();

  act(() => openDialog(<Text>Second</Text>));

  expect(getNativeModal().props.visible).toBe(false);
});

test('a dialog that opens during the fade-out does not mount in the closing modal', () => {
  const { openDialog } = renderClosingDialog();

  act(() => openDialog(<Text>Second</Text>));

  expect(screen.queryByText('Second')).toBeNull();
});

test('a dialog that opens during the fade-out appears after it', () => {
  const { openDialog } = renderClosingDialog();
  act(() => openDialog(<Text>Second</Text>));

  finishFadeOut();

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('onClosed waits for the end of the fade-out', () => {
  const onClosed = jest.fn();
  renderClosingDialog(onClosed);
  expect(onClosed).not.toHaveBeenCalled();

  finishFadeOut();

  expect(onClosed).toHaveBeenCalledTimes(1);
});
