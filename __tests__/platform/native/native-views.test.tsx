import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';

import { NativeCameraView } from '../../../src/platform/native/NativeCameraView';
import { NativeMapView } from '../../../src/platform/native/NativeMapView.ios';
import { NativePager } from '../../../src/platform/native/NativePager';
import { NativePdfView } from '../../../src/platform/native/NativePdfView';
import { NativeWebView } from '../../../src/platform/native/NativeWebView';
import { ThemeProvider } from '../../../src/themes';

jest.mock('react-native-pager-view', () => 'PagerView');
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { MainBundleDir: '/Balcao.app' } },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  LocalTile: 'LocalTile',
  Marker: 'Marker',
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  usePhotoOutput: () => ({
    capturePhotoToFile: async () => ({ filePath: '/tmp/photo.jpg' }),
  }),
}));

function buildPager(pageIndex, onPageChange) {
  return (
    <NativePager pageIndex={pageIndex} onPageChange={onPageChange}>
      <Text>First</Text>
      <Text>Second</Text>
    </NativePager>
  );
}

function renderMap(nativeMap) {
  const camera = { center: { lat: -22.2, lng: -47.4 }, zoom: 14 };
  render(
    <ThemeProvider scheme="dark">
      <NativeMapView
        size={{ width: 390, height: 600 }}
        initialCamera={camera}
        markers={[]}
      />
    </ThemeProvider>,
    { createNodeMock: () => nativeMap },
  );
}

test('the camera returns its photo as a file URI', async () => {
  const ref = createRef();
  render(<NativeCameraView ref={ref} facing="back" />);

  expect(await ref.current.takePhoto()).toEqual({
    status: 'selected',
    uri: 'file:///tmp/photo.jpg',
  });
});

test('the pager scrolls when pageIndex changes', () => {
  const setPage = jest.fn();
  render(buildPager(0), { createNodeMock: () => ({ setPage }) });

  screen.rerender(buildPager(1));

  expect(setPage.mock.calls).toEqual([[1]]);
});

test('the pager reports a swipe', () => {
  const onPageChange = jest.fn();
  render(buildPager(0, onPageChange));

  fireEvent(screen.root, 'pageSelected', { nativeEvent: { position: 1 } });

  expect(onPageChange).toHaveBeenCalledWith(1);
});

test('the PDF view reports an unreadable file', () => {
  const onError = jest.fn();
  render(<NativePdfView uri="file:///cache/a.pdf" onError={onError} />);

  fireEvent(screen.root, 'error', new Error('Load pdf failed'));

  expect(onError).toHaveBeenCalledWith();
});

test.each(['httpError', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'the web view reports %s as an error',
  eventName => {
    const onError = jest.fn();
    render(<NativeWebView url="https://union.test" onError={onError} />);

    fireEvent(screen.root, eventName, {});

    expect(onError).toHaveBeenCalledTimes(1);
  },
);

test.each([
  [['load'], 1],
  [['httpError', 'load'], 0],
])('after %j the web view reports %i loads', (eventNames, expected) => {
  const onLoad = jest.fn();
  render(
    <NativeWebView
      url="https://union.test"
      onLoad={onLoad}
      onError={() => {}}
    />,
  );

  eventNames.forEach(eventName => fireEvent(screen.root, eventName, {}));

  expect(onLoad).toHaveBeenCalledTimes(expected);
});

test("the iOS map reads the theme's tiles from the app bundle", () => {
  renderMap({});

  expect(screen.UNSAFE_getByType('LocalTile').props.pathTemplate).toBe(
    '/Balcao.app/map-tiles/dark/{z}/{x}/{y}.png',
  );
});

test('the iOS map returns after a drag beyond the tiles', () => {
  const animateCamera = jest.fn();
  renderMap({ animateCamera });

  fireEvent(screen.root, 'regionChangeComplete', { latitude: 0, longitude: 0 });

  expect(animateCamera).toHaveBeenCalledWith({
    center: { latitude: -22.2, longitude: -47.4 },
  });
});
