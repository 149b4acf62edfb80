import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Call it before rendering. Returns a function that moves the app to a state. */
export function mockAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return (state: AppStateStatus) => act(() => listeners.forEach((listener) => listener(state)));
}
