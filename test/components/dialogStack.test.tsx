import { View } from 'react-native';
import { EMPTY_DIALOG_STACK, reduceDialogStack } from '../../src/components/ui/Dialog/dialogStack';

function openDialogs(...openerIds: number[]) {
  return openerIds.reduce(
    (stack, openerId) => reduceDialogStack(stack, { type: 'open', openerId, content: <View /> }),
    EMPTY_DIALOG_STACK,
  );
}

test('a dialog that a screen opens twice is on the stack once', () => {
  expect(openDialogs(0, 0).entries).toHaveLength(1);
});

test('a dialog can open another of its own type', () => {
  expect(openDialogs(0, 1).entries).toHaveLength(2);
});

test('closing a dialog also closes those above it', () => {
  expect(
    reduceDialogStack(openDialogs(0, 1, 2), { type: 'close', fromId: 2 }).entries,
  ).toMatchObject([{ id: 1 }]);
});
