import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, TextInput, View } from 'react-native';

export const FAKE_MAP_SIZE = { width: 390, height: 600 };

/** Renders each marker as a labelled view, and reports each camera move at once. */
export function FakeMapView({ ref, label, getInitialCamera, markers, onViewportChange, onPress }) {
  const [camera, setCamera] = useState(() => getInitialCamera(FAKE_MAP_SIZE));
  const reportViewport = useEffectEvent(() => onViewportChange?.({ camera, size: FAKE_MAP_SIZE }));
  const moveCamera = (nextCamera) => setCamera(nextCamera);
  useImperativeHandle(ref, () => ({ moveCamera, stepCamera: moveCamera }));
  useEffect(() => void reportViewport(), [camera]);

  return (
    <View>
      <Pressable aria-label={label} onPress={onPress} />
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.label}
          aria-selected={marker.isSelected}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}

/** Choose a date with fireEvent.changeText(field, 'YYYY-MM-DD'). */
export function FakeDatePicker({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
