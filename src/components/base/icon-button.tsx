import type { ReactElement } from 'react';

import { usePrimaryGlow } from '@/hooks/use-primary-glow';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  tinted: { className: 'bg-foreground/10', color: 'foreground' },
  plain: { className: '', color: 'foregroundMuted' },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'tinted', isDisabled }: IconButtonProps): ReactElement {
  const glowStyle = usePrimaryGlow();
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-control ${className}`}
      style={variant === 'primary' ? glowStyle : undefined}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
