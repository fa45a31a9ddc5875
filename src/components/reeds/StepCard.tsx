import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CurrentStep } from '../../helpers/breakIn';
import { describeTarget } from '../../helpers/wording/reed';
import { dotted } from '../../helpers/wording/text';
import { Card } from '../Card';
import { Caption, Text } from '../Text';

export function StepCard({
  step,
  children,
}: {
  step: CurrentStep;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card>
      <View accessible>
        <Caption>
          {dotted(`Break-in step ${step.number} of ${step.of}`, describeTarget(step))}
        </Caption>
        <Text variant="heading">{step.title}</Text>
        {step.instruction && <Text>{step.instruction}</Text>}
      </View>
      {children}
    </Card>
  );
}
