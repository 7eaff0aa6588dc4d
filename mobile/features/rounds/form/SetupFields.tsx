import { HOLES_PER_ROUND, holesPlayedSchema } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { Banner, Chip, ChipGroup, RadioChips, Section, SkeletonCards } from '../../../components';
import { preferencesChanged } from '../../../lib/preferences';
import { useAppDispatch } from '../../../lib/store';
import { AddTeesButtons, GenderChips, HoleCountChips, NinePicker, TeeChip } from '../../scorecard';
import { getExclusionMessage } from '../format';
import type { ResolvedSetup, RoundSetup } from './roundSetup';

interface SetupFieldsProps {
  setup: RoundSetup;
  resolved: ResolvedSetup;
  onChange: (changes: Partial<RoundSetup>) => void;
}

function TeeFields({ resolved, onChange }: Omit<SetupFieldsProps, 'setup'>) {
  const { t } = useTranslation('passport');
  const dispatch = useAppDispatch();
  const { layout, gender, tees, played } = resolved;
  const exclusionMessage = getExclusionMessage(played);
  const hasNoTeeSet = played.teeSetId === null;

  return (
    <Section title={t('form.tees')}>
      {tees.length < layout.tees.length && (
        <GenderChips
          value={gender}
          onChange={(value) => {
            dispatch(preferencesChanged({ gender: value }));
            onChange({ tee: undefined });
          }}
        />
      )}
      {tees.length > 0 && (
        <ChipGroup role="radiogroup" label={t('form.tees')}>
          {tees.map((tee) => (
            <TeeChip
              key={tee.id}
              tee={tee}
              isSelected={tee.id === played.teeSetId}
              onPress={() => onChange({ tee })}
            />
          ))}
          <Chip
            role="radio"
            label={(hasNoTeeSet && played.teeName) || t('form.noTees')}
            isSelected={hasNoTeeSet}
            onPress={() => onChange({ tee: null })}
          />
        </ChipGroup>
      )}
      {exclusionMessage !== null && <Banner message={exclusionMessage} />}
      {(played.rating === null || played.slope === null) && (
        <AddTeesButtons
          layout={layout}
          variant="tinted"
          onPress={() => onChange({ tee: undefined })}
        />
      )}
    </Section>
  );
}

/** The holes and tees of a round. */
export function SetupFields({ setup, resolved, onChange }: SetupFieldsProps) {
  const { t } = useTranslation('passport');
  const { isLoading, scorecard, cardHoleCount, isLocked } = resolved;
  if (isLoading) return <SkeletonCards count={1} />;
  if (isLocked) return null;

  return (
    <>
      {scorecard && <NinePicker scorecard={scorecard} selection={setup} onChange={onChange} />}
      {cardHoleCount === HOLES_PER_ROUND && setup.secondCourseId === null && (
        <RadioChips
          label={t('form.holes')}
          options={holesPlayedSchema.options.map((value) => ({
            value,
            label: t(`round.holesPlayed.${value}`),
          }))}
          value={setup.holesPlayed}
          onChange={(holesPlayed) => onChange({ holesPlayed })}
        />
      )}
      {cardHoleCount === 0 && (
        <HoleCountChips value={setup.holeCount} onChange={(holeCount) => onChange({ holeCount })} />
      )}
      {scorecard ? (
        <TeeFields resolved={resolved} onChange={onChange} />
      ) : (
        <Banner icon="cloud-offline" message={t('form.cardUnavailable')} />
      )}
    </>
  );
}
