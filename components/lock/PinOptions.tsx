import { useCallback, type ReactElement } from 'react';

import { GroupedRow } from '@/components/ui/GroupedRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAdapters } from '@/hooks/useAdapters';
import { useDeviceValue } from '@/hooks/useDeviceValue';
import { useToast } from '@/hooks/useToast';
import { readPasscodeReset, writePasscodeReset } from '@/lib/lock/pinSecrets';

import { SECURE_STORE_ERROR } from './messages';

export function PinOptions({ onChangePin }: { onChangePin: () => void }): ReactElement {
  const { secureStore, biometrics } = useAdapters();
  const showToast = useToast();
  const [hasPasscode] = useDeviceValue(biometrics.hasDevicePasscode);
  const [isResetAllowed = false, refreshChoice] = useDeviceValue(
    useCallback(() => readPasscodeReset(secureStore), [secureStore]),
  );

  function saveChoice(isAllowed: boolean): Promise<void> {
    return writePasscodeReset(secureStore, isAllowed).then(refreshChoice, () =>
      showToast(SECURE_STORE_ERROR, 'error'),
    );
  }

  return (
    <>
      <SectionHeading title="Your PIN" />
      <RowGroup>
        <GroupedRow icon="create-outline" title="Change PIN" onPress={onChangePin} />
        {hasPasscode && (
          <SwitchRow
            icon="phone-portrait-outline"
            title="Reset with passcode"
            subtitle={
              isResetAllowed
                ? 'Anyone who can unlock this phone can set a new PIN'
                : 'A forgotten PIN means erasing and restoring a backup'
            }
            isOn={isResetAllowed}
            onChange={saveChoice}
          />
        )}
      </RowGroup>
    </>
  );
}
