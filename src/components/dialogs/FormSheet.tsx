import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme';
import { Button } from '../Button';
import type { Action } from '../Touchable';
import { Sheet } from './Sheet';
import { useAskToDiscard } from './useAsk';

interface Props {
  title: string;
  isDirty: boolean;
  saveLabel?: string;
  onSave: Action;
  onCancel: () => void;
  children: ReactNode;
}

export function FormSheet({
  title,
  isDirty,
  saveLabel = 'Save',
  onSave,
  onCancel,
  children,
}: Props): ReactNode {
  const askToDiscard = useAskToDiscard();
  const cancel = (): void => (isDirty ? void askToDiscard(onCancel) : onCancel());
  return (
    <Sheet
      title={title}
      onDismiss={cancel}
      footer={
        <View style={layout.row}>
          <View style={layout.fill}>
            <Button variant="plain" label="Cancel" onPress={cancel} />
          </View>
          <View style={layout.fill}>
            <Button label={saveLabel} onPress={onSave} />
          </View>
        </View>
      }
    >
      {children}
    </Sheet>
  );
}
