import type { ClubNotice } from '@marram/core';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { Column, Icon, type IconName, Row, Text } from '../../components';
import { joinFacts } from '../../lib/format';

function NoticeRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color="accent" />
      <Column fill>
        <Text variant="caption" color="secondary">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

/** "18 May", "12–18 May" or "28 Apr–18 May". */
function formatDateRange({ startsOn, endsOn }: ClubNotice): string {
  const start = moment.utc(startsOn);
  const end = moment.utc(endsOn);
  if (start.isSame(end)) return end.format('D MMM');
  const format = start.isSame(end, 'year') ? 'D MMM' : 'D MMM YYYY';
  return `${start.format(start.isSame(end, 'month') ? 'D' : format)}–${end.format(format)}`;
}

export function NoticeList({ notices }: { notices: readonly ClubNotice[] }) {
  if (notices.length === 0) return null;
  return (
    <Column gap="xs">
      {notices.map((notice) => (
        <NoticeRow
          key={notice.id}
          icon="warning"
          text={joinFacts([notice.text, formatDateRange(notice)])}
        />
      ))}
    </Column>
  );
}

export function UnconfirmedNotice() {
  const { t } = useTranslation('teeTimes');
  return <NoticeRow icon="help-circle" text={t('sheet.unconfirmed')} />;
}
