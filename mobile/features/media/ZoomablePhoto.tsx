import type { Size } from '@marram/core';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Column, EmptyState } from '../../components';
import type { GalleryPhoto } from './useGallery';
import { useZoomGesture } from './useZoomGesture';

interface ZoomablePhotoProps {
  photo: GalleryPhoto;
  label: string;
  size: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomablePhoto({ photo, label, size, isZoomed, onZoomChange }: ZoomablePhotoProps) {
  const { t } = useTranslation('club');
  const [aspectRatio, setAspectRatio] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  const { gesture, zoomStyle } = useZoomGesture({ size, aspectRatio, isZoomed, onZoomChange });

  if (hasFailed) {
    return (
      <Column fill justify="center">
        <EmptyState icon="image" title={t('photos.loadFailed')} />
      </Column>
    );
  }
  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            source={photo.url}
            placeholder={photo.upload && { uri: photo.coverUrl }}
            contentFit="contain"
            placeholderContentFit="contain"
            accessible
            accessibilityLabel={label}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={() => setHasFailed(true)}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
