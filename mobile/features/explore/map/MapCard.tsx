import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { Card } from '../../../components';
import { spacing } from '../../../lib/theme';

/** A card over the map. It scrolls when large text makes it taller than the map. */
export function MapCard({ children, ...props }: ViewProps) {
  return (
    <Card style={styles.card} {...props}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  content: { gap: spacing.sm },
});
