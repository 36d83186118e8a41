export const sync = {
  status: {
    guest: 'Only on this phone',
    guestMessage: 'To keep your journal if this phone is lost, back it up or export a copy.',
    expired: 'Backup is paused',
    expiredMessage: 'Your sign-in has ended. Everything is still on this phone.',
    notesOff: 'Notes are only on this phone',
    notesOffMessage: 'You chose not to back them up. You can change that, or export a copy.',
    incomplete: 'Some of your journal may not be here yet',
    unchecked: 'Backup not checked yet',
    waiting_one: '{{count}} change is waiting for backup',
    waiting_other: '{{count}} changes are waiting for backup',
    backedUp: 'Backed up',
    backedUpExceptNotes: 'Backed up, apart from your notes',
  },
  actions: {
    register: 'Back up with an account',
    signIn: 'Sign in again',
    openSettings: 'Backup settings',
    export: 'Export a copy',
    syncNow: 'Back up now',
  },
  notesSwitch: {
    label: 'Back up my notes',
    on: 'Notes and worksheets are uploaded and stored encrypted. Facilitators cannot read them.',
    off: 'Notes and worksheets stay on this phone only. Earlier copies stay in your account until you remove them.',
  },
  deleteBackup: {
    label: 'Remove earlier copies',
    title: 'Remove your notes from your account?',
    message:
      'We will copy them to this phone first. If you have another phone, turn its backup off too, or it will upload them again.',
    done: 'Your notes are now only on this phone',
  },
} as const;
