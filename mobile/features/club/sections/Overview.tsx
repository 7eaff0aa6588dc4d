import type { ClubDetail, Facility } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Button,
  type ButtonProps,
  FACILITY_ICONS,
  FoldedText,
  Icon,
  type IconName,
  Row,
  Text,
} from '../../../components';
import { getDirectionsUrl, getPhoneUrl, openExternalUrl } from '../../../lib/externalLinks';
import { spacing } from '../../../lib/theme';

const EQUAL_BUTTONS_MIN_WIDTH = 375;

const ACCESS_ICONS = {
  public: 'lock-open',
  semi_private: 'time',
  resort: 'bed',
  private: 'lock-closed',
  unknown: 'help-circle',
} satisfies Record<string, IconName>;

/** The actions, access, facilities and description under the club's name. */
export function Overview({ club }: { club: ClubDetail }) {
  const { t } = useTranslation('club');
  const { phone, website, facilities } = club;
  const access = club.accessType ?? 'unknown';
  const description = club.description?.trim() ?? '';

  return (
    <>
      <Row gap="xs" wrap>
        <LinkButton
          variant="tinted"
          icon="navigate"
          label={t('actions.directions')}
          url={getDirectionsUrl(club)}
        />
        {phone !== null && (
          <LinkButton icon="call" label={t('actions.call')} url={getPhoneUrl(phone)} />
        )}
        {website !== null && (
          <LinkButton icon="globe-outline" label={t('actions.website')} url={website} />
        )}
      </Row>
      <IconLabel icon={ACCESS_ICONS[access]} label={t(`visitors.${access}`)} />
      {facilities.length > 0 && <FacilityList facilities={facilities} />}
      {description !== '' && <FoldedText text={description} testID="club-description" />}
    </>
  );
}

function LinkButton({ url, ...props }: ButtonProps & { url: string }) {
  const isWide = useWindowDimensions().width >= EQUAL_BUTTONS_MIN_WIDTH;
  return (
    <Button
      onPress={() => openExternalUrl(url)}
      style={[styles.action, isWide && styles.equalAction]}
      {...props}
    />
  );
}

function FacilityList({ facilities }: { facilities: Facility[] }) {
  const { t } = useTranslation(['club', 'common']);
  const getName = (facility: Facility) => t(`common:facilities.${facility}`);
  const label = t('facilities', { names: facilities.map(getName).join(', ') });
  return (
    <Row accessible role="group" aria-label={label} gap="xl" wrap style={{ rowGap: spacing.xs }}>
      {[...new Set(facilities)].map((facility) => (
        <IconLabel key={facility} icon={FACILITY_ICONS[facility]} label={getName(facility)} />
      ))}
    </Row>
  );
}

function IconLabel({ icon, label }: { icon: IconName; label: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color="secondary" />
      <Text variant="caption" color="secondary" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Tighter than a plain button, so that all three share a line at 320 points.
  action: { flexGrow: 1, gap: 5, paddingHorizontal: 5 },
  equalAction: { minWidth: '32%' },
  label: { flexShrink: 1 },
});
