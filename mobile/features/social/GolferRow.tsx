import type { PublicProfile } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, type IconName, ListRow } from '../../components';
import { joinFacts } from '../../lib/format';
import { useIsLargeText } from '../../lib/useIsLargeText';
import { GolferAvatar } from './identity';

export interface GolferAction {
  text: string;
  /** The accessible name, which includes the golfer's name. */
  label: string;
  /** Replaces `text` at large text sizes, to leave room for the name. */
  icon: IconName;
  variant?: 'tinted';
  onPress: () => void;
}

function ActionButton({ text, label, icon, variant, onPress }: GolferAction) {
  if (useIsLargeText()) {
    return <IconButton icon={icon} label={label} color={variant && 'accent'} onPress={onPress} />;
  }
  return (
    <Button
      variant={variant}
      label={text}
      aria-label={label}
      onPress={onPress}
      style={styles.button}
    />
  );
}

interface GolferRowProps {
  golfer: PublicProfile;
  /** Follows the handle. */
  note?: string | false;
  action?: GolferAction | false;
  onPress?: () => void;
}

export function GolferRow({ golfer, note, action, onPress }: GolferRowProps) {
  const { t } = useTranslation('social');
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      title={golfer.displayName}
      subtitle={joinFacts([t('handle', { handle: golfer.handle }), note])}
      leading={!isLargeText && <GolferAvatar golfer={golfer} />}
      actions={action && <ActionButton {...action} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 76 } });
