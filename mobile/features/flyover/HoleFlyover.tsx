import { type Coordinates, createHoleLine, type Position } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinFacts } from '../../lib/format';
import { useCourseShapesQuery } from './flyoverApi';
import { FlyoverHeader } from './FlyoverHeader';
import { FlyoverMap } from './FlyoverMap';
import { HoleTabs } from './HoleTabs';

interface FlyoverHole {
  number: number;
  line: Position[] | null;
  /** The nine that the hole belongs to, when two nines are combined. */
  courseId?: string;
}

interface HoleFlyoverProps {
  courseId: string;
  courseName: string;
  center: Coordinates;
  /** Empty for a course without a card. */
  holes: readonly FlyoverHole[];
  selectedHoleNumber: number;
  /** The selected hole's figures from the chosen tee. */
  caption: string;
  onSelectHole: (holeNumber: number) => void;
}

/** The top of the course screen, from edge to edge: back button, satellite view and hole tabs. */
export function HoleFlyover({
  courseId,
  courseName,
  center,
  holes,
  selectedHoleNumber,
  caption,
  onSelectHole,
}: HoleFlyoverProps) {
  const { t } = useTranslation('flyover');
  const [autoplayHoleNumber, setAutoplayHoleNumber] = useState<number | null>(null);
  const holeIndex = holes.findIndex(({ number }) => number === selectedHoleNumber);
  const hole = holes[holeIndex];
  const nextHole = holes[holeIndex + 1];
  const line = createHoleLine(hole?.line);
  const isCourseMapped = holes.some((other) => other.line !== null);
  const { data: geometry } = useCourseShapesQuery(hole?.courseId ?? courseId);

  function flyHole(holeNumber: number): void {
    setAutoplayHoleNumber(holeNumber);
    onSelectHole(holeNumber);
  }

  const title = joinFacts([hole && t('hole', { holeNumber: hole.number }), courseName]);
  return (
    <View>
      <FlyoverMap
        header={<FlyoverHeader title={title} caption={caption} />}
        label={t('siteView', { name: courseName })}
        center={center}
        geometry={geometry}
        holeNumber={selectedHoleNumber}
        line={line}
        unmappedNotice={t(isCourseMapped ? 'holeNotMapped' : 'courseNotMapped')}
        shouldAutoplay={autoplayHoleNumber === selectedHoleNumber}
        onNextHole={nextHole && (() => flyHole(nextHole.number))}
      />
      {holes.length > 0 && (
        <HoleTabs
          holeNumbers={holes.map(({ number }) => number)}
          selectedNumber={selectedHoleNumber}
          onSelect={flyHole}
        />
      )}
    </View>
  );
}
