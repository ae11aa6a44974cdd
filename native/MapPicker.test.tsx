import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { i18n } from '~/locales/i18n';
import { getAppConfig } from '~/native/appConfig';
import { MapPicker } from '~/native/MapPicker';

const mockAnimateToRegion = jest.fn();

jest.mock('~/native/appConfig');
jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class MapView extends Component {
    animateToRegion = mockAnimateToRegion;
    render() {
      return <View testID="map" {...this.props} />;
    }
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: (props) => <View testID="marker" {...props} />,
    Circle: (props) => <View testID="circle" {...props} />,
  };
});

function renderMap({ hasGoogleMapsKey = true } = {}) {
  const onChange = jest.fn();
  getAppConfig.mockReturnValue({ hasGoogleMapsKey });
  render(
    <I18nextProvider i18n={i18n}>
      <MapPicker
        pin={{ lat: -23.5, lng: -46.6 }}
        radiusM={300}
        accessibilityLabel="Map"
        onChange={onChange}
      />
    </I18nextProvider>
  );
  return onChange;
}

test('centres the map and the radius circle on the pin', () => {
  renderMap();

  const center = { latitude: -23.5, longitude: -46.6 };
  expect(screen.getByTestId('circle').props).toMatchObject({ center, radius: 300 });
  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(expect.objectContaining(center));
});

test.each([
  ['map', 'press'],
  ['map', 'poiClick'],
  ['marker', 'dragEnd'],
])('the %s event "%s" moves the pin', (testId, eventName) => {
  const onChange = renderMap();

  fireEvent(screen.getByTestId(testId), eventName, {
    nativeEvent: { coordinate: { latitude: -3.1, longitude: -60 } },
  });

  expect(onChange).toHaveBeenCalledWith({ lat: -3.1, lng: -60 });
});

test('without a Google Maps key, only iOS mounts the map', () => {
  renderMap({ hasGoogleMapsKey: false });

  expect(screen.queryAllByTestId('map')).toHaveLength({ ios: 1, android: 0 }[Platform.OS]);
});
