import type { CourseLayout, LayoutTee, TeeSet } from '@marram/core';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Column, Row, Text, TextButton } from '../../components';
import { useQueuedWrites } from '../../lib/queue';
import { AddTeesButtons } from './AddTeesButtons';
import { TEE_SET_ENTITY_TYPE, useTeeSetDrafts } from './teeSetWrites';

function openTeeSetForm({ id, courseId }: TeeSet): void {
  router.push({ pathname: '/tee-set', params: { courseId, teeSetId: id } });
}

export function MissingTeesCard({ layout }: { layout: CourseLayout }) {
  const { t } = useTranslation('scorecard');
  const hasHoleFigures = layout.holes.some((hole) => hole.par ?? hole.strokeIndex ?? hole.line);
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t(hasHoleFigures ? 'gaps.noTeesTitle' : 'gaps.noCardTitle')}
      </Text>
      <Text variant="small" color="secondary">
        {t('gaps.message')}
      </Text>
      <AddTeesButtons layout={layout} variant="tinted" />
    </Card>
  );
}

/** Renders nothing for a published tee. */
export function OwnTeeNotices({ tee }: { tee: LayoutTee }) {
  const { t } = useTranslation('scorecard');
  const queuedIds = useQueuedWrites(TEE_SET_ENTITY_TYPE).map((write) => write.entityId);
  return tee.teeSets
    .filter((teeSet) => teeSet.isOwn)
    .map((teeSet) => (
      <Row key={teeSet.id} gap="lg">
        <Column fill>
          <Text variant="caption" color="secondary">
            {t(queuedIds.includes(teeSet.id) ? 'notes.pendingTee' : 'notes.ownTee')}
          </Text>
        </Column>
        <TextButton
          variant="captionStrong"
          label={t('form.editTitle')}
          onPress={() => openTeeSetForm(teeSet)}
        />
      </Row>
    ));
}

export function RefusedTeeNotices({ layout }: { layout: CourseLayout }) {
  const { t } = useTranslation('scorecard');
  return useTeeSetDrafts()
    .filter(({ teeSet }) => layout.cards.some(({ course }) => course.id === teeSet.courseId))
    .map(({ teeSet, reason }) => (
      <Fragment key={teeSet.id}>
        <Banner
          tone="bad"
          icon="alert-circle"
          message={t('notes.refusedTee', { name: teeSet.name, reason })}
        />
        <Button label={t('gaps.fix')} onPress={() => openTeeSetForm(teeSet)} />
      </Fragment>
    ));
}
