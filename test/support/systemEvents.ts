import { act } from '@testing-library/react-native';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

import { advanceTimers } from './userActions';

const appStateListeners = new Set<(status: AppStateStatus) => void>();
const backListeners = new Set<() => unknown>();

function captureListeners(emitter, listeners) {
  listeners.clear();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function resetSystemEvents() {
  AppState.currentState = 'active';
  captureListeners(AppState, appStateListeners);
  captureListeners(BackHandler, backListeners);
}

export async function changeAppState(status: AppStateStatus) {
  AppState.currentState = status;
  await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
  await advanceTimers();
}

/** Calls the listeners from the newest to the oldest until one handles the press, as Android does. */
export async function pressAndroidBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
  await advanceTimers();
}
