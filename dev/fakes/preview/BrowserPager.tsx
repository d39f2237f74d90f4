import {
  Children,
  useEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagerProps } from '../../../src/platform';

export function BrowserPager({
  pageIndex,
  style,
  children,
  onPageChange,
}: PagerProps): ReactElement {
  const trackRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const track = trackRef.current;
    track?.scrollTo({ left: pageIndex * track.clientWidth });
  }, [pageIndex]);

  function reportVisiblePage(track: HTMLDivElement): void {
    const visibleIndex = Math.round(track.scrollLeft / track.clientWidth);
    if (track.clientWidth > 0 && visibleIndex !== pageIndex) {
      onPageChange(visibleIndex);
    }
  }

  return (
    <View style={style}>
      <div
        ref={trackRef}
        data-testid="pager"
        tabIndex={0}
        style={trackStyle}
        onScrollEnd={event => reportVisiblePage(event.currentTarget)}
      >
        {Children.map(children, (child, index) => (
          <div style={pageStyle} aria-hidden={index !== pageIndex}>
            <View style={StyleSheet.absoluteFill}>{child}</View>
          </div>
        ))}
      </div>
    </View>
  );
}

const trackStyle: CSSProperties = {
  display: 'flex',
  inset: 0,
  overflow: 'auto hidden',
  position: 'absolute',
  scrollbarWidth: 'none',
  scrollSnapType: 'x mandatory',
};

const pageStyle: CSSProperties = {
  flex: '0 0 100%',
  position: 'relative',
  scrollSnapAlign: 'start',
};
