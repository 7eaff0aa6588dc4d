import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, radius, spacing } from '../lib/theme';
import { handOverRecentToast } from '../lib/toast';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

function ToastCard({ message, tone }: { message?: string; tone: 'good' | 'bad' }) {
  if (!message) return null;
  return (
    <Row role="alert" gap="md" style={[styles.card, { borderColor: colors[tone] }]}>
      <Icon name={tone === 'good' ? 'checkmark-circle' : 'alert-circle'} size={20} color={tone} />
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} tone="good" />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} tone="bad" />,
};

/** A native modal covers the root's host, so each modal mounts its own. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => handOverRecentToast, []);
  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    backgroundColor: colors.raised,
  },
  message: { flex: 1 },
});
