import type { SharedFile } from '@/lib/adapters';

import { useAdapters } from './useAdapters';
import { useToast } from './useToast';

/** Returns a function that opens the share sheet and reports a failure. The system does not report success. */
export function useShareFile(): (file: SharedFile) => Promise<void> {
  const { files } = useAdapters();
  const showToast = useToast();
  return (file) =>
    files
      .shareFile(file)
      .catch(() =>
        showToast('The file could not be shared. Check your phone’s free space and try again.', 'error'),
      );
}
