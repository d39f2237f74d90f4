// Tests trigger these views' callbacks with `fireEvent(view, 'load')`,
// `fireEvent(view, 'error')` and `fireEvent(view, 'pageChange', 1)`.
import {
  Children,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';

import type {
  CameraViewProps,
  DatePickerProps,
  MapViewProps,
  PagerProps,
  PdfViewProps,
  WebViewProps,
} from '../../../src/platform';

export function MemoryCameraView({ ref }: CameraViewProps): ReactElement {
  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({ status: 'selected', uri: 'file:///camera.jpg' }),
  }));
  return <View testID="camera-view" />;
}

/** Behaves as Android's dialog: entering a date selects it and closes. */
export function MemoryDatePicker(props: DatePickerProps): ReactElement {
  return (
    <TextInput
      testID="date-picker"
      value={props.value}
      onChangeText={date => {
        props.onChange(date);
        props.onClose();
      }}
    />
  );
}

export function MemoryPager({ children, pageIndex }: PagerProps): ReactElement {
  return <View testID="pager">{Children.toArray(children)[pageIndex]}</View>;
}

export function MemoryPdfView({ uri }: PdfViewProps): ReactElement {
  return <Text testID="pdf-view">{uri}</Text>;
}

export function MemoryWebView({ url }: WebViewProps): ReactElement {
  return <Text testID="web-view">{url}</Text>;
}

/** Renders the camera's center as text, and the markers as in a list. */
export function MemoryMapView(props: MapViewProps): ReactElement {
  const [center, setCenter] = useState(props.initialCamera.center);
  useImperativeHandle(props.ref, () => ({ moveTo: setCenter, zoomBy() {} }));
  return (
    <View testID="map-view">
      <Text testID="map-center">{`${center.lat},${center.lng}`}</Text>
      {props.markers.map(({ id, label, onPress }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={label}
          onPress={onPress}
        />
      ))}
    </View>
  );
}
