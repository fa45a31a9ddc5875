import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Sheet } from '../../components/dialogs/Sheet';
import { useDialog, type Close } from '../../components/dialogs/useDialog';
import { Chips } from '../../components/forms/Chips';
import { OptionMark } from '../../components/forms/OptionRow';
import { PickerRow } from '../../components/forms/PickerRow';
import { Icon } from '../../components/Icon';
import { Loaded } from '../../components/Loaded';
import { PagedRowCard } from '../../components/PagedRowCard';
import { ReedRow } from '../../components/reeds/ReedRow';
import { Section } from '../../components/Section';
import { Caption } from '../../components/Text';
import { usePagination } from '../../components/usePagination';
import { IN_PLAY } from '../../helpers/breakIn';
import type { ReedSummary } from '../../helpers/reedSummary';
import type { Rotation } from '../../queries/rotations';
import { api } from '../../store/api';

/** Large enough that a typical inventory needs no second page. */
const INITIAL_OPTION_COUNT = 40;

const SHELVES = [
  { value: 'in_play', label: 'In play' },
  { value: 'retired', label: 'Retired' },
];

interface Choosing {
  summary: ReedSummary | undefined;
  /** Its reeds are listed first. */
  rotation?: Rotation | null;
  /** For correcting a past session, whose reed may have been retired since. */
  withRetired?: boolean;
}

interface Props extends Choosing {
  subtitle?: string;
  error?: string;
  onPick: (reedId: string) => void;
}

export function ReedPicker({ subtitle, error, onPick, ...choosing }: Props): ReactNode {
  const openDialog = useDialog();

  async function pick(): Promise<void> {
    const reedId = await openDialog<string>((close) => <ReedSheet {...choosing} close={close} />);
    if (reedId) onPick(reedId);
  }

  return (
    <Section title="Reed" error={error}>
      <RowCard>
        {choosing.summary ? (
          <ReedRow
            field="Reed"
            summary={choosing.summary}
            subtitle={subtitle}
            accessory={<Icon name="chevron-down" tone="muted" size={20} />}
            onPress={pick}
          />
        ) : (
          <PickerRow field="Reed" value="Choose a reed" onPress={pick} />
        )}
      </RowCard>
    </Section>
  );
}

function ReedSheet({
  summary,
  rotation,
  withRetired,
  close,
}: Choosing & { close: Close<string> }): ReactNode {
  const [shelf, setShelf] = useState('in_play');
  const members = rotation?.members ?? [];
  const { limit, loadNextPage } = usePagination({
    initialLimit: INITIAL_OPTION_COUNT,
    resetKey: shelf,
  });
  const query = api.useReedsQuery({
    statuses: shelf === 'retired' ? ['retired'] : IN_PLAY,
    sort: 'name',
    limit,
  });

  function renderOption(option: ReedSummary): ReactNode {
    const { id } = option.reed;
    const checked = id === summary?.reed.id;
    return (
      <ReedRow
        key={id}
        role="radio"
        aria-checked={checked}
        summary={option}
        subtitle={id === rotation?.suggestion?.reedId ? 'Suggested' : undefined}
        accessory={<OptionMark role="radio" checked={checked} />}
        onPress={() => close(id)}
      />
    );
  }

  return (
    <Sheet
      title="Choose a reed"
      onDismiss={close}
      footer={<Button variant="plain" label="Cancel" onPress={close} />}
    >
      {withRetired && (
        <Chips compact label="Show" chips={SHELVES} value={shelf} onChange={setShelf} />
      )}
      <RowCard>{members.map(renderOption)}</RowCard>
      <Loaded query={query}>
        {({ items, hasMore }) => {
          const others = items.filter(
            ({ reed }) => !members.some((member) => member.reed.id === reed.id),
          );
          return (
            <>
              {members.length > 0 && others.length > 0 && (
                <Caption variant="label">Other reeds</Caption>
              )}
              {members.length === 0 && others.length === 0 && <Caption>There are none.</Caption>}
              <PagedRowCard
                page={{ items: others, hasMore }}
                renderRow={renderOption}
                nextPageLabel="Show more reeds"
                onLoadNextPage={loadNextPage}
              />
            </>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
