import type { ClubDetail } from '@marram/core';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconButton, Row, Text, ToastHost } from '../../components';
import { joinFacts } from '../../lib/format';
import { colors, spacing } from '../../lib/theme';
import { Pager } from './Pager';
import { PhotoAction } from './PhotoAction';
import { useGallery } from './useGallery';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  club: ClubDetail;
  initialIndex: number;
  onClose: () => void;
}

/** The club's photos at full screen, open while it is mounted. */
export function PhotoViewer({ club, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation(['club', 'common']);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [isZoomed, setIsZoomed] = useState(false);
  const gallery = useGallery(club, initialIndex);
  const { photos, photoCount: total } = gallery;
  const index = Math.min(gallery.index, photos.length - 1);
  const photo = photos[index];
  if (!photo) return null;

  function showPhoto(photoIndex: number) {
    setIsZoomed(false);
    gallery.setIndex(photoIndex);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('photos.title')}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.viewer}>
        <View style={StyleSheet.absoluteFill}>
          <Pager
            items={photos}
            size={{ width, height }}
            index={index}
            isSwipeEnabled={!isZoomed}
            onIndexChange={showPhoto}
            renderPage={(pagePhoto, pageIndex) => (
              <ZoomablePhoto
                key={pagePhoto.url}
                photo={pagePhoto}
                label={t('photos.open', { position: pageIndex + 1, total })}
                size={{ width, height }}
                isZoomed={isZoomed && pageIndex === index}
                onZoomChange={setIsZoomed}
              />
            )}
          />
        </View>
        <Row
          justify="space-between"
          style={[styles.topBar, { paddingTop: insets.top + spacing.sm }]}
        >
          <IconButton icon="close" variant="overlay" label={t('common:close')} onPress={onClose} />
          {photo.upload && <PhotoAction key={photo.url} photo={photo.upload} onRemoved={onClose} />}
        </Row>
        <Row style={[styles.bottomBar, { paddingBottom: insets.bottom + spacing.lg }]}>
          <IconButton
            icon="chevron-back"
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
          <Column fill aria-live="polite">
            <Text variant="smallStrong" align="center">
              {t('photos.credit', { name: photo.creditName })}
            </Text>
            <Text variant="caption" color="secondary" align="center">
              {joinFacts([
                t('photos.counter', { position: index + 1, total }),
                photo.upload && moment(photo.upload.createdAt).format('MMM YYYY'),
              ])}
            </Text>
          </Column>
          <IconButton
            icon="chevron-forward"
            label={t('photos.next')}
            disabled={index === photos.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        </Row>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.page },
  topBar: { paddingHorizontal: 14, pointerEvents: 'box-none' },
  bottomBar: { paddingHorizontal: 14, paddingTop: spacing.lg, backgroundColor: colors.overlay },
});
