import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { IconButton } from '../../components/Button';
import { Caption } from '../../components/Text';
import { sum } from '../../helpers/collections';
import { counted } from '../../helpers/wording/text';
import { formatDate } from '../../helpers/wording/time';
import { useToday } from '../../providers/TodayProvider';
import { layout, SPACE, useColors } from '../../theme';
import { Mark, MARK_SIZE, type Point } from './chartSeries';

/** More marks than this would touch on a small phone, so a long history is paged. */
const POINTS_PER_PAGE = 20;
const AXIS = [10, 7, 4, 1];
const HEIGHT_PER_POINT = 12;
const PLOT_HEIGHT = 9 * HEIGHT_PER_POINT;
const HEADROOM = 10;
const INSET = SPACE.m;

export function RatingChart({ points }: { points: Point[] }): ReactNode {
  const today = useToday();
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);
  const end = Math.max(
    points.length - page * POINTS_PER_PAGE,
    Math.min(points.length, POINTS_PER_PAGE),
  );
  const shown = points.slice(Math.max(0, end - POINTS_PER_PAGE), end);
  const [from, to] = [shown[0], shown.at(-1)].map(
    (point) => point && formatDate(point.session.startedAt, today),
  );
  const ratings = shown.map(({ session }) => session.rating).join(', ');
  const mean = sum(points.map(({ session }) => session.rating)) / points.length;

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={`Chart of ${counted(shown.length, 'rating')} from ${from} to ${to}: ${ratings}`}
        style={styles.chart}
      >
        <View style={styles.axis}>
          {AXIS.map((value) => (
            <View key={value} style={styles.tick}>
              <Caption variant="small">{value}</Caption>
            </View>
          ))}
        </View>
        {/* A covered screen can measure as zero, which must not wipe the chart. */}
        <View
          style={layout.fill}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        >
          <View style={styles.plot}>
            {width > 0 && <Plot points={shown} width={width} mean={mean} />}
          </View>
          <View style={styles.spread}>
            <Caption variant="small">{from}</Caption>
            <Caption variant="small">{to !== from && to}</Caption>
          </View>
        </View>
      </View>
      {points.length > POINTS_PER_PAGE && (
        <View style={styles.spread}>
          <IconButton
            repeatable
            icon="chevron-left"
            label="Earlier ratings"
            disabled={end <= POINTS_PER_PAGE}
            onPress={() => setPage(page + 1)}
          />
          <Caption
            style={layout.shrink}
          >{`${end - shown.length + 1}–${end} of ${points.length}`}</Caption>
          <IconButton
            repeatable
            icon="chevron-right"
            label="Later ratings"
            disabled={page === 0}
            onPress={() => setPage(page - 1)}
          />
        </View>
      )}
    </View>
  );
}

function Plot({
  points,
  width,
  mean,
}: {
  points: Point[];
  width: number;
  mean: number;
}): ReactNode {
  const colors = useColors();
  const spacing = (width - 2 * INSET) / Math.max(1, points.length - 1);
  // The library's axis starts at 0 and a rating's at 1.
  const data = points.map(({ session }) => ({ value: session.rating - 1 }));
  return (
    <>
      <LineChart
        data={data}
        maxValue={9}
        noOfSections={AXIS.length - 1}
        width={width}
        height={PLOT_HEIGHT}
        spacing={spacing}
        initialSpacing={INSET}
        endSpacing={0}
        disableScroll
        hideDataPoints
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={HEADROOM}
        thickness={1.5}
        color={colors.muted}
        rulesType="solid"
        rulesColor={colors.divider}
        xAxisColor={colors.divider}
        showReferenceLine1
        referenceLine1Position={mean - 1}
        referenceLine1Config={{
          width,
          color: colors.fieldBorder,
          thickness: 1,
          type: 'dashed',
          dashWidth: 3,
          dashGap: 4,
        }}
      />
      {/* Drawn on top, because the library has only two shapes. */}
      {points.map(({ session, series }, index) => (
        <View
          key={session.id}
          style={[
            styles.mark,
            {
              left: INSET + index * spacing,
              top: HEADROOM + (10 - session.rating) * HEIGHT_PER_POINT,
            },
          ]}
        >
          <Mark series={series} />
        </View>
      ))}
    </>
  );
}

const TICK_HEIGHT = PLOT_HEIGHT / (AXIS.length - 1);

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACE.s, pointerEvents: 'none' },
  axis: { marginTop: HEADROOM - TICK_HEIGHT / 2 },
  tick: { height: TICK_HEIGHT, alignItems: 'flex-end', justifyContent: 'center' },
  plot: { height: PLOT_HEIGHT + 2 * HEADROOM, overflow: 'hidden' },
  mark: { position: 'absolute', margin: -MARK_SIZE / 2 },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
