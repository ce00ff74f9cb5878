import type { ReactElement } from 'react';

import { GroupedRow } from '@/components/ui/GroupedRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackScreen } from '@/components/ui/StackScreen';
import { SummaryText } from '@/components/ui/SummaryText';

export function DisclaimerScreen(): ReactElement {
  return (
    <StackScreen title="Disclaimer">
      <SummaryText
        phrase={[
          'Tallymoon is ',
          { text: 'not financial or debt counseling', isEmphasized: true },
          '. It gives no investment advice and compares you with nobody.',
        ]}
      />
      <SectionHeading title="What the figures are" />
      <RowGroup>
        <GroupedRow
          icon="calculator-outline"
          title="Your own numbers"
          subtitle="Everything is worked out from the balances you enter. Nothing is checked with a bank."
        />
        <GroupedRow
          icon="time-outline"
          title="A look back"
          subtitle="Goal estimates extend your past saving and assume no return. They are not a promise."
        />
      </RowGroup>
      <SectionHeading title="Where your data is kept" />
      <RowGroup>
        <GroupedRow
          icon="phone-portrait-outline"
          title="On this phone"
          subtitle="There is no account and no server, and there are no ads or analytics."
        />
        <GroupedRow
          icon="cloud-outline"
          title="In your phone’s cloud backup"
          subtitle="Only if you have turned that on for your phone."
        />
        <GroupedRow
          icon="document-outline"
          title="In files you share"
          subtitle="A backup opens only with its recovery code. Anyone can read a CSV export."
        />
      </RowGroup>
    </StackScreen>
  );
}
