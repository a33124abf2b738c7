export const replica = {
  local: 'On this device',
  pending: 'Waiting to sync',
  synced: 'Synced',
  paused: 'Sync is paused because your sign-in has expired.',
  refused: 'Not synced',
  invalid: 'The server could not read this record. It is safe on this device.',
  tooLarge: 'This record is over the {{recordMb}} MB limit. It is safe on this device.',
  accountFull: 'Your account has reached its {{accountMb}} MB limit. Delete old matches to make room.',
  copy: 'Conflict copy',
  copyDetail: 'Two devices changed this at once. This copy keeps the earlier change.',
  storageFull: 'Storage on this device is full, so some of your records are not shown here. None was lost.',
  appOutdated: 'Some of your records need a newer version of the app. Update it to see them.',
  deleteEverywhere:
    'It is deleted from your account and your other devices too, along with its published replay.',
} as const;
