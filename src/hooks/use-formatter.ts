import type { Formatter } from '@/formatting/formatter';
import { useAppSelector } from '@/store/hooks';
import { selectFormatter } from '@/store/selectors';

export function useFormatter(): Formatter {
  return useAppSelector(selectFormatter);
}
