import { fireEvent, render, screen } from '@testing-library/react-native';

import { IsLockedContext } from '@/hooks/useIsLocked';

import { TouchTarget } from './TouchTarget';

function renderTarget(onPress, isLocked = false) {
  render(
    <IsLockedContext value={isLocked}>
      <TouchTarget label="Save" onPress={onPress} />
    </IsLockedContext>,
  );
  return screen.getByRole('button', { name: 'Save' });
}

test('ignores a second press while the handler is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  const button = renderTarget(onPress);

  fireEvent.press(button);
  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('ignores a press under the lock screen', () => {
  const onPress = jest.fn();

  fireEvent.press(renderTarget(onPress, true));

  expect(onPress).not.toHaveBeenCalled();
});
