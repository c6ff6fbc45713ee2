import type { ReactElement } from 'react';

import { AppText } from '@/components/base/app-text';
import { MONO_GLYPH_WIDTH, TEXT_VARIANTS } from '@/constants/typography';

const FONT_SIZE_RATIO = 0.31;
const TEXT_WIDTH_RATIO = 0.62;

interface DialFigureProps {
  dialSize: number;
  value: string;
  label: string;
}

/** The number and label inside a Dial. They scale with the dial, not with the system text size. */
export function DialFigure({ dialSize, value, label }: DialFigureProps): ReactElement {
  const fittedFontSize = (dialSize * TEXT_WIDTH_RATIO) / (value.length * MONO_GLYPH_WIDTH);
  const fontSize = Math.min(TEXT_VARIANTS.dial.fontSize, dialSize * FONT_SIZE_RATIO, fittedFontSize);
  return (
    <>
      <AppText variant="dial" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.15 }}>
        {value}
      </AppText>
      <AppText variant="label" color="foregroundMuted" allowFontScaling={false}>
        {label}
      </AppText>
    </>
  );
}
