import type { ReactElement } from 'react';

import { Button } from '@/components/base/button';
import { findHelpline } from '@/constants/helplines';
import type { HabitCategory } from '@/domain/schemas';
import { useCallHelpline } from '@/hooks/use-call-helpline';
import { useDialog } from '@/hooks/use-dialog';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useAppSelector } from '@/store/hooks';
import { selectLocale } from '@/store/selectors';

/** Offers the region's helpline for `category`. In an unlisted region it opens the list, which says what to do. */
export function HelplineButton({ category }: { category: HabitCategory }): ReactElement {
  const navigation = useAppNavigation();
  const openDialog = useDialog();
  const callHelpline = useCallHelpline();
  const helpline = findHelpline(useAppSelector(selectLocale).regionCode, category);
  const openList = (): void => navigation.navigate('Helplines');

  const handlePress = (): void => {
    if (!helpline) {
      openList();
      return;
    }
    openDialog({
      title: helpline.name,
      message: `${helpline.purpose} · ${helpline.isFree ? 'Free call' : 'Standard rate'}`,
      actions: [
        { label: `Call ${helpline.phoneNumber}`, onPress: () => callHelpline(helpline) },
        { label: 'Other helplines', variant: 'secondary', onPress: openList },
      ],
    });
  };

  return <Button label="Call a helpline" icon="phone" variant="link" isCompact onPress={handlePress} />;
}
