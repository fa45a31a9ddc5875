import { useState, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Chips } from '../../components/forms/Chips';
import { Stats } from '../../components/Stats';
import { Caption } from '../../components/Text';
import { findById } from '../../helpers/collections';
import { RECENT } from '../../helpers/ratings';
import { gearNoun } from '../../helpers/wording/gear';
import { averageName, counted, signed } from '../../helpers/wording/text';
import type { ReedProfile } from '../../queries/reedDetail';
import { Mark, seriesOf } from './chartSeries';
import { RatingChart } from './RatingChart';

/** A reed's figures over its chart, which can be narrowed to one piece of gear. */
export function ConditionCard({ profile }: { profile: ReedProfile }): ReactNode {
  const [onlyId, setOnlyId] = useState<string | null>(null);
  const { ratings, average, trailing3, gap, dropping } = profile.figures;
  const { kind, series, points } = seriesOf(profile);
  const only = findById(series, onlyId);

  return (
    <Card>
      <Stats
        stats={[
          { name: averageName(ratings), value: average },
          trailing3 !== null && { name: 'Last 3', value: trailing3 },
          gap !== null && { name: 'Gap', value: signed(gap), tone: dropping ? 'drop' : 'text' },
        ]}
      />
      {ratings < RECENT && (
        <Caption>{`A recent trend appears after ${counted(RECENT - ratings, ratings > 0 ? 'more rating' : 'rating')}.`}</Caption>
      )}
      {points.length > 0 && (
        <RatingChart
          key={only?.id}
          points={points.filter((point) => !only || point.series === only)}
        />
      )}
      {series.length > 1 && (
        <Chips
          compact
          label={`Chart by ${gearNoun(kind, profile.reed.instrumentType)}`}
          chips={[
            { value: null, label: 'All' },
            ...series.map((one) => ({
              value: one.id,
              label: one.name,
              mark: <Mark series={one} />,
            })),
          ]}
          value={only?.id ?? null}
          onChange={setOnlyId}
        />
      )}
    </Card>
  );
}
