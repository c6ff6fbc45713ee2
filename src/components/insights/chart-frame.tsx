import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { SCREEN_MARGIN } from '@/constants/theme';
import { MONO_GLYPH_WIDTH, TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

import { AXIS_FONT_SIZE, AxisLabel, AxisLabelRow } from './axis-labels';

/** Keeps a marker at the edge of the plot inside the SVG. */
const PLOT_INSET = 9;
const CARD_PADDING = 16;
const DRAG_ACTIVATION_DISTANCE = 4;
const SCROLL_ACTIVATION_DISTANCE = 12;

export interface ChartScale {
  /** `fraction` is 0 at the left edge of the plot and 1 at the right edge. */
  getX: (fraction: number) => number;
  getY: (value: number) => number;
}

export interface AxisTick {
  value: number;
  label: string;
}

interface ChartFrameProps {
  height: number;
  maxValue: number;
  yTicks: AxisTick[];
  xLabels: string[];
  /** Replaces the chart for screen readers. */
  summary: string;
  /** Receives the horizontal fraction, 0 to 1, under the finger, and null on release. */
  onScrub: (fraction: number | null) => void;
  renderPlot: (scale: ChartScale) => ReactNode;
  testID: string;
}

/** The axes, grid and touch handling of a chart inside a Card. */
export function ChartFrame({
  height,
  maxValue,
  yTicks,
  xLabels,
  summary,
  onScrub,
  renderPlot,
  testID,
}: ChartFrameProps): ReactElement {
  const { colors } = useTheme();
  const estimatedWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + CARD_PADDING);
  const [width, setWidth] = useState(estimatedWidth);

  const yLabelWidth = Math.max(...yTicks.map(({ label }) => label.length)) * AXIS_FONT_SIZE * MONO_GLYPH_WIDTH;
  const plotLeft = yLabelWidth + PLOT_INSET;
  const plotWidth = width - plotLeft - PLOT_INSET;
  const getX = (fraction: number): number => plotLeft + fraction * plotWidth;
  const getY = (value: number): number => PLOT_INSET + (1 - value / maxValue) * (height - 2 * PLOT_INSET);

  const handleTouch = ({ x }: { x: number }): void => onScrub(Math.min(1, Math.max(0, (x - plotLeft) / plotWidth)));
  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
    .onBegin(handleTouch)
    .onUpdate(handleTouch)
    .onFinalize(() => onScrub(null))
    .withTestId(testID);

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || estimatedWidth)}
      >
        {yTicks.map(({ value, label }) => (
          <View key={value} className="absolute" style={{ top: getY(value) - TEXT_VARIANTS.data.lineHeight / 2 }}>
            <AxisLabel text={label} />
          </View>
        ))}
        <Svg width="100%" height={height}>
          <Path
            d={yTicks.map(({ value }) => `M${getX(0)} ${getY(value)}H${getX(1)}`).join('')}
            stroke={colors.outline}
          />
          {renderPlot({ getX, getY })}
        </Svg>
        <View style={{ marginLeft: plotLeft, marginRight: PLOT_INSET }}>
          <AxisLabelRow labels={xLabels} />
        </View>
      </View>
    </GestureDetector>
  );
}
