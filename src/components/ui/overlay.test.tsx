import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Modal, Platform } from 'react-native';

import { renderScreen } from '@dev/testing';

import { ConfirmDialog, Sheet, Text } from '.';

function emitKeyboardEvent(name: 'keyboardDidShow' | 'keyboardDidHide') {
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 300 };
  return act(async () => DeviceEventEmitter.emit(name, { endCoordinates }));
}

function pressScrim() {
  fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));
}

async function renderSheet({ isSaving = false } = {}) {
  const onClose = jest.fn();
  await renderScreen(() => (
    <Sheet title="Add a guest" isSaving={isSaving} onClose={onClose}>
      <Text>Name</Text>
    </Sheet>
  ));
  return onClose;
}

afterEach(async () => {
  await emitKeyboardEvent('keyboardDidHide');
  jest.restoreAllMocks();
});

it('closes a sheet when its scrim is pressed', async () => {
  const onClose = await renderSheet();
  pressScrim();
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps a sheet open while it is saving', async () => {
  const onClose = await renderSheet({ isSaving: true });
  pressScrim();
  expect(onClose).not.toHaveBeenCalled();
});

it('only dismisses the keyboard when the scrim is pressed while typing', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const onClose = await renderSheet();
  await emitKeyboardEvent('keyboardDidShow');
  pressScrim();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

it('dismisses the keyboard that is open when a sheet opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await emitKeyboardEvent('keyboardDidShow');
  await renderSheet();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('uses native modals on Android, for the back button, and none on iOS', async () => {
  await renderScreen(() => (
    <Sheet title="Ana" onClose={jest.fn()}>
      <ConfirmDialog
        title="Remove Ana?"
        confirmLabel="Remove"
        onConfirm={jest.fn()}
        onCancel={jest.fn()}
      />
    </Sheet>
  ));
  expect(screen.getByText('Remove Ana?')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 2);
});
