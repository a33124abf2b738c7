const reasons = require('./permissionReasons.json');

const { camera, calendar, location, motion, photos, reminders } = reasons.en;

/**
 * Each plugin asks for more than the app uses unless it is told not to.
 * @type {[string, object][]}
 */
const permissionPlugins = [
  ['expo-camera', { cameraPermission: camera, microphonePermission: false, recordAudioAndroid: false }],
  ['expo-image-picker', { photosPermission: photos, cameraPermission: camera, microphonePermission: false }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: location,
      // Never asked for, but the App Store wants a reason for each API that the app's libraries refer to.
      motionUsagePermission: motion,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
    },
  ],
  // Reminders are never asked for, but expo-calendar stops an iOS app that has no reason for them.
  ['expo-calendar', { calendarPermission: calendar, remindersPermission: reminders }],
  // Its backup rules would leave out the database that holds a guest's matches.
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
];

const blockedPermissions = [
  'READ_CALENDAR',
  'WRITE_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);

/** Android words its own prompts. */
const permissionLocales = Object.fromEntries(
  Object.entries(reasons).map(([language, reason]) => [
    language,
    {
      ios: {
        NSCameraUsageDescription: reason.camera,
        NSPhotoLibraryUsageDescription: reason.photos,
        NSLocationWhenInUseUsageDescription: reason.location,
        NSMotionUsageDescription: reason.motion,
        NSCalendarsUsageDescription: reason.calendar,
        NSCalendarsFullAccessUsageDescription: reason.calendar,
        NSRemindersUsageDescription: reason.reminders,
        NSRemindersFullAccessUsageDescription: reason.reminders,
      },
    },
  ]),
);

module.exports = { permissionPlugins, blockedPermissions, permissionLocales };
