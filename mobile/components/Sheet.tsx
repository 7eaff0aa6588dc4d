import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radius, spacing } from '../lib/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

interface SheetProps extends PropsWithChildren {
  /** The dialog's accessible name, and its heading unless `isTitleHidden`. */
  title: string;
  isTitleHidden?: boolean;
  headerAction?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Fills the screen's height, for content whose size changes, such as search results. */
  isFullHeight?: boolean;
  onClose: () => void;
}

/** Sets the dialog that the enclosing Sheet shows in place of its own content. */
const SetDialogContext = createContext<((dialog: SheetProps | null) => void) | null>(null);

/**
 * A Sheet for a question. Inside another Sheet it uses that one's modal, because an answer often
 * closes both, and iOS cannot reliably dismiss two modals at once.
 */
export function DialogSheet(props: SheetProps) {
  const setDialog = use(SetDialogContext);
  useLayoutEffect(() => {
    setDialog?.(props);
    return () => setDialog?.(null);
  }, [setDialog, props]);

  return setDialog ? null : <Sheet {...props} />;
}

/**
 * A modal bottom sheet, open while it is mounted. iOS presents one modal per parent, so render a
 * second sheet or dialog as a child of the first.
 */
export function Sheet(props: SheetProps) {
  const [dialog, setDialog] = useState<SheetProps | null>(null);
  const { title, isTitleHidden, headerAction, footer, isFullHeight, onClose } = dialog ?? props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      // onClose can keep the sheet open, to ask about unsaved text.
      offsetY.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isFullHeight && styles.fill,
              { paddingBottom: insets.bottom },
              slideStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {!isTitleHidden && (
                  <Row style={styles.titleRow}>
                    <Text role="heading" variant="title" style={styles.fill}>
                      {title}
                    </Text>
                    {headerAction}
                  </Row>
                )}
              </View>
            </GestureDetector>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Column gap="xl" style={dialog && styles.hidden}>
                <SetDialogContext value={setDialog}>{props.children}</SetDialogContext>
              </Column>
              {dialog?.children}
            </ScrollView>
            {footer !== undefined && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  header: { paddingHorizontal: spacing.gutter },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.control,
  },
  titleRow: { minHeight: 44 },
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
