import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Button, IconButton } from '../../components/Button';
import { deletion, MenuButton } from '../../components/dialogs/MenuButton';
import { useAsk } from '../../components/dialogs/useAsk';
import { usePrompt } from '../../components/dialogs/usePrompt';
import { EmptyState } from '../../components/EmptyState';
import { Header, PageTitle } from '../../components/Header';
import { LoadedScreen } from '../../components/Loaded';
import { ReedRow } from '../../components/reeds/ReedRow';
import { Screen } from '../../components/Screen';
import { SortableList } from '../../components/SortableList';
import { useLeaveScreen } from '../../components/useLeaveScreen';
import { counted, dotted } from '../../helpers/wording/text';
import { describeRest } from '../../helpers/wording/time';
import { deleteSet, moveInSet, removeFromSet, renameSet } from '../../operations/sets';
import { useToday } from '../../providers/TodayProvider';
import type { Rotation } from '../../queries/rotations';
import { api } from '../../store/api';
import { usePerform, useWhileShown } from '../../store/hooks';
import type { Navigation, ScreenProps } from '../../types/routes';

export function SetDetailScreen({ route, navigation }: ScreenProps<'SetDetail'>): ReactNode {
  const query = api.useRotationQuery(route.params.setId, useWhileShown());
  return (
    <LoadedScreen query={query}>
      {(rotation) => (
        <Screen
          body="list"
          header={<SetHeader rotation={rotation} />}
          footer={
            <Button
              icon="plus"
              label="Add reeds"
              onPress={() => navigation.navigate('AddToSet', route.params)}
            />
          }
        >
          <Members rotation={rotation} />
        </Screen>
      )}
    </LoadedScreen>
  );
}

function SetHeader({ rotation: { id, name } }: { rotation: Rotation }): ReactNode {
  const leaveScreen = useLeaveScreen();
  const perform = usePerform();
  const prompt = usePrompt();
  const ask = useAsk();

  function rename(): Promise<void> {
    return prompt({
      title: 'Rename set',
      label: 'Name',
      initial: name,
      save: (text) => perform(renameSet, id, text),
    });
  }

  async function remove(): Promise<void> {
    const isDeleted = await ask({
      title: `Delete ${name}?`,
      message: 'Its reeds and their sessions are kept.',
      choices: [{ label: 'Delete', variant: 'danger', onPress: () => perform(deleteSet, id) }],
    });
    if (isDeleted) leaveScreen();
  }

  return (
    <Header>
      <IconButton icon="pencil-outline" label="Rename set" onPress={rename} />
      <MenuButton subject={name} items={[deletion('Delete set', remove)]} />
    </Header>
  );
}

const Members = memo(function Members({ rotation }: { rotation: Rotation }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const perform = usePerform();
  const today = useToday();
  const { id: setId, name, members, suggestion } = rotation;
  return (
    <SortableList
      header={
        <PageTitle
          title={name}
          subtitle={dotted(
            counted(members.length, 'reed'),
            members.length > 1 && 'played in this order',
          )}
        />
      }
      empty={
        <EmptyState
          title="Add reeds to this set"
          message="Canebook suggests them in turn, so each one gets its rest."
        />
      }
      onMove={(reedId, to) => perform(moveInSet, setId, reedId, to)}
      entries={members.map((summary) => {
        const { id: reedId, label } = summary.reed;
        return {
          id: reedId,
          name: label,
          removal: {
            label: 'Remove from set',
            icon: 'minus-circle-outline',
            onPress: () => perform(removeFromSet, setId, reedId),
          },
          content: (
            <ReedRow
              summary={summary}
              withArt={false}
              subtitle={dotted(
                reedId === suggestion?.reedId && 'Next',
                describeRest(summary.lastPlayedAt, today),
              )}
              onPress={() => navigation.push('ReedDetail', { reedId })}
            />
          ),
        };
      })}
    />
  );
});
