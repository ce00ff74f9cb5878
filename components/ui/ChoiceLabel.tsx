import type { ReactElement, Ref } from 'react';

import { AppText } from './AppText';
import type { FieldHandle } from './useFieldHandle';
import { useHeadingHandle } from './useHeadingHandle';

/** The label above a group of choices. A form moves the screen reader here if the choice is invalid. */
export function ChoiceLabel({ text, ref }: { text: string; ref?: Ref<FieldHandle> }): ReactElement {
  return (
    <AppText ref={useHeadingHandle(ref)} role="heading" variant="label" color="textSecondary">
      {text}
    </AppText>
  );
}
