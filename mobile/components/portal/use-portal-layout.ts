import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT_MIN_WIDTH } from '@/constants/theme';

export const DRAWER_WIDTH = 236;
const PERMANENT_DRAWER_MIN_WIDTH = 1024;

interface PortalLayout {
  isDrawerPermanent: boolean;
  /** True in a phone's browser. */
  isNarrow: boolean;
  pagePadding: number;
  /** The width that remains for a page's content. */
  contentWidth: number;
}

export function usePortalLayout(): PortalLayout {
  const { width } = useWindowDimensions();
  const isDrawerPermanent = width >= PERMANENT_DRAWER_MIN_WIDTH;
  const isNarrow = width < WIDE_LAYOUT_MIN_WIDTH;
  const pagePadding = isNarrow ? 16 : 32;
  const contentWidth = width - (isDrawerPermanent ? DRAWER_WIDTH : 0) - 2 * pagePadding;
  return { isDrawerPermanent, isNarrow, pagePadding, contentWidth };
}
