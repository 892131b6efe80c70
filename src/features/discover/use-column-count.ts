import { useLayout } from '@/theme';

/** Returns how many tournament cards fit side by side. */
export function useColumnCount(): number {
  const { isTablet, isWide } = useLayout();
  if (isWide) return 3;
  return isTablet ? 2 : 1;
}
