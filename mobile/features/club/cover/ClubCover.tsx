import type { ClubDetail, Size } from '@marram/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../../lib/connectivity';
import { colors, spacing } from '../../../lib/theme';
import { SiteSatelliteView, useCourseShapesQuery, useHasSatelliteImagery } from '../../flyover';
import { AddPhotoButton, PhotoCarousel, PhotoViewer, useGallery } from '../../media';
import { CoursePlan } from './CoursePlan';
import { Ornament } from './Ornament';

const ASPECT_RATIO = 2;
const MAX_HEIGHT = 300;

/** The cover extends under the status bar. */
export function useCoverSize(): Size {
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  return { width, height: top + Math.min(MAX_HEIGHT, Math.round(width / ASPECT_RATIO)) };
}

/** Layers that each cover the last once loaded: ornament, course plan, photos or satellite view. */
export function ClubCover({ size, name, club }: { size: Size; name: string; club?: ClubDetail }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.cover, size]}>
      <Ornament name={name} size={size} topInset={top} />
      {club && <CoverPictures club={club} size={size} />}
      <LinearGradient
        colors={[colors.scrim, colors.transparent]}
        style={[styles.statusBarShade, { height: top }]}
      />
    </View>
  );
}

function CoverPictures({ club, size }: { club: ClubDetail; size: Size }) {
  const { t } = useTranslation('club');
  const gallery = useGallery(club);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const hasImagery = useHasSatelliteImagery();
  const isOnline = useIsOnline();
  const mappedCourse = club.courses.find((course) => course.hasGeometry);
  const plannedCourse = gallery.photoCount === 0 ? mappedCourse : undefined;
  const geometry = useCourseShapesQuery(plannedCourse?.id ?? skipToken).currentData;

  const satelliteView = hasImagery && isOnline && (
    <SiteSatelliteView
      label={t('photos.satellite', { name: club.name })}
      center={club}
      courseId={mappedCourse?.id}
      style={size}
    />
  );
  return (
    <>
      {plannedCourse && geometry && !satelliteView && (
        <CoursePlan
          label={t('photos.plan', { name: plannedCourse.name })}
          geometry={geometry}
          size={size}
        />
      )}
      <PhotoCarousel
        gallery={gallery}
        size={size}
        lastSlide={satelliteView}
        onPhotoPress={setViewedIndex}
      />
      {viewedIndex !== null && (
        <PhotoViewer club={club} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
      <View style={styles.addPhoto}>
        <AddPhotoButton clubId={club.id} onAdded={() => gallery.setIndex(club.photoUrls.length)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  statusBarShade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  addPhoto: { position: 'absolute', left: 14, bottom: spacing.md },
});
