import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Until the test's mocks are restored. Jest's own platform is iOS. */
export const onAndroid = () => jest.replaceProperty(Platform, 'OS', 'android');

/** Sends what the phone sends when its keyboard moves. */
export function keyboardEvent(name: string, screenY: number) {
  act(() => void DeviceEventEmitter.emit(name, { endCoordinates: { screenY } }));
}
