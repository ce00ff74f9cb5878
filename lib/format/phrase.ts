import type { AmountFormatter, AmountOptions } from './amountFormatter';

type AmountPart = AmountOptions & { amount: number };

/** `spoken` replaces `text` for screen readers, as in `{ text: 'Jan', spoken: 'January' }`. */
type TextPart = { text: string; spoken?: string; isEmphasized?: boolean };

export type PhrasePart = string | AmountPart | TextPart;

/**
 * Text whose amounts are still numbers, such as `['You owe ', { amount: 500_00 }, '.']`. One phrase gives
 * both the visible and the spoken form, so the two cannot disagree.
 */
export type Phrase = PhrasePart | Phrase[];

export function listPhraseParts(phrase: Phrase): PhrasePart[] {
  return Array.isArray(phrase) ? phrase.flatMap(listPhraseParts) : [phrase];
}

export function formatPhrase(phrase: Phrase, formatter: AmountFormatter): string {
  if (typeof phrase === 'string') return phrase;
  if (Array.isArray(phrase)) return phrase.map((part) => formatPhrase(part, formatter)).join('');
  return 'amount' in phrase ? formatter.formatAmount(phrase.amount, phrase) : phrase.text;
}

export function speakPhrase(phrase: Phrase, formatter: AmountFormatter): string {
  if (typeof phrase === 'string') return phrase.replaceAll(' · ', ', ');
  if (Array.isArray(phrase)) return phrase.map((part) => speakPhrase(part, formatter)).join('');
  return 'amount' in phrase ? formatter.speakAmount(phrase.amount, phrase) : (phrase.spoken ?? phrase.text);
}

/** Joins the phrases that are present. */
export function joinPhrases(phrases: (Phrase | null | undefined | false)[], separator: string): Phrase {
  return phrases.flatMap((phrase) => (phrase ? [separator, phrase] : [])).slice(1);
}

export function emphasizeText(text: string): PhrasePart {
  return { text, isEmphasized: true };
}
