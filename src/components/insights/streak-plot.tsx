import { useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { StreakPoint, StreakSeries } from '@/domain/streak-series';
import { getEpochMs } from '@/domain/time/timestamp';
import { useTheme } from '@/hooks/use-theme';

import type { ChartScale } from './chart-frame';

/** Above this count, the line and the reset markers are thinner, so that adjacent dips stay distinct. */
const MAX_SPARSE_RESET_COUNT = 24;

interface StreakPlotProps {
  series: StreakSeries;
  scale: ChartScale;
  color: string;
  /** The point under the finger. */
  selectedPoint: StreakPoint | null;
}

export function StreakPlot({ series, scale, color, selectedPoint }: StreakPlotProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { segments, currentPoint } = series;
  const startMs = getEpochMs(series.startAt);
  const endMs = getEpochMs(series.endAt);
  const isDense = series.resetCount > MAX_SPARSE_RESET_COUNT;

  const getX = (epochMs: number): number => scale.getX((epochMs - startMs) / (endMs - startMs));
  const formatPoint = ({ epochMs, durationMs }: Pick<StreakPoint, 'epochMs' | 'durationMs'>): string =>
    `${getX(epochMs).toFixed(1)} ${scale.getY(durationMs).toFixed(1)}`;

  const linePath = `M${segments.map(({ first, last }) => `${formatPoint(first)}L${formatPoint(last)}`).join('L')}`;
  const resetPath = segments
    .slice(1)
    .map(({ first }) => `M${formatPoint(first)}v0.01`)
    .join('');
  const projectedPoint = { epochMs: endMs, durationMs: currentPoint.durationMs + endMs - currentPoint.epochMs };
  const markedPoint = selectedPoint ?? currentPoint;

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.5} />
          <Stop offset={1} stopColor={color} stopOpacity={isDense ? 0.3 : 0.02} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath}V${scale.getY(0)}H${getX(startMs)}Z`} fill={`url(#${gradientId})`} />
      {endMs > currentPoint.epochMs && (
        <Path
          d={`M${formatPoint(currentPoint)}L${formatPoint(projectedPoint)}`}
          stroke={color}
          strokeWidth={2.5}
          strokeDasharray="0.1 7"
          strokeLinecap="round"
        />
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={isDense ? 0.8 : 2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {resetPath !== '' && (
        <Path d={resetPath} stroke={colors.relapseFill} strokeWidth={isDense ? 2 : 9} strokeLinecap="round" />
      )}
      {selectedPoint && (
        <Path
          d={`M${getX(selectedPoint.epochMs)} 0V${scale.getY(0)}`}
          stroke={colors.foregroundMuted}
          strokeDasharray="3 3"
        />
      )}
      <Circle
        cx={getX(markedPoint.epochMs)}
        cy={scale.getY(markedPoint.durationMs)}
        r={6}
        fill={markedPoint.isReset ? colors.relapseFill : color}
        stroke={colors.onPrimary}
        strokeWidth={2}
      />
    </>
  );
}
