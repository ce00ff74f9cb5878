import { Platform } from 'react-native';

/** Declares the tests in `declareTests` under one platform preset only. */
export function describePlatform(platform: 'ios' | 'android', declareTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}
