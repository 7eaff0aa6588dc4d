import type { ClubDetail } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { Column, SectionHeader } from '../../../components';
import { useGetClubConnectionsQuery } from '../clubApi';
import { ClubRow } from '../ClubRow';

export function NearbySection({ club }: { club: ClubDetail }) {
  const { t } = useTranslation('club');
  const nearbyClubs = useGetClubConnectionsQuery(club.id).currentData?.nearbyClubs ?? [];
  if (nearbyClubs.length === 0) return null;

  return (
    <Column>
      <SectionHeader title={t('nearby.title')} />
      {nearbyClubs.map((nearbyClub) => (
        <ClubRow key={nearbyClub.id} club={nearbyClub} origin={club} />
      ))}
    </Column>
  );
}
