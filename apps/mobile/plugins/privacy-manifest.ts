import type { ExpoConfig } from 'expo/config';

/** What the studio's server stores about an account. DeviceID is the push token. */
const COLLECTED_DATA_TYPES = [
  'Name',
  'PhoneNumber',
  'PhysicalAddress',
  'PhotosorVideos',
  'CustomerSupport',
  'OtherUserContent',
  'PurchaseHistory',
  'UserID',
  'DeviceID',
];

/** Apple's reason codes for the APIs that React Native and the native modules call. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

export const privacyManifest: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
