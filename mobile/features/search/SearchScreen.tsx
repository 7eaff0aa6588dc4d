import { type CourseResult, MAX_SEARCH_LENGTH } from '@marram/core';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { BackButton, Column, Row, SearchField } from '../../components';
import { openClub } from '../../lib/clubPreview';
import { useAppDispatch } from '../../lib/store';
import { spacing } from '../../lib/theme';
import { RecentSearches } from './RecentSearches';
import { SearchResults } from './SearchResults';
import {
  type NamedPlace,
  placeSelected,
  queryChanged,
  resultOpened,
  selectSearch,
} from './searchSlice';

export function SearchScreen() {
  const { t } = useTranslation('search');
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { query, scrollOffset } = useSelector(selectSearch);
  const scrollViewRef = useRef<ScrollView>(null);
  const currentOffsetRef = useRef(0);

  // Restores the position on return from a club. A new query resets scrollOffset to the top.
  useEffect(() => {
    if (isFocused) scrollViewRef.current?.scrollTo({ y: scrollOffset, animated: false });
  }, [isFocused, query, scrollOffset]);

  function saveSearch(): void {
    Keyboard.dismiss();
    dispatch(resultOpened({ scrollOffset: currentOffsetRef.current }));
  }

  function openCourse(course: CourseResult): void {
    saveSearch();
    openClub({ ...course, id: course.clubId, name: course.clubName });
  }

  function openPlace(place: NamedPlace): void {
    saveSearch();
    dispatch(placeSelected(place));
    router.dismissTo('/');
  }

  return (
    <Column fill style={{ paddingTop: insets.top }}>
      <Row style={styles.header}>
        <BackButton variant="plain" />
        <Column fill>
          <SearchField
            autoFocus
            selectTextOnFocus
            label={t('label')}
            hint={t('hint')}
            maxLength={MAX_SEARCH_LENGTH}
            value={query}
            onChangeText={(text) => dispatch(queryChanged(text))}
          />
        </Column>
      </Row>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        onScroll={({ nativeEvent }) => {
          currentOffsetRef.current = nativeEvent.contentOffset.y;
        }}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
      >
        {query.trim() === '' ? (
          <RecentSearches />
        ) : (
          <SearchResults onCourseSelect={openCourse} onPlaceSelect={openPlace} />
        )}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  content: { gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
