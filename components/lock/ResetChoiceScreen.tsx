import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Footnote } from '@/components/ui/Footnote';
import { FormScreen } from '@/components/ui/FormScreen';
import { RowGroup } from '@/components/ui/RowGroup';
import { StepIntro } from '@/components/ui/StepIntro';
import { useAdapters } from '@/hooks/useAdapters';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useDeviceValue } from '@/hooks/useDeviceValue';

type ResetChoiceScreenProps = {
  submitLabel: string;
  onSubmit: (isPasscodeResetAllowed: boolean) => Promise<void>;
  onBack: () => void;
};

/** Neither answer is preselected: one risks the user's data, the other their privacy. */
export function ResetChoiceScreen({ submitLabel, onSubmit, onBack }: ResetChoiceScreenProps): ReactElement {
  const [hasPasscode] = useDeviceValue(useAdapters().biometrics.hasDevicePasscode);
  const [choice, setChoice] = useState<boolean | null>(null);
  const isAllowed = hasPasscode === false ? false : choice;
  useAndroidBack(onBack);

  const footer = (
    <ActionButton
      label={submitLabel}
      isDisabled={isAllowed === null}
      onPress={() => onSubmit(isAllowed === true)}
    />
  );
  return (
    <FormScreen title="New PIN" dismissal="back" onDismiss={onBack} footer={footer}>
      <StepIntro
        icon="help-buoy-outline"
        title="If you forget your PIN"
        message="Tallymoon has no account, so nobody can send you a new one."
      />
      <RowGroup>
        {hasPasscode !== false && (
          <ChoiceRow
            icon="phone-portrait-outline"
            title="Use my phone’s passcode"
            subtitle="Anyone who can unlock this phone can set a new PIN."
            isChecked={isAllowed === true}
            onPress={() => setChoice(true)}
          />
        )}
        <ChoiceRow
          icon="refresh-outline"
          title="Erase and restore a backup"
          subtitle="More private. Without a backup, your data is lost."
          isChecked={isAllowed === false}
          onPress={() => setChoice(false)}
        />
      </RowGroup>
      {hasPasscode === false && <Footnote phrase="This phone has no passcode, so this is the only way." />}
    </FormScreen>
  );
}
