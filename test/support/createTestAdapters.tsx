import { randomInt, randomLcg } from 'd3-random';
import { TextInput } from 'react-native';

import { createFakeBiometrics } from '@/dev/fakes/createFakeBiometrics';
import { createFakeNotifications } from '@/dev/fakes/createFakeNotifications';
import { createFakeScreenCapture } from '@/dev/fakes/createFakeScreenCapture';
import { createMemoryStore } from '@/dev/fakes/createMemoryStore';
import type { Adapters, DatePickerProps } from '@/lib/adapters';
import { toLocalDate } from '@/lib/domain/month';

import { createFakeFiles } from './createFakeFiles';
import { REGIONS } from './regions';
import { testCrypto } from './testCrypto';

/** Takes a month typed as `YYYY-MM`. */
function FakeDatePicker({ onChange }: DatePickerProps) {
  return (
    <TextInput
      aria-label="System date picker"
      onChangeText={(month) => onChange(toLocalDate(month, 15, 12))}
    />
  );
}

/** Creates the fakes of a US device on 8 January 2027 at 10:00 local time. Tests may change their fields. */
export function createTestAdapters() {
  const clock = { now: new Date(2027, 0, 8, 10), getNow: () => clock.now };
  const device = { region: REGIONS.us, getRegion: () => device.region, getAppVersion: () => '1.0.0' };
  // Seeded, so that a recovery code is the same in every run.
  const drawByte = randomInt.source(randomLcg(1))(256);
  return {
    storage: createMemoryStore(),
    secureStore: createMemoryStore(),
    biometrics: createFakeBiometrics(),
    notifications: createFakeNotifications(),
    files: createFakeFiles(),
    crypto: { ...testCrypto, getRandomBytes: async (length) => Uint8Array.from({ length }, drawByte) },
    datePicker: { presentation: 'dialog', Picker: FakeDatePicker },
    screenCapture: createFakeScreenCapture(),
    screenReader: { announceText: jest.fn(), focusElement: jest.fn() },
    haptics: { playHaptic: jest.fn() },
    clock,
    device,
  } satisfies Adapters;
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
