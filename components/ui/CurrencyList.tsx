import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { searchCurrencies } from '@/lib/format/currencies';

import { ChoiceRow } from './ChoiceRow';
import { Footnote } from './Footnote';
import { RowGroupItem } from './RowGroup';
import { TextField } from './TextField';

type CurrencyListProps = {
  selectedCode: string;
  onSelect: (code: string) => void;
  /** Content above the search field that scrolls with the list. */
  header: ReactNode;
};

/** The searchable, virtualized list of currencies. It fills its container. */
export function CurrencyList({ selectedCode, onSelect, header }: CurrencyListProps): ReactElement {
  const [query, setQuery] = useState('');
  // The order follows the initial selection, so that a row does not move when it is tapped.
  const [initialCode] = useState(selectedCode);
  const currencies = searchCurrencies(query, initialCode);
  return (
    <FlatList
      data={currencies}
      keyExtractor={({ code }) => code}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <TextField
            label="Search currencies"
            isLabelHidden
            placeholder="Search"
            value={query}
            onChangeText={setQuery}
            autoCorrect={false}
            returnKeyType="search"
          />
        </View>
      }
      ListEmptyComponent={<Footnote phrase="No currency matches. Try a three-letter code, such as EUR." />}
      renderItem={({ item: { code, name }, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === currencies.length - 1}>
          <ChoiceRow
            title={name}
            subtitle={code}
            isChecked={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        </RowGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
