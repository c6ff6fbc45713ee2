import type { ReactElement } from 'react';

import { Card } from '@/components/base/card';
import { Field } from '@/components/base/field';
import { SegmentedControl, type SegmentOption } from '@/components/base/segmented-control';
import { getToneMessage, TONE_OPTIONS } from '@/constants/tone-messages';
import type { Settings } from '@/domain/schemas';
import { updateSettings } from '@/store/data-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';

const THEME_OPTIONS: SegmentOption<Settings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function PreferencesCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { tone, theme } = useAppSelector(selectSettings);
  return (
    <Card>
      <Field label="Support tone" hint={`Sounds like: “${getToneMessage(tone, 'reset', 0)}”`}>
        <SegmentedControl
          label="Support tone"
          options={TONE_OPTIONS}
          value={tone}
          onChange={(value) => dispatch(updateSettings({ tone: value }))}
        />
      </Field>
      <Field label="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={(value) => dispatch(updateSettings({ theme: value }))}
        />
      </Field>
    </Card>
  );
}
