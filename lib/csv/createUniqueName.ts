import { MAX_NAME_LENGTH } from '@/constants/limits';
import { toNameKey } from '@/lib/domain/account';

/** Shortens `name` to the limit and numbers it if its key is in `usedKeys`. The result's key is added. */
export function createUniqueName(name: string, usedKeys: Set<string>): string {
  let uniqueName = truncateName(name, MAX_NAME_LENGTH);
  for (let count = 2; usedKeys.has(toNameKey(uniqueName)); count += 1) {
    const suffix = ` (${count})`;
    uniqueName = truncateName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  usedKeys.add(toNameKey(uniqueName));
  return uniqueName;
}

function truncateName(name: string, maxLength: number): string {
  if (name.length <= maxLength) return name;
  // A cut inside a surrogate pair would leave its first half.
  return `${name.slice(0, maxLength - 1).replace(/[\s\ud800-\udbff]$/, '')}…`;
}
