import React, { useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useApiUrl } from '../../hooks';
import ZoomFrame from './ZoomFrame';

interface GalleryPhotoProps {
  url: string;
  thumbnailUrl: string;
}

/** Shows the thumbnail, which the article has cached, until the full photo loads. */
function GalleryPhoto({
  url,
  thumbnailUrl,
}: GalleryPhotoProps): React.JSX.Element {
  const toAbsoluteUrl = useApiUrl();
  const [isLoaded, setLoaded] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(1);
  const uri = toAbsoluteUrl(url);

  function handleLoad(): void {
    setLoaded(true);
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }

  return (
    <ZoomFrame aspectRatio={aspectRatio}>
      {!isLoaded && (
        <Image
          source={{ uri: toAbsoluteUrl(thumbnailUrl) }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      <Image
        testID="gallery-photo"
        source={{ uri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
        onLoad={handleLoad}
      />
    </ZoomFrame>
  );
}

export default GalleryPhoto;
