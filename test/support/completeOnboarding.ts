import { pressButton, pressControl } from './userActions';

/** Goes from the welcome screen to Home, with a single total or with the suggested accounts `accountNames`. */
export async function completeOnboarding(accountNames: string[] = []) {
  await pressButton('Get started');
  await pressButton('Continue');
  await pressButton('Continue');
  if (accountNames.length > 0) await pressControl('radio', /^A list of accounts/);
  for (const name of accountNames) await pressControl('checkbox', name);
  await pressButton('Continue');
  await pressButton('I understand');
}
