import { Children, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '../pager';

export function NativePager({
  pageIndex,
  style,
  children,
  onPageChange,
}: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const initialIndex = useRef(pageIndex).current;
  const visibleIndexRef = useRef(pageIndex);

  useEffect(() => {
    if (pageIndex !== visibleIndexRef.current) {
      pagerRef.current?.setPage(pageIndex);
    }
  }, [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialIndex}
      style={style}
      onPageSelected={({ nativeEvent }) => {
        visibleIndexRef.current = nativeEvent.position;
        onPageChange(nativeEvent.position);
      }}
    >
      {/* The library sizes each child by replacing its `style` prop. */}
      {Children.map(children, child => (
        <View>{child}</View>
      ))}
    </PagerView>
  );
}
