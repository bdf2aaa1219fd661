import { Image } from 'expo-image';
import { useState } from 'react';
import Zoom from 'react-native-zoom-reanimated';
import { buildImageSource } from '../../../utils/mediaSources';
import SlideStatus from './SlideStatus';

/** A photo or PDF page that zooms on a pinch or a double tap. */
export default function ImageSlide({ url, media, label, viewport }) {
  const [status, setStatus] = useState('loading');
  // `media` has the size of a PDF's first page only.
  const [imageSize, setImageSize] = useState(media);
  const scale = Math.min(viewport.width / imageSize.width, viewport.height / imageSize.height);

  function handleLoad({ source }) {
    setImageSize(source);
    setStatus('ready');
  }

  return (
    <>
      {status !== 'error' && (
        <Zoom>
          <Image
            accessible
            accessibilityLabel={label}
            source={buildImageSource(url)}
            allowDownscaling={false}
            style={{ width: imageSize.width * scale, height: imageSize.height * scale }}
            onLoad={handleLoad}
            onError={() => setStatus('error')}
          />
        </Zoom>
      )}
      <SlideStatus status={status} onRetry={() => setStatus('loading')} />
    </>
  );
}
