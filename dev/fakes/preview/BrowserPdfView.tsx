import {
  useEffect,
  useEffectEvent,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '../../../src/platform';

export function BrowserPdfView({
  uri,
  style,
  onError,
}: PdfViewProps): ReactElement {
  const pagesRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);
  const showPages = useEffectEvent((pages: HTMLCanvasElement[]) => {
    pages.forEach(page => (page.style.width = '100%'));
    pagesRef.current?.replaceChildren(...pages);
  });

  useEffect(() => {
    import('./render-pdf-pages')
      .then(({ renderPdfPages }) => renderPdfPages(uri))
      .then(pages => showPages(pages))
      .catch(() => reportError());
  }, [uri]);

  return (
    <View style={style}>
      <div
        ref={pagesRef}
        data-testid="pdf-view"
        tabIndex={0}
        style={pagesStyle}
      />
    </View>
  );
}

const pagesStyle: CSSProperties = {
  alignContent: 'start',
  display: 'grid',
  gap: 10,
  inset: 0,
  overflowY: 'auto',
  position: 'absolute',
};
