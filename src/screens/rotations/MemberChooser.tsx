import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ReedChecklist, type ChecklistItem } from '../../components/reeds/ReedChecklist';
import { Caption } from '../../components/Text';
import { idsOf } from '../../helpers/collections';
import { capitalized, dotted } from '../../helpers/wording/text';
import type { Reed } from '../../types/records';
import type { Navigation } from '../../types/routes';

interface MemberChoice {
  reeds: Reed[];
  chosenIds: string[];
  onChange: (ids: string[]) => void;
}

/** Which reeds are ticked. A reed created on the way was made for this set, so it arrives ticked. */
export function useMemberChoice(reeds: Reed[]): MemberChoice {
  const [untickedIds, setUntickedIds] = useState(() => idsOf(reeds));
  return {
    reeds,
    chosenIds: idsOf(
      reeds.filter(({ id, status }) => status === 'active' && !untickedIds.includes(id)),
    ),
    onChange: (ids) => setUntickedIds(idsOf(reeds).filter((id) => !ids.includes(id))),
  };
}

export function MemberChooser({ reeds, ...choice }: MemberChoice): ReactNode {
  const navigation = useNavigation<Navigation>();
  return (
    <ReedChecklist {...choice} items={reeds.map(itemOf)}>
      {reeds.length === 0 && (
        <Caption>There are no reeds to choose from. Add the ones you play.</Caption>
      )}
      <Button
        variant="tonal"
        icon="plus"
        label="Add a new reed"
        onPress={() => navigation.push('ReedForm', { thenGoBack: true })}
      />
    </ReedChecklist>
  );
}

function itemOf(reed: Reed): ChecklistItem {
  const disabled = reed.status !== 'active';
  const subtitle = disabled
    ? 'Breaking in. It can join a set after its last step.'
    : dotted(capitalized(reed.instrumentType), reed.brandCut, reed.strength);
  return { id: reed.id, title: reed.label, subtitle, disabled };
}
