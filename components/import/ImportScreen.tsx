import { useState, type ReactElement } from 'react';

import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import type { NamedFile } from './usePickBalanceFile';

export function ImportScreen(): ReactElement {
  const [namedFile, setNamedFile] = useState<NamedFile | null>(null);
  return namedFile ? (
    <PreviewStep {...namedFile} onBack={() => setNamedFile(null)} />
  ) : (
    <FileStep onPick={setNamedFile} />
  );
}
