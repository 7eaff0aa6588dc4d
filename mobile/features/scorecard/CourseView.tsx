import {
  type CourseLayout,
  type CourseSelection,
  findCourseCard,
  type LayoutTee,
  type Scorecard,
} from '@marram/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Button, Column, OutdatedBanner, Row } from '../../components';
import type { Cached } from '../../lib/api';
import { preferencesChanged, usePreferences } from '../../lib/preferences';
import { useAppDispatch } from '../../lib/store';
import { colors, spacing } from '../../lib/theme';
import { HoleFlyover } from '../flyover';
import { AddTeesButtons } from './AddTeesButtons';
import { AllTeesCard } from './AllTeesCard';
import { CardSource } from './CardSource';
import { CourseTiles, TeeTiles } from './CardTiles';
import { formatHoleCaption } from './format';
import { NinePicker } from './NinePicker';
import { GenderChips, UnitChips } from './OptionChips';
import { teeSelected } from './scorecardSlice';
import { SingleTeeCard } from './SingleTeeCard';
import { MissingTeesCard, OwnTeeNotices, RefusedTeeNotices } from './TeeNotices';
import { TeePicker } from './TeePicker';
import { useDefaultTee } from './useDefaultTee';
import { findCourseHandicap, usePlayer } from './usePlayer';
import { YourStrokesSheet } from './YourStrokesSheet';

interface CourseViewProps {
  scorecard: Cached<Scorecard>;
  layout: CourseLayout;
  selection: CourseSelection;
  onChangeSelection: (selection: CourseSelection) => void;
}

/** Offers only the switches that change something on this card. */
function PreferenceSwitches({ layout }: { layout: CourseLayout }) {
  const dispatch = useAppDispatch();
  const preferences = usePreferences();
  const hasTees = layout.tees.length > 0;
  if (!hasTees && !layout.lengthYards && !layout.holes.some((hole) => hole.line)) return null;
  return (
    <Row wrap justify="space-between">
      {hasTees && (
        <GenderChips
          value={preferences.gender}
          onChange={(gender) => dispatch(preferencesChanged({ gender }))}
        />
      )}
      <UnitChips
        value={preferences.lengthUnit}
        onChange={(lengthUnit) => dispatch(preferencesChanged({ lengthUnit }))}
      />
    </Row>
  );
}

export function CourseView({ scorecard, layout, selection, onChangeSelection }: CourseViewProps) {
  const { t } = useTranslation('scorecard');
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { lengthUnit } = usePreferences();
  const player = usePlayer();
  const [holeNumber, setHoleNumber] = useState(1);
  const [isAllTeesSelected, setIsAllTeesSelected] = useState(false);
  const [isStrokesSheetOpen, setIsStrokesSheetOpen] = useState(false);

  const { course } = findCourseCard(scorecard, selection.courseId) ?? scorecard;
  const playerTees = layout.tees.filter(({ gender }) => gender === player.gender);
  const tees = playerTees.length > 0 ? playerTees : layout.tees;
  const tee = useDefaultTee(course.clubId, tees);
  const hasSeveralTees = layout.tees.length > 1;
  const showsAllTees = isAllTeesSelected && hasSeveralTees;
  const { holes } = tee ?? layout;
  const hole = holes[holeNumber - 1] ?? holes[0];
  const holeSelection = { number: hole?.number ?? 1, onSelect: setHoleNumber };

  function selectTee({ id, name, gender }: LayoutTee): void {
    dispatch(teeSelected({ clubId: course.clubId, id, name }));
    if (gender !== tee?.gender) dispatch(preferencesChanged({ gender }));
    setIsAllTeesSelected(false);
    setIsStrokesSheetOpen(false);
  }

  return (
    <View style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <HoleFlyover
          courseId={course.id}
          courseName={findCourseCard(scorecard, hole?.courseId ?? null)?.course.name ?? course.name}
          center={course}
          holes={holes}
          selectedHoleNumber={holeSelection.number}
          caption={hole ? formatHoleCaption(hole, lengthUnit) : ''}
          onSelectHole={setHoleNumber}
        />
        <Column gap="md" style={styles.content}>
          {scorecard.isOutdated && <OutdatedBanner />}
          <RefusedTeeNotices layout={layout} />
          <NinePicker scorecard={scorecard} selection={selection} onChange={onChangeSelection} />
          {tee && tee.gender !== player.gender && <Banner message={t(`notes.${tee.gender}`)} />}
          {tee && (
            <TeePicker
              tees={tees}
              selectedId={showsAllTees ? null : tee.id}
              lastChipLabel={hasSeveralTees ? t('allTees') : undefined}
              onSelect={(selectedTee) =>
                selectedTee ? selectTee(selectedTee) : setIsAllTeesSelected(true)
              }
            />
          )}
          {showsAllTees ? (
            <AllTeesCard tees={layout.tees} holeSelection={holeSelection} onSelectTee={selectTee} />
          ) : (
            <>
              {tee ? (
                <TeeTiles tee={tee} onPressStrokes={() => setIsStrokesSheetOpen(true)} />
              ) : (
                <CourseTiles layout={layout} />
              )}
              <SingleTeeCard
                courseSelection={selection}
                holes={holes}
                courseHandicap={findCourseHandicap(player, tee)}
                holeSelection={holeSelection}
              />
              {tee ? <OwnTeeNotices tee={tee} /> : <MissingTeesCard layout={layout} />}
            </>
          )}
          <PreferenceSwitches layout={layout} />
          <Button
            variant="primary"
            label={t('logRound')}
            onPress={() => openRoundForm(selection)}
          />
          {tee && <AddTeesButtons layout={layout} />}
          <CardSource course={course} layout={layout} tee={tee} />
        </Column>
      </ScrollView>
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      {isStrokesSheetOpen && (
        <YourStrokesSheet
          tees={tees}
          onSelectTee={selectTee}
          onClose={() => setIsStrokesSheetOpen(false)}
        />
      )}
    </View>
  );
}

function openRoundForm({ courseId, secondCourseId }: CourseSelection): void {
  const params = { courseId, ...(secondCourseId && { secondCourseId }) };
  router.push({ pathname: '/log-round', params });
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  statusBarScrim: { position: 'absolute', top: 0, width: '100%', backgroundColor: colors.scrim },
  // Narrower than the gutter, so that nine holes fit across a 320-point screen.
  content: { padding: spacing.lg },
});
