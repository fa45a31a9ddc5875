import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';
import type { Action } from '../Touchable';
import { Sheet } from './Sheet';
import { useDialog } from './useDialog';

type Choice = Pick<ButtonProps, 'label' | 'variant'> & { onPress?: Action };

interface Question {
  title: string;
  message?: string;
  details?: ReactNode;
  choices?: (Choice | false)[];
  dismissLabel?: string;
}

/** Asks, runs what was chosen, and resolves to whether anything was. */
export function useAsk(): (question: Question) => Promise<boolean> {
  const openDialog = useDialog();
  return async ({ title, message, details, choices = [], dismissLabel = 'Cancel' }) => {
    const chosen = await openDialog<Choice>((close) => (
      <Sheet
        title={title}
        onDismiss={close}
        footer={
          <>
            {choices.map(
              (choice) =>
                choice && <Button key={choice.label} {...choice} onPress={() => close(choice)} />,
            )}
            <Button variant="plain" label={dismissLabel} onPress={close} />
          </>
        }
      >
        {message && <Text>{message}</Text>}
        {details}
      </Sheet>
    ));
    await chosen?.onPress?.();
    return chosen !== undefined;
  };
}

export function useAskToDiscard(): (discard: Action) => Promise<boolean> {
  const ask = useAsk();
  return (discard) =>
    ask({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      choices: [{ label: 'Discard', variant: 'danger', onPress: discard }],
      dismissLabel: 'Keep editing',
    });
}
