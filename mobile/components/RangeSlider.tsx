import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, MIN_TOUCH_SIZE, radius } from '../lib/theme';

const KNOB_SIZE = 22;
const DRAG_THRESHOLD = 4;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Two stops of a slider, where low < high. */
export interface IndexRange {
  low: number;
  high: number;
}
type ThumbName = keyof IndexRange;

/** Keeps the thumb on the track, and at least one stop from the other thumb. */
function moveThumb(range: IndexRange, thumb: ThumbName, index: number, lastIndex: number) {
  'worklet';
  return thumb === 'low'
    ? { low: Math.max(0, Math.min(index, range.high - 1)), high: range.high }
    : { low: range.low, high: Math.min(lastIndex, Math.max(index, range.low + 1)) };
}

interface RangeSliderProps {
  /** What a screen reader says for each stop. */
  stopLabels: string[];
  thumbLabels: Record<ThumbName, string>;
  value: IndexRange;
  /** Called for each stop that a drag passes. */
  onPreview: (range: IndexRange) => void;
  onChange: (range: IndexRange) => void;
}

export function RangeSlider({
  stopLabels,
  thumbLabels,
  value,
  onPreview,
  onChange,
}: RangeSliderProps) {
  const lastIndex = stopLabels.length - 1;
  const [width, setWidth] = useState(0);
  const stopWidth = Math.max(1, width - KNOB_SIZE) / lastIndex;
  const activeThumb = useSharedValue<ThumbName>('low');
  const shownRange = useSharedValue(value);
  const fillStyle = useAnimatedStyle(() => ({
    left: shownRange.get().low * stopWidth + KNOB_SIZE / 2,
    width: (shownRange.get().high - shownRange.get().low) * stopWidth,
  }));

  const { low, high } = value;
  useEffect(() => shownRange.set({ low, high }), [shownRange, low, high]);

  const getIndexAt = (x: number) => {
    'worklet';
    return (x - KNOB_SIZE / 2) / stopWidth;
  };
  const selectNearestThumb = ({ x }: { x: number }) => {
    'worklet';
    activeThumb.set(getIndexAt(x) < (low + high) / 2 ? 'low' : 'high');
  };
  const moveActiveThumb = ({ x }: { x: number }) => {
    'worklet';
    const thumb = activeThumb.get();
    const range = moveThumb(shownRange.get(), thumb, Math.round(getIndexAt(x)), lastIndex);
    if (range[thumb] === shownRange.get()[thumb]) return;
    shownRange.set(range);
    scheduleOnRN(onPreview, range);
  };
  const commitRange = (event: { x: number }) => {
    'worklet';
    moveActiveThumb(event);
    scheduleOnRN(onChange, shownRange.get());
  };

  const gesture = Gesture.Race(
    // A vertical drag is left to the scroll view around the slider.
    Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
      .onBegin(selectNearestThumb)
      .onUpdate(moveActiveThumb)
      .onEnd(commitRange),
    Gesture.Tap().maxDistance(DRAG_THRESHOLD).onBegin(selectNearestThumb).onEnd(commitRange),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={styles.slider}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        {(['low', 'high'] as const).map((name) => (
          <Thumb
            key={name}
            name={name}
            shownRange={shownRange}
            stopWidth={stopWidth}
            aria-label={thumbLabels[name]}
            aria-valuemin={0}
            aria-valuemax={lastIndex}
            aria-valuenow={value[name]}
            aria-valuetext={stopLabels[value[name]]}
            onAccessibilityAction={({ nativeEvent }) => {
              const step = nativeEvent.actionName === 'increment' ? 1 : -1;
              onChange(moveThumb(value, name, value[name] + step, lastIndex));
            }}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

interface ThumbProps extends ViewProps {
  name: ThumbName;
  shownRange: SharedValue<IndexRange>;
  stopWidth: number;
}

function Thumb({ name, shownRange, stopWidth, ...props }: ThumbProps) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: shownRange.get()[name] * stopWidth }],
  }));
  return (
    <Animated.View
      accessible
      // iOS offers the adjust gestures for this role only, and not for role="slider".
      accessibilityRole="adjustable"
      accessibilityActions={ADJUST_ACTIONS}
      style={[styles.thumb, positionStyle]}
      {...props}
    >
      <View style={styles.knob} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 4, borderRadius: radius.round, backgroundColor: colors.line },
  fill: { position: 'absolute', height: 4, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    left: (KNOB_SIZE - MIN_TOUCH_SIZE) / 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
});
