import type { ReactElement } from 'react';

import { CurrencyList } from '@/components/ui/CurrencyList';
import { Footnote } from '@/components/ui/Footnote';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { useOverlay } from '@/components/ui/OverlayProvider';

import { useSetting } from './useSetting';

export function CurrencyRow(): ReactElement {
  const [currency, saveCurrency] = useSetting('currency');
  const showOverlay = useOverlay();

  async function pickCurrency(): Promise<void> {
    const pickedCode = await showOverlay<string>((close) => (
      <ModalSheet title="Currency" isFullHeight onClose={close}>
        <CurrencyList
          selectedCode={currency}
          onSelect={close}
          header={<Footnote phrase="Only the label changes. Your amounts are not converted." />}
        />
      </ModalSheet>
    ));
    if (pickedCode) await saveCurrency(pickedCode);
  }

  return (
    <GroupedRow
      icon="cash-outline"
      title="Currency"
      value={currency}
      valueColor="textMuted"
      onPress={pickCurrency}
    />
  );
}
