import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { formatPhrase, speakPhrase, type Phrase } from '@/lib/format/phrase';

import { AppText, type AppTextProps } from './AppText';

type PhraseTextProps = Omit<AppTextProps, 'children'> & { phrase: Phrase };

/** Shows `phrase`, and gives screen readers its spoken form. */
export function PhraseText({ phrase, ...textProps }: PhraseTextProps): ReactElement {
  const formatter = useFormatter();
  const text = formatPhrase(phrase, formatter);
  const spokenText = speakPhrase(phrase, formatter);
  return (
    <AppText aria-label={spokenText === text ? undefined : spokenText} {...textProps}>
      {text}
    </AppText>
  );
}
