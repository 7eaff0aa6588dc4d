import { getFlightCamera, getFlightDurationMs, type HoleLine, type MapCamera } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { IconButton } from '../../components';
import { colors } from '../../lib/theme';
import { usePlayback } from './usePlayback';

const BUTTONS = {
  autoplaying: { icon: 'pause', labelKey: 'pause' },
  playing: { icon: 'pause', labelKey: 'pause' },
  paused: { icon: 'play', labelKey: 'play' },
  finished: { icon: 'refresh', labelKey: 'replay' },
} as const;

interface FlightPlayerProps {
  line: HoleLine;
  overview: MapCamera;
  shouldAutoplay: boolean;
  onFrame: (camera: MapCamera) => void;
  onFinish: () => void;
}

/** The play, pause and replay button of one hole, and a progress bar along its parent's bottom edge. */
export function FlightPlayer({
  line,
  overview,
  shouldAutoplay,
  onFrame,
  onFinish,
}: FlightPlayerProps) {
  const { t } = useTranslation('flyover');
  const { status, progress, togglePlayback } = usePlayback({
    durationMs: getFlightDurationMs(line),
    shouldAutoplay,
    onFrame: (elapsedMs) => onFrame(getFlightCamera(line, overview, elapsedMs)),
    onFinish,
  });
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const { icon, labelKey } = BUTTONS[status];

  return (
    <>
      <Animated.View style={[styles.progressBar, progressStyle]} />
      <IconButton
        variant="overlay"
        color="accent"
        icon={icon}
        label={t(labelKey)}
        onPress={togglePlayback}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progressBar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 2,
    transformOrigin: 'left',
    backgroundColor: colors.accent,
  },
});
