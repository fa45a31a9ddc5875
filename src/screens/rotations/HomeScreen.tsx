import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { api } from '../../store/api';
import { useWhileShown } from '../../store/hooks';
import type { Navigation } from '../../types/routes';
import { useCanStart } from '../sessions/useCanStart';
import { SetCard } from './SetCard';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const query = api.useLineupQuery(undefined, useWhileShown());
  const canStart = useCanStart();
  const hasSets = Boolean(query.data?.rotations.length);
  const createSet = { label: 'Create set', onPress: () => navigation.navigate('NewSet') };
  const startSession = {
    label: 'Start session',
    onPress: () => navigation.navigate('SessionSetup', {}),
  };

  return (
    <Screen
      header={
        <TabHeader title="Rotations">
          {hasSets && <IconButton icon="plus" tone="primary" {...createSet} />}
        </TabHeader>
      }
      footer={hasSets && canStart && <Button {...startSession} />}
    >
      <Loaded query={query}>
        {({ rotations, kit }) =>
          hasSets ? (
            rotations.map((rotation) => (
              <SetCard
                key={rotation.id}
                rotation={rotation}
                kit={kit}
                canStart={canStart}
                isStale={query.isFetching}
              />
            ))
          ) : (
            <EmptyState
              title="No rotation sets yet"
              message="Put the reeds you play in a set, and Canebook tells you which one is next."
            >
              <Button {...createSet} />
              {canStart && <Button variant="plain" {...startSession} />}
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
