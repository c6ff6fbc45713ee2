import type { IconName } from '@/components/base/icon';
import type { ColorToken } from '@/constants/theme';
import type { DayStatus } from '@/domain/day-status';
import type { HabitMode } from '@/domain/schemas';

interface DayStatusStyle {
  label: string;
  /** Colour is never the only signal. */
  icon: IconName;
  color: ColorToken;
  className: string;
}

const DAY_STATUS_STYLES: Record<DayStatus, DayStatusStyle> = {
  clean: { label: 'Clean', icon: 'check', color: 'clean', className: 'border-solid border-clean/0 bg-clean/[0.13]' },
  relapse: {
    label: 'Relapse',
    icon: 'rotate-ccw',
    color: 'relapse',
    className: 'border-solid border-relapse/0 bg-relapse/[0.13]',
  },
  overLimit: {
    label: 'Over limit',
    icon: 'arrow-up',
    color: 'overLimit',
    className: 'border-solid border-overLimit/0 bg-overLimit/[0.13]',
  },
  inProgress: { label: 'In progress', icon: 'clock', color: 'link', className: 'border-solid border-link bg-link/0' },
  unknown: {
    label: 'Unknown',
    icon: 'minus',
    color: 'foregroundMuted',
    className: 'border-dashed border-inactiveTrack bg-card/0',
  },
};

/** A cut-back habit's `clean` day can include use, so it is labelled "Within limit". */
export function getDayStatusStyle(status: DayStatus, mode: HabitMode): DayStatusStyle {
  const style = DAY_STATUS_STYLES[status];
  return status === 'clean' && mode === 'cutback' ? { ...style, label: 'Within limit' } : style;
}
