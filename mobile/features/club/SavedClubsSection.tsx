import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Section, TextButton } from '../../components';
import { useOrigin } from '../../lib/location';
import { ClubRow } from './ClubRow';
import { useSavedClubs } from './savedClubs';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 20;

/** The want-to-play list. It renders nothing until a club has been saved. */
export function SavedClubsSection() {
  const { t } = useTranslation('club');
  const origin = useOrigin();
  const clubs = useSavedClubs();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (clubs.length === 0) return null;

  return (
    <Section title={t('saved.title')}>
      <Column>
        {clubs.slice(0, rowCount).map((club) => (
          <ClubRow key={club.id} club={club} origin={origin} />
        ))}
        {clubs.length > rowCount && (
          <TextButton
            label={t('saved.showMore')}
            onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
          />
        )}
      </Column>
    </Section>
  );
}
