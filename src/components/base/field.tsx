import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';
import { Icon } from './icon';
import { SectionLabel } from './section-label';

interface FieldProps {
  label?: string;
  /** A count or status at the end of the label row. */
  status?: string;
  hint?: string;
  error?: string;
  shouldFillHeight?: boolean;
  children: ReactNode;
}

/** The label, hint and error around a form control. */
export function Field({ label, status, hint, error, shouldFillHeight, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View className={shouldFillHeight ? 'flex-1 gap-2' : 'gap-2'}>
      {label !== undefined && (
        <SectionLabel label={label}>
          {status !== undefined && (
            <AppText variant="data" color="foregroundMuted">
              {status}
            </AppText>
          )}
        </SectionLabel>
      )}
      {children}
      {error !== undefined && (
        <View role="alert" className="flex-row items-center gap-1.5">
          <Icon name="alert-circle" size={14} color="relapse" />
          <AppText variant="caption" color="relapse" className="flex-1">
            {error}
          </AppText>
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="foregroundMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
