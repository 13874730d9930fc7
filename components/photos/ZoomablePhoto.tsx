import type { ReactNode } from 'react';
import { Animated, Image, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { Failed, RoundButton, Row } from '@/components/ui';
import { LIGHT, RADIUS, SPACE } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { jpegAddress } from '@/rules/photos';
import { usePhotoJpegQuery } from '@/store/photos';

import { useZoom } from './useZoom';

interface ZoomablePhotoProps {
  id: string;
  label: string;
  /** On either side of the zoom buttons. */
  before: ReactNode;
  after: ReactNode;
}

export function ZoomablePhoto({ id, label, before, after }: ZoomablePhotoProps) {
  const { t } = useWords();
  const { data: jpeg, error, refetch } = usePhotoJpegQuery({ id, part: 'image' });
  const { gesture, style, onLayout, zoomBy } = useZoom();
  return (
    <GestureHandlerRootView style={styles.viewer}>
      {error ? (
        <Failed error={error} onRetry={refetch} />
      ) : (
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.frame} onLayout={onLayout}>
            <Animated.View testID="photo" style={[styles.zoomed, style]}>
              {jpeg ? (
                <Image
                  accessible
                  aria-label={label}
                  source={{ uri: jpegAddress(jpeg) }}
                  resizeMode="contain"
                  resizeMethod="none"
                  style={styles.image}
                />
              ) : null}
            </Animated.View>
          </View>
        </GestureDetector>
      )}
      <Row>
        {before}
        <Row fill gap="md" style={styles.zoom}>
          <RoundButton repeatable tone="good" icon="remove" label={t('photos.zoomOut')} onPress={() => zoomBy(0.5)} />
          <RoundButton repeatable tone="good" icon="add" label={t('photos.zoomIn')} onPress={() => zoomBy(2)} />
        </Row>
        {after}
      </Row>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, gap: SPACE.sm, padding: SPACE.sm },
  frame: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: LIGHT.ink },
  zoomed: { flex: 1, pointerEvents: 'none' },
  // iOS decodes a picture only as finely as its layout needs, so it is laid out four times too large and scaled back.
  image: {
    position: 'absolute',
    top: '-150%',
    left: '-150%',
    width: '400%',
    height: '400%',
    transform: [{ scale: 0.25 }],
  },
  zoom: { justifyContent: 'center' },
});
