import { genderSchema, type LayoutTee } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../lib/preferences';
import { createTeeGroupRows } from './table/cardRows';
import { CardTable } from './table/CardTable';
import type { HoleSelection } from './table/ColumnFrame';
import { TeeSummaryTable } from './TeeSummaryTable';

interface AllTeesCardProps {
  tees: LayoutTee[];
  holeSelection: HoleSelection;
  onSelectTee: (tee: LayoutTee) => void;
}

/** Every tee set in one table, with those of the golfer's gender first. */
export function AllTeesCard({ tees, holeSelection, onSelectTee }: AllTeesCardProps) {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const groups = [...new Set([preferences.gender, ...genderSchema.options])]
    .map((gender) => ({ gender, tees: tees.filter((tee) => tee.gender === gender) }))
    .filter((group) => group.tees.length > 0);
  const rows = groups.flatMap((group) =>
    createTeeGroupRows(group.gender, group.tees, preferences.lengthUnit),
  );

  return (
    <>
      <CardTable rows={rows} hasGrandTotal={false} selection={holeSelection} />
      {groups.map((group) => (
        <TeeSummaryTable
          key={group.gender}
          title={t(`genders.${group.gender}`)}
          tees={group.tees}
          onSelectTee={onSelectTee}
        />
      ))}
    </>
  );
}
