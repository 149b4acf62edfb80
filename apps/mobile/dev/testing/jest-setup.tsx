import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import fc from 'fast-check';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('react-native-localize', () => ({ findBestLanguageTag: () => ({ languageTag: 'en' }) }));
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
  ...jest.requireActual<object>('./MockBottomSheetModal'),
}));

// A fixed seed makes every run of a property test reproducible.
fc.configureGlobal({ seed: 20270612 });
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => AsyncStorage.clear());
