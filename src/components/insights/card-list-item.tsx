import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface CardListItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualised list. Together the rows look like a ListGroup. */
export function CardListItem({ index, itemCount, children }: CardListItemProps): ReactElement {
  const topClassName = index === 0 ? 'rounded-t-card border-t' : '';
  const bottomClassName = index === itemCount - 1 ? 'rounded-b-card border-b' : '';
  return (
    <View className={`border-x border-outline bg-card px-4 ${topClassName} ${bottomClassName}`}>
      {index > 0 && <View className="h-px bg-outline" />}
      {children}
    </View>
  );
}
