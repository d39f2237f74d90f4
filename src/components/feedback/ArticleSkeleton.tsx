import React from 'react';

import LoadingRegion from './LoadingRegion';
import Skeleton from './Skeleton';

const LINE_WIDTHS = ['100%', '95%', '100%', '60%'] as const;

/** Matches a cover, a title and a paragraph. */
function ArticleSkeleton(): React.JSX.Element {
  return (
    <LoadingRegion>
      <Skeleton height={200} />
      <Skeleton height={24} width="80%" />
      {LINE_WIDTHS.map((width, index) => (
        <Skeleton key={index} height={14} width={width} />
      ))}
    </LoadingRegion>
  );
}

export default ArticleSkeleton;
