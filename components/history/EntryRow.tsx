import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { openEntry } from '@/components/entry/openEntry';
import { AppText } from '@/components/ui/AppText';
import { getChangeColor } from '@/components/ui/getChangeColor';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { MonthBadge } from '@/components/ui/IconBadge';
import { IconButton } from '@/components/ui/IconButton';
import { useDialogs } from '@/components/ui/useDialogs';
import { SPACING } from '@/constants/layout';
import { useHasMonthBadge } from '@/hooks/useHasMonthBadge';
import type { EntryItem } from '@/lib/domain/listHistoryYears';
import { formatMonth, formatMonthName } from '@/lib/format/formatMonth';
import { joinPhrases } from '@/lib/format/phrase';

import { listEntryMarks } from './listEntryMarks';
import { RemovalSwipeable } from './RemovalSwipeable';
import { useRemoveMonth } from './useRemoveMonth';

/** A longer mark takes the full width below the row instead of the narrow column beside the amounts. */
const MAX_SUBTITLE_LENGTH = 22;

export const EntryRow = memo(function EntryRow({ item }: { item: EntryItem }): ReactElement {
  const { month, stat } = item;
  const { showMenu } = useDialogs();
  const hasBadge = useHasMonthBadge();
  const removeMonth = useRemoveMonth(month);

  async function openMenu(): Promise<void> {
    const action = await showMenu({
      title: formatMonth(month),
      items: [
        { value: 'edit', title: 'Edit month', icon: 'create-outline' },
        { value: 'remove', title: 'Remove month', icon: 'trash-outline', isDestructive: true },
      ],
    });
    if (action === 'edit') openEntry(month);
    if (action === 'remove') await removeMonth();
  }

  const marks = listEntryMarks(item);
  const subtitleMark = marks.find((mark) => mark.text.length <= MAX_SUBTITLE_LENGTH);
  const footerMarks = marks.filter((mark) => mark !== subtitleMark);
  const netWorth = { amount: stat.netWorth, isExact: true };
  const change = stat.change === null ? undefined : { amount: stat.change, isExact: true, isSigned: true };
  const spokenPhrase = joinPhrases(
    [formatMonth(month), ['net worth ', netWorth], change && ['a change of ', change], ...marks],
    ', ',
  );
  return (
    <RemovalSwipeable onRemove={removeMonth}>
      <GroupedRow
        leading={hasBadge && <MonthBadge month={month} />}
        title={formatMonthName(month)}
        subtitle={subtitleMark?.text}
        subtitleColor={subtitleMark?.color}
        value={netWorth}
        detail={change}
        detailColor={getChangeColor(stat.change ?? 0)}
        spokenPhrase={spokenPhrase}
        trailing={null}
        control={
          <View style={styles.menuButton}>
            <IconButton
              icon="ellipsis-vertical"
              label={`Actions for ${formatMonth(month)}`}
              color="textMuted"
              isPlain
              onPress={openMenu}
            />
          </View>
        }
        onPress={() => openEntry(month)}
        accessibilityActions={[{ name: 'remove', label: 'Remove month' }]}
        onAccessibilityAction={removeMonth}
      />
      {footerMarks.length > 0 && (
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => openEntry(month)}
          style={[styles.footer, hasBadge && styles.badgeIndent]}
        >
          {footerMarks.map(({ text, color }, index) => (
            <AppText key={index} variant="secondary" color={color}>
              {text}
            </AppText>
          ))}
        </Pressable>
      )}
    </RemovalSwipeable>
  );
});

const styles = StyleSheet.create({
  // Offsets the invisible part of the button's touch target.
  menuButton: { marginStart: -SPACING.sm, marginEnd: -14 },
  footer: { marginTop: -10, paddingHorizontal: 14, paddingBottom: SPACING.md },
  badgeIndent: { marginStart: 52 },
});
