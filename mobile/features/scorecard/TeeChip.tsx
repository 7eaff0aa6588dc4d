import type { LayoutTee } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { Chip, type ChipProps } from '../../components';
import { formatTeeName } from './format';
import { TeeSwatch } from './TeeSwatch';

interface TeeChipProps extends Omit<ChipProps, 'label'> {
  tee: LayoutTee;
  /** Marks the tee nearest the length that the golfer likes. */
  isNearest?: boolean;
}

export function TeeChip({ tee, isNearest = false, ...props }: TeeChipProps) {
  const { t } = useTranslation('scorecard');
  return (
    <Chip
      role="radio"
      label={formatTeeName(tee)}
      leading={<TeeSwatch teeName={tee.name} />}
      {...(isNearest && { icon: 'star', hint: t('summary.nearest') })}
      {...props}
    />
  );
}
