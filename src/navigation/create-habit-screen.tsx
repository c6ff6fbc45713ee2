import type { ComponentType, ReactElement } from 'react';

import { selectHabitOverview } from '@/store/habit-selectors';
import { useAppSelector } from '@/store/hooks';

import type { HabitParamList, HabitScreenProps, RootScreenProps } from './routes';

/** Supplies the route's habit as `overview`. Renders nothing while the screen of a deleted habit animates out. */
export function createHabitScreen<Name extends keyof HabitParamList>(
  Component: ComponentType<HabitScreenProps<Name>>,
): ComponentType<RootScreenProps<Name>> {
  return function HabitScreen(props: RootScreenProps<Name>): ReactElement | null {
    const { habitId } = props.route.params as HabitParamList[Name];
    const overview = useAppSelector((state) => selectHabitOverview(state, habitId));
    return overview && <Component {...props} overview={overview} />;
  };
}
