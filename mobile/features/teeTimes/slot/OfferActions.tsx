import * as Clipboard from 'expo-clipboard';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Row } from '../../../components';
import { openExternalUrl } from '../../../lib/externalLinks';
import { showErrorToast, showSuccessToast } from '../../../lib/toast';
import { getBookingAction } from '../booking';
import { formatOfferDetails, type Offer } from './slotText';

export function OfferActions({ offer, onNavigate }: { offer: Offer; onNavigate: () => void }) {
  const { t } = useTranslation('teeTimes');
  const { course, slot } = offer;
  const bookingUrl = slot.bookingUrl ?? course.bookingUrl;
  const booking = getBookingAction({ ...course, bookingUrl }, course.clubName);

  function sendToCircle(): void {
    onNavigate();
    const params = { courseId: course.courseId, date: course.date, slotId: slot.id };
    router.push({ pathname: '/send-tee-time', params });
  }

  function copyDetails(): void {
    Clipboard.setStringAsync(formatOfferDetails(offer)).then(
      () => showSuccessToast(t('slot.copied')),
      showErrorToast,
    );
  }

  return (
    <Column gap="md">
      <Button
        variant="primary"
        label={t(booking.kind === 'search' ? 'slot.findCourse' : 'slot.book')}
        hint={t(`club.actions.${booking.kind}`, { phone: course.phone ?? '' })}
        trailingIcon={booking.icon}
        onPress={() => openExternalUrl(booking.url)}
      />
      <Row wrap>
        <Button
          icon="chatbubble"
          label={t('slot.send')}
          onPress={sendToCircle}
          style={styles.action}
        />
        <Button icon="copy" label={t('slot.copy')} onPress={copyDetails} style={styles.action} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%' },
});
