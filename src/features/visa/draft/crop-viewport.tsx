import { moveCrop, zoomCrop, type CropRect, type PhotoKind } from '@marhala/core/visa';
import { useRef, useState, type ReactNode } from 'react';
import { Image, View, type GestureResponderEvent } from 'react-native';
import type { LocalImage } from '@/platform/photos';
import { makeStyles, radius } from '@/ui';
import { useStrings } from '../strings';

const MAX_PORTRAIT_WIDTH = 280;

interface CropViewportProps {
  kind: PhotoKind;
  image: LocalImage;
  crop: CropRect;
  onChange(update: (crop: CropRect) => CropRect): void;
}

interface TouchSample {
  touchCount: number;
  centerX: number;
  centerY: number;
  /** Distance between the first two touches; 0 for a single touch. */
  pinchDistance: number;
}

function sampleTouches({ nativeEvent }: GestureResponderEvent): TouchSample {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    touchCount: nativeEvent.touches.length,
    centerX: (first.pageX + second.pageX) / 2,
    centerY: (first.pageY + second.pageY) / 2,
    pinchDistance: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Shows exactly the region `crop` of `image`. Dragging moves it and pinching zooms it. */
export function CropViewport({ kind, image, crop, onChange }: CropViewportProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const [viewportWidth, setViewportWidth] = useState(0);
  const previousSample = useRef<TouchSample>(null);
  const scale = viewportWidth / crop.width;

  function handleMove(event: GestureResponderEvent): void {
    const previous = previousSample.current;
    const current = sampleTouches(event);
    previousSample.current = current;
    if (previous?.touchCount !== current.touchCount) return;
    const zoomFactor = previous.pinchDistance ? current.pinchDistance / previous.pinchDistance : 1;
    const deltaX = (previous.centerX - current.centerX) / scale;
    const deltaY = (previous.centerY - current.centerY) / scale;
    onChange((latest) => moveCrop(zoomCrop(latest, image, zoomFactor), image, deltaX, deltaY));
  }

  const imageLayout = {
    width: image.width * scale,
    height: image.height * scale,
    left: -crop.originX * scale,
    top: -crop.originY * scale,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('crop.preview')}
      style={[styles.viewport, kind === 'portrait' && styles.portraitViewport]}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        previousSample.current = sampleTouches(event);
      }}
      onResponderMove={handleMove}
    >
      <View style={[styles.content, { aspectRatio: crop.width / crop.height }]}>
        <Image source={{ uri: image.uri }} style={[styles.image, imageLayout]} />
        <View style={[styles.guide, kind === 'portrait' && styles.faceGuide]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  viewport: {
    width: '100%',
    alignSelf: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: color.inset,
  },
  portraitViewport: { maxWidth: MAX_PORTRAIT_WIDTH },
  content: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  image: { position: 'absolute' },
  guide: {
    width: '94%',
    height: '91%',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.sm,
    borderColor: color.trim,
  },
  faceGuide: { width: '54%', height: '72%', borderRadius: radius.pill },
}));
