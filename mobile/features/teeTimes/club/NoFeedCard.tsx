import type { AccessType, BookingContact } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Icon, Row, Text } from '../../../components';
import { openExternalUrl } from '../../../lib/externalLinks';
import { getBookingAction } from '../booking';

export interface BookableClub extends BookingContact {
  name: string;
  town: string | null;
  accessType: AccessType | null;
}

/** How to get a tee time at a club that sends no sheets. */
export function NoFeedCard({ club }: { club: BookableClub }) {
  const { t } = useTranslation('teeTimes');
  const isPrivate = club.accessType === 'private';
  const booking = getBookingAction(club, [club.name, club.town].filter(Boolean).join(' '));
  const directMessage = t(
    booking.kind === 'search' ? 'club.noContactMessage' : 'club.directMessage',
  );
  return (
    <Card>
      <Row gap="lg">
        <Icon name={isPrivate ? 'lock-closed' : 'calendar'} size={20} color="secondary" />
        <Column fill>
          <Text variant="bodyStrong">
            {t(isPrivate ? 'club.privateTitle' : 'club.directTitle')}
          </Text>
          <Text variant="caption" color="secondary">
            {isPrivate ? t('club.privateMessage') : directMessage}
          </Text>
        </Column>
      </Row>
      {!isPrivate && (
        <Button
          variant="tinted"
          icon={booking.icon}
          label={t(`club.actions.${booking.kind}`, { phone: club.phone ?? '' })}
          onPress={() => openExternalUrl(booking.url)}
        />
      )}
    </Card>
  );
}
