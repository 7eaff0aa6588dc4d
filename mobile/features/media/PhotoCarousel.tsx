import type { Size } from '@marram/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { colors, radius, spacing } from '../../lib/theme';
import { Pager } from './Pager';
import type { Gallery, GalleryPhoto } from './useGallery';

const FADE_DURATION_MS = 200;
const LAST_SLIDE = 'lastSlide';

interface PhotoCarouselProps {
  gallery: Gallery;
  size: Size;
  /** Follows the photos. */
  lastSlide?: ReactNode;
  onPhotoPress: (index: number) => void;
}

/** Fills its parent, which shows through wherever a photo has not loaded. */
export function PhotoCarousel({ gallery, size, lastSlide, onPhotoPress }: PhotoCarouselProps) {
  const { t } = useTranslation('club');
  const { photos, photoCount } = gallery;
  const slides: (GalleryPhoto | typeof LAST_SLIDE)[] =
    lastSlide && photos.length >= photoCount ? [...photos, LAST_SLIDE] : photos;
  const slideCount = photoCount + (lastSlide ? 1 : 0);
  const index = Math.min(gallery.index, slides.length - 1);
  if (slides.length === 0) return null;

  function renderPhoto(photo: GalleryPhoto, photoIndex: number) {
    return (
      <Pressable
        role="button"
        aria-label={t('photos.open', { position: photoIndex + 1, total: photoCount })}
        accessibilityHint={t('photos.openHint')}
        onPress={() => onPhotoPress(photoIndex)}
        style={styles.fill}
      >
        <Image
          source={photo.coverUrl}
          recyclingKey={photo.coverUrl}
          placeholder={photo.upload && { uri: photo.upload.placeholder }}
          placeholderContentFit="cover"
          transition={FADE_DURATION_MS}
          accessibilityLabel=""
          style={styles.fill}
        />
      </Pressable>
    );
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Pager
        items={slides}
        size={size}
        index={index}
        renderPage={(slide, slideIndex) =>
          slide === LAST_SLIDE ? lastSlide : renderPhoto(slide, slideIndex)
        }
        onIndexChange={gallery.setIndex}
      />
      {slideCount > 1 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="caption">
            {t('photos.counter', { position: index + 1, total: slideCount })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  counter: {
    position: 'absolute',
    right: 14,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.chip,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
});
