import { HOLES_PER_ROUND, holesPlayedSchema } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { Banner, RadioChips, Section, SkeletonCards, TextButton } from '../../../components';
import { preferencesChanged } from '../../../lib/preferences';
import { useAppDispatch } from '../../../lib/store';
import { AddTeesButtons, HoleCountChips, NinePicker, TeePicker } from '../../scorecard';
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
  const otherGender = gender === 'men' ? 'women' : 'men';

  function switchGender(): void {
    dispatch(preferencesChanged({ gender: otherGender }));
    onChange({ tee: undefined });
  }

  return (
    <Section
      title={layout.tees.length > 0 ? t(`form.genderTees.${gender}`) : t('form.tees')}
      action={
        tees.length < layout.tees.length && (
          <TextButton label={t(`form.switchGender.${otherGender}`)} onPress={switchGender} />
        )
      }
    >
      {tees.length > 0 && (
        <TeePicker
          tees={tees}
          selectedId={played.teeSetId}
          // A round keeps the name of a tee set that was deleted.
          lastChipLabel={(played.teeSetId === null && played.teeName) || t('form.otherTees')}
          onSelect={(tee) => onChange({ tee })}
        />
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
  const { isLoading, course, scorecard, cardHoleCount, isLocked } = resolved;
  if (isLoading) return <SkeletonCards count={1} />;
  if (!course || isLocked) return null;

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
