import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { usePrimaryGlow } from '@/hooks/use-primary-glow';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'border border-outline bg-cardRaised', color: 'foreground' },
  outlined: { className: 'border border-link bg-primary/10', color: 'link' },
  danger: { className: 'border border-relapse/40 bg-relapse/10', color: 'relapse' },
  link: { className: '', color: 'link' },
} as const satisfies Record<string, { className: string; color: ColorToken }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const glowStyle = usePrimaryGlow();
  const { className: variantClassName, color } = VARIANTS[variant];
  const sizeClassName = isCompact ? 'min-h-11 gap-1.5 px-2.5' : 'min-h-[52px] gap-2 px-4';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center rounded-control py-2 ${sizeClassName} ${variantClassName} ${className}`}
      style={variant === 'primary' ? glowStyle : undefined}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 16 : 19} color={color} />}
      <AppText variant={isCompact ? 'dataStrong' : 'button'} color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
