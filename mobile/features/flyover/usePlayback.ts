import { useLayoutEffect, useRef, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Long enough for the map to frame the hole, and for the user to see it whole. */
const AUTOPLAY_DELAY_MS = 1600;

type PlaybackStatus = 'autoplaying' | 'playing' | 'paused' | 'finished';

interface PlaybackOptions {
  durationMs: number;
  shouldAutoplay: boolean;
  onFrame: (elapsedMs: number) => void;
  onFinish: () => void;
}

/** Animates `progress` from 0 to 1 over `durationMs`, and calls `onFrame` at each step. */
export function usePlayback({ durationMs, shouldAutoplay, onFrame, onFinish }: PlaybackOptions) {
  const [status, setStatus] = useState<PlaybackStatus>(shouldAutoplay ? 'autoplaying' : 'paused');
  const progress = useSharedValue(0);
  // Frames come from the UI thread, so one can arrive after a pause or an unmount.
  const acceptsFramesRef = useRef(false);
  const isRunning = status === 'autoplaying' || status === 'playing';
  const delayMs = status === 'autoplaying' ? AUTOPLAY_DELAY_MS : 0;

  useLayoutEffect(() => {
    if (!isRunning) return;
    const timing = { duration: durationMs * (1 - progress.get()), easing: Easing.linear };
    progress.set(withDelay(delayMs, withTiming(1, timing)));
    acceptsFramesRef.current = true;
    return () => {
      acceptsFramesRef.current = false;
      cancelAnimation(progress);
    };
  }, [isRunning, delayMs, durationMs, progress]);

  function handleProgress(value: number): void {
    if (!acceptsFramesRef.current) return;
    if (value < 1) return onFrame(value * durationMs);
    acceptsFramesRef.current = false;
    progress.set(0);
    setStatus('finished');
    onFinish();
  }

  useAnimatedReaction(
    () => progress.get(),
    (value) => {
      if (value > 0) scheduleOnRN(handleProgress, value);
    },
  );

  return { status, progress, togglePlayback: () => setStatus(isRunning ? 'paused' : 'playing') };
}
