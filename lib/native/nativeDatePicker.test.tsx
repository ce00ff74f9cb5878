import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';

import { describePlatform } from '@/test/support/describePlatform';

import { nativeDatePicker } from './nativeDatePicker';

// Only the Android dialog modules are replaced, so the library's own JavaScript runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const dialog = { open: jest.fn(), dismiss: jest.fn() };
  return {
    ...registry,
    getEnforcing: (name) => (/^RNC\w+Picker$/.test(name) ? dialog : registry.getEnforcing(name)),
  };
});

const { Picker, presentation } = nativeDatePicker;
const BOUNDS = { minimumDate: new Date(1970, 0, 1, 12), maximumDate: new Date(2027, 0, 31, 12) };
const PICKED_DATE = new Date(2026, 2, 15);

function createProps() {
  return {
    ...BOUNDS,
    date: new Date(2027, 0, 1),
    colorScheme: 'dark',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
}

function renderPicker() {
  const props = createProps();
  render(<Picker {...props} />);
  return props;
}

describePlatform('ios', () => {
  test('is an inline spinner with the bounds and the colour scheme', () => {
    renderPicker();

    expect(presentation).toBe('inline');
    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      ...BOUNDS,
      display: 'spinner',
      themeVariant: 'dark',
    });
  });

  test('reports the date of a native change event', () => {
    const { onChange } = renderPicker();

    fireEvent(screen.root, 'change', { nativeEvent: { timestamp: PICKED_DATE.getTime() } });

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  });
});

describePlatform('android', () => {
  const nativeDialog = TurboModuleRegistry.getEnforcing('RNCDatePicker');

  beforeEach(() => {
    jest.clearAllMocks();
    nativeDialog.open.mockReturnValue(new Promise(() => undefined));
  });

  test('is a dialog that opens with the bounds', () => {
    renderPicker();

    expect(presentation).toBe('dialog');
    expect(nativeDialog.open.mock.lastCall[0]).toMatchObject({
      minimumDate: BOUNDS.minimumDate.getTime(),
      maximumDate: BOUNDS.maximumDate.getTime(),
    });
  });

  test('does not reopen when its callbacks change', () => {
    renderPicker();

    screen.rerender(<Picker {...createProps()} />);

    expect(nativeDialog.open).toHaveBeenCalledTimes(1);
  });

  test('reports the picked date', async () => {
    nativeDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: PICKED_DATE.getTime() });

    const { onChange } = renderPicker();

    await waitFor(() => expect(onChange).toHaveBeenCalledWith(PICKED_DATE));
  });

  test.each([
    ['Cancel', async () => ({ action: 'dismissedAction' })],
    ['a failure to open', () => Promise.reject(new Error('E_NO_ACTIVITY'))],
  ])('reports %s as a dismissal', async (_, openDialog) => {
    nativeDialog.open.mockImplementation(openDialog);

    const { onDismiss } = renderPicker();

    await waitFor(() => expect(onDismiss).toHaveBeenCalled());
  });

  test('closes the dialog when it unmounts', () => {
    renderPicker();

    screen.unmount();

    expect(nativeDialog.dismiss).toHaveBeenCalled();
  });
});
