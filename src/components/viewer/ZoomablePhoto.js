import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { ResumableZoom, fitContainer } from 'react-native-zoom-toolkit';
import Original from './Original';

const MAX_SCALE = 4;
// The photo is decoded for the size of its view. A view this many times larger, scaled down, stays
// sharp under zoom, while decoding a whole 200-megapixel photo would crash Android.
const OVERSAMPLING = 2;

export default function ZoomablePhoto({ item, frame, inView, zoomed, onZoomChange }) {
  const zoomRef = useRef(null);
  const [aspect, setAspect] = useState(item.width && item.height ? item.width / item.height : 1);
  useEffect(() => {
    if (!inView) zoomRef.current.reset(false);
  }, [inView]);

  const fitted = fitContainer(aspect, frame);
  const oversampled = {
    width: fitted.width * OVERSAMPLING,
    height: fitted.height * OVERSAMPLING,
    transformOrigin: 'top left',
    transform: [{ scale: 1 / OVERSAMPLING }],
  };
  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      maxScale={MAX_SCALE}
      // Until it is zoomed, a drag belongs to the pager.
      panEnabled={zoomed}
      onGestureEnd={() => onZoomChange(zoomRef.current?.getState().scale > 1)}
    >
      <View style={fitted}>
        <Original
          item={item}
          contentFit="contain"
          style={oversampled}
          onLoad={({ source }) => setAspect(source.width / source.height)}
        />
      </View>
    </ResumableZoom>
  );
}
