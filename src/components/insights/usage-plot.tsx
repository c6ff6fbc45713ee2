import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { UsageBucket } from '@/domain/usage-series';
import { useTheme } from '@/hooks/use-theme';

import type { ChartScale } from './chart-frame';

const BAR_WIDTH_FRACTION = 0.68;
const MAX_BAR_WIDTH = 22;
const MAX_BAR_RADIUS = 4;
/** A date without use still has a bar, so that it reads as zero and not as missing. */
const MIN_BAR_HEIGHT = 2;
const UNSELECTED_OPACITY = 0.4;

interface UsagePlotProps {
  buckets: UsageBucket[];
  scale: ChartScale;
  color: string;
  /** The bucket under the finger. */
  selectedBucket: UsageBucket | undefined;
}

function createBarPath(index: number, buckets: UsageBucket[], { getX, getY }: ChartScale): string {
  const width = Math.min(MAX_BAR_WIDTH, ((getX(1) - getX(0)) / buckets.length) * BAR_WIDTH_FRACTION);
  const height = Math.max(MIN_BAR_HEIGHT, getY(0) - getY(buckets[index]?.averageAmount ?? 0));
  const radius = Math.min(MAX_BAR_RADIUS, width / 2, height);
  const left = getX((index + 0.5) / buckets.length) - width / 2;
  const top = `q0 ${-radius} ${radius} ${-radius}h${width - 2 * radius}q${radius} 0 ${radius} ${radius}`;
  return `M${left} ${getY(0)}v${radius - height}${top}V${getY(0)}Z`;
}

export function UsagePlot({ buckets, scale, color, selectedBucket }: UsagePlotProps): ReactElement {
  const { colors } = useTheme();
  const getBarColor = ({ averageAmount, averageLimit }: UsageBucket): string =>
    averageAmount > averageLimit ? colors.overLimitFill : color;
  // Bars of one colour share a path, so the number of native views does not follow the range.
  const joinBarPaths = (isIncluded: (bucket: UsageBucket) => boolean): string =>
    `M0 0${buckets.map((bucket, index) => (isIncluded(bucket) ? createBarPath(index, buckets, scale) : '')).join('')}`;
  const limitSteps = buckets.map(
    ({ averageLimit }, index) =>
      `${scale.getX(index / buckets.length)} ${scale.getY(averageLimit)}H${scale.getX((index + 1) / buckets.length)}`,
  );

  return (
    <>
      {[color, colors.overLimitFill].map((barColor, index) => (
        <Path
          key={index}
          d={joinBarPaths((bucket) => getBarColor(bucket) === barColor)}
          fill={barColor}
          opacity={selectedBucket ? UNSELECTED_OPACITY : 1}
        />
      ))}
      {selectedBucket && (
        <Path d={joinBarPaths((bucket) => bucket === selectedBucket)} fill={getBarColor(selectedBucket)} />
      )}
      <Path
        d={`M${limitSteps.join('L')}`}
        fill="none"
        stroke={colors.foreground}
        strokeWidth={1.5}
        strokeDasharray="5 4"
      />
    </>
  );
}
