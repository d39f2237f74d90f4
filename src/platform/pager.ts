import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A controlled horizontal pager: changing `pageIndex` scrolls to that page. */
export interface PagerProps {
  pageIndex: number;
  /** Must give the pager a size, for example with `flex: 1`. */
  style?: StyleProp<ViewStyle>;
  /** One child per page; each fills the pager. */
  children: ReactNode;
  onPageChange(pageIndex: number): void;
}
