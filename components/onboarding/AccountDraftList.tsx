import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipButton } from '@/components/ui/ChipButton';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { IconButton } from '@/components/ui/IconButton';
import { useOverlay } from '@/components/ui/OverlayProvider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ACCOUNT_KINDS } from '@/constants/accountKinds';
import { SPACING } from '@/constants/layout';
import { toNameKey } from '@/lib/domain/account';

import { AccountDraftSheet, type AccountDraft } from './AccountDraftSheet';

const SUGGESTIONS: AccountDraft[] = [
  { name: 'Checking', kind: 'checking' },
  { name: 'Savings', kind: 'savings' },
  { name: 'Cash', kind: 'checking' },
  { name: 'Investments', kind: 'investment' },
  { name: 'Pension', kind: 'investment' },
  { name: 'Home', kind: 'property' },
  { name: 'Credit card', kind: 'credit_card' },
  { name: 'Loan', kind: 'debt' },
  { name: 'Mortgage', kind: 'debt' },
];

type AccountDraftListProps = {
  drafts: AccountDraft[];
  /** The names of stored accounts, which a draft may not repeat. */
  reservedNames?: string[];
  onChange: (drafts: AccountDraft[]) => void;
};

/** Builds a list of new accounts from one-tap suggestions and the user's own names. */
export function AccountDraftList({
  drafts,
  reservedNames = [],
  onChange,
}: AccountDraftListProps): ReactElement {
  const showOverlay = useOverlay();
  const draftNames = drafts.map((draft) => draft.name);

  function removeDraft(name: string): void {
    onChange(drafts.filter((draft) => toNameKey(draft.name) !== toNameKey(name)));
  }

  async function addCustomDraft(): Promise<void> {
    const draft = await showOverlay<AccountDraft>((close) => (
      <AccountDraftSheet existingNames={[...reservedNames, ...draftNames]} onClose={close} />
    ));
    if (draft) onChange([...drafts, draft]);
  }

  return (
    <>
      <SectionHeading title="Tap to add" />
      <View style={styles.suggestions}>
        {SUGGESTIONS.filter(({ name }) => !includesName(reservedNames, name)).map((suggestion) => {
          const isAdded = includesName(draftNames, suggestion.name);
          return (
            <ChipButton
              key={suggestion.name}
              text={suggestion.name}
              icon={isAdded ? 'checkmark' : 'add'}
              isChecked={isAdded}
              onPress={() => (isAdded ? removeDraft(suggestion.name) : onChange([...drafts, suggestion]))}
            />
          );
        })}
        <ChipButton text="Another account" icon="create-outline" onPress={addCustomDraft} />
      </View>
      <RowGroup>
        {drafts.map(({ name, kind }) => (
          <GroupedRow
            key={name}
            icon={ACCOUNT_KINDS[kind].icon}
            title={name}
            subtitle={ACCOUNT_KINDS[kind].description}
            control={
              <IconButton
                isPlain
                icon="close"
                color="textMuted"
                label={`Remove ${name}`}
                onPress={() => removeDraft(name)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

function includesName(names: string[], name: string): boolean {
  return names.map(toNameKey).includes(toNameKey(name));
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginTop: -SPACING.sm },
});
