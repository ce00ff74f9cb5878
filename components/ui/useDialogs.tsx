import { useMemo } from 'react';

import { MenuSheet, type Menu } from './MenuSheet';
import { useOverlay } from './OverlayProvider';
import { QuestionDialog, type Question } from './QuestionDialog';

type Confirmation = Omit<Question<boolean>, 'answers'> & { confirmLabel: string; isDestructive?: boolean };

type Dialogs = {
  /** Shows a centred dialog. Resolves to the chosen answer's value, or undefined if it is dismissed. */
  askQuestion<const Value>(question: Question<Value>): Promise<Value | undefined>;
  /** Shows a centred dialog with one action. Resolves to whether the user chose it. */
  confirmAction(confirmation: Confirmation): Promise<boolean>;
  /** Shows a bottom sheet. Resolves to the chosen item's value, or undefined if it is dismissed. */
  showMenu<const Value>(menu: Menu<Value>): Promise<Value | undefined>;
};

export function useDialogs(): Dialogs {
  const showOverlay = useOverlay();
  return useMemo(() => {
    function askQuestion<Value>(question: Question<Value>): Promise<Value | undefined> {
      return showOverlay<Value>((close) => <QuestionDialog {...question} onClose={close} />);
    }

    async function confirmAction({
      confirmLabel,
      isDestructive,
      ...question
    }: Confirmation): Promise<boolean> {
      const variant = isDestructive ? 'destructive' : 'primary';
      const answer = await askQuestion({
        ...question,
        answers: [{ value: true, label: confirmLabel, variant }],
      });
      return answer === true;
    }

    function showMenu<Value>(menu: Menu<Value>): Promise<Value | undefined> {
      return showOverlay<Value>((close) => <MenuSheet {...menu} onClose={close} />);
    }

    return { askQuestion, confirmAction, showMenu };
  }, [showOverlay]);
}
