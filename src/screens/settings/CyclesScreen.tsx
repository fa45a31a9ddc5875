import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { counted, dotted } from '../../helpers/wording/text';
import { api } from '../../store/api';
import type { ScreenProps } from '../../types/routes';

export function CyclesScreen({ navigation }: ScreenProps<'Cycles'>): ReactNode {
  return (
    <Screen
      header={<Header title="Break-in cycles" />}
      footer={
        <Button
          icon="plus"
          label="New cycle"
          onPress={() => navigation.navigate('CycleEditor', {})}
        />
      }
    >
      <Loaded query={api.useCyclesQuery()}>
        {(cycles) =>
          cycles.length > 0 ? (
            <RowCard>
              {cycles.map(({ id, name, steps, reedsBreakingIn }) => (
                <Row
                  key={id}
                  title={name}
                  subtitle={dotted(
                    counted(steps.length, 'step'),
                    reedsBreakingIn > 0 && `${counted(reedsBreakingIn, 'reed')} breaking in`,
                  )}
                  onPress={() => navigation.navigate('CycleEditor', { cycleId: id })}
                />
              ))}
            </RowCard>
          ) : (
            <EmptyState
              title="No break-in cycles yet"
              message="Write down how you break in a new reed, and Canebook keeps track of the step that each one has reached."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
