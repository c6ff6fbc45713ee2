import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A hairline surface. `className` replaces the default padding and gap. */
export function Card({ className = 'gap-3 p-4', ...viewProps }: ViewProps): ReactElement {
  return <View className={`rounded-card border border-outline bg-card ${className}`} {...viewProps} />;
}
