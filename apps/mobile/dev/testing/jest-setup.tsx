import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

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

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => AsyncStorage.clear());
