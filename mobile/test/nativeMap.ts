import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import MapView from 'react-native-maps';
import { MeasuredView } from '../components/MeasuredView';

/** Plays the native side of each mounted map: measures it, and reports it ready. */
export function layOutNativeMaps(size = { width: 390, height: 600 }) {
  for (const measuredView of screen.UNSAFE_queryAllByType(MeasuredView)) {
    fireEvent(measuredView.findByType(View), 'layout', { nativeEvent: { layout: size } });
  }
  for (const map of screen.UNSAFE_queryAllByType(MapView)) {
    const hostView = map.find((node) => typeof node.type === 'string' && node.props.onMapReady);
    act(() => hostView.props.onMapReady());
  }
}

/** Returns the list to which each later camera call of react-native-maps is appended. */
export function recordCameraCalls() {
  const calls = [];
  for (const method of ['animateCamera', 'setCamera']) {
    jest
      .spyOn(MapView.prototype, method)
      .mockImplementation((camera) => void calls.push({ method, camera }));
  }
  return calls;
}
