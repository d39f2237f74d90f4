import React, { useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useApiUrl } from '../../hooks';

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

  return (
    <>
      {!isLoaded && (
        <Image
          source={{ uri: toAbsoluteUrl(thumbnailUrl) }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      <Image
        testID="gallery-photo"
        source={{ uri: toAbsoluteUrl(url) }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
        onLoad={() => setLoaded(true)}
      />
    </>
  );
}

export default GalleryPhoto;
