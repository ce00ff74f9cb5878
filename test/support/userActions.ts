import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Runs pending promises, and the fake timers that are due within `durationMs`. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch', name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export const pressButton = (name: Name) => pressControl('button', name);
export const openTab = (name: Name) => pressControl('tab', name);

/** Focuses the input with the accessible name `label`, replaces its text and leaves it. */
export async function typeText(label: Name, text: string) {
  const input = getInput(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
  await advanceTimers();
}

export function getInput(label: Name) {
  const inputs = screen.getAllByLabelText(label).filter((element) => element.type === 'TextInput');
  if (inputs.length !== 1) throw new Error(`Expected one input labelled ${label}; found ${inputs.length}`);
  return inputs[0];
}

/** Sets the `MonthField` with the label `fieldLabel` to `month` through the system date picker. */
export async function pickMonth(fieldLabel: string, month: string) {
  await pressButton(new RegExp(`^${fieldLabel}: `));
  fireEvent.changeText(screen.getByLabelText('System date picker'), month);
  await advanceTimers();
}

export async function performAccessibilityAction(element, actionName: string) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTimers();
}
