import type { ReactElement } from 'react';

import { ActionButton } from './ActionButton';
import { closeScreen } from './closeScreen';
import { EmptyState } from './EmptyState';
import { IconBadge } from './IconBadge';
import { StackScreen } from './StackScreen';

/** The screen for a route whose id matches no record, as after an outdated deep link. */
export function MissingRecordScreen({ recordType }: { recordType: 'Account' | 'Goal' }): ReactElement {
  return (
    <StackScreen title={recordType}>
      <EmptyState
        illustration={<IconBadge icon="search-outline" isLarge />}
        title={`This ${recordType.toLowerCase()} is not here`}
        message="It may have been deleted."
      >
        <ActionButton label="Go back" onPress={closeScreen} />
      </EmptyState>
    </StackScreen>
  );
}
