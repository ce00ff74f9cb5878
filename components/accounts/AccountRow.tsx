import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { AccessibilityProps } from 'react-native';

import { GroupedRow } from '@/components/ui/GroupedRow';
import { ACCOUNT_KINDS } from '@/constants/accountKinds';
import { addMonths } from '@/lib/domain/month';
import type { AccountSummary } from '@/lib/domain/summarizeAccounts';
import { formatMonth, formatShortMonth } from '@/lib/format/formatMonth';
import { joinPhrases, type Phrase } from '@/lib/format/phrase';

import { getBalanceProps } from './getBalanceProps';

type AccountRowProps = AccessibilityProps & { summary: AccountSummary };

export function AccountRow({ summary, ...accessibilityProps }: AccountRowProps): ReactElement {
  const { account, latestStat } = summary;
  const { label, icon } = ACCOUNT_KINDS[account.kind];
  const isArchived = account.archivedFromMonth !== null;
  return (
    <GroupedRow
      icon={isArchived ? 'archive-outline' : icon}
      title={account.name}
      subtitle={joinPhrases([label, describeStatus(summary)], ' · ')}
      valueColor={isArchived ? 'textMuted' : 'text'}
      onPress={() => router.navigate({ pathname: '/account/[id]', params: { id: account.id } })}
      {...(latestStat && getBalanceProps(latestStat))}
      {...(isArchived && latestStat && { detail: 'last balance', detailColor: 'textMuted' })}
      {...accessibilityProps}
    />
  );
}

function describeStatus({ account: { kind, archivedFromMonth }, latestStat }: AccountSummary): Phrase | null {
  if (archivedFromMonth !== null) {
    const lastMonth = addMonths(archivedFromMonth, -1);
    return { text: `to ${formatShortMonth(lastMonth)}`, spoken: `archived after ${formatMonth(lastMonth)}` };
  }
  if (!latestStat) return 'no balance yet';
  if (latestStat.amount >= 0 || kind === 'total') return null;
  return kind === 'credit_card' ? 'in credit' : 'overdrawn';
}
