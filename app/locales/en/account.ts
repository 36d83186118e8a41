export const account = {
  fields: {
    displayName: 'Display name',
    displayNameHint: 'Members see this. It need not be your real name.',
    email: 'E-mail address',
    emailHint: 'Never shown to other members.',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    newPasswordHint: 'A few unrelated words work well.',
    code: 'Six-digit code',
  },
  register: {
    title: 'Register',
    introduction:
      'An account opens the community. It also uploads your practice, reviews and favourites, to keep them safe.',
    submit: 'Create account',
    signIn: 'I already have an account',
    done: 'Your account is ready',
  },
  signIn: {
    title: 'Sign in',
    introduction:
      'Welcome back. Signing in uploads the practice, reviews and favourites on this phone to your account.',
    expired:
      'Your sign-in has ended. Nothing is lost. Signing in again uploads what is waiting on this phone.',
    submit: 'Sign in',
    useCode: 'E-mail me a code instead',
    resetPassword: 'Forgotten your password?',
    done: 'You are signed in',
  },
  code: {
    title: 'Check your e-mail',
    sent: 'We have written to {{email}}. Please enter the code from that e-mail.',
    sentIfRegistered: 'If {{email}} has an account, a code is on its way there.',
    hint: 'It works for {{minutes, number}} minutes. If it has not come, try your spam folder.',
    submit: 'Confirm',
    submitWithPassword: 'Save and sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
  overview: {
    title: 'Account',
    backup: 'Backup',
    guestTitle: 'No account on this phone',
    guestMessage: 'You do not need one to practise. It adds a backup and the community.',
  },
  changeName: {
    title: 'Change name',
    done: 'Your name is changed',
  },
  changePassword: {
    title: 'Change password',
    introduction: 'Any other phones will ask you to sign in again. They lose nothing.',
    done: 'Your password is changed',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    backedUp: 'Everything is backed up. Your journal will be back when you sign in again.',
    warningTitle: 'Not everything is backed up',
    localOnly_one:
      '{{count}} entry is only on this phone. It will be hidden here until you sign in again, and lost if you remove the app.',
    localOnly_other:
      '{{count}} entries are only on this phone. They will be hidden here until you sign in again, and lost if you remove the app.',
    unconfirmed:
      'We could not check your backup just now. Your journal will be hidden on this phone until you sign in again.',
    unsentPosts: 'Posts and messages that you have not sent will be discarded.',
    done: 'You are signed out',
  },
  deletion: {
    title: 'Delete account',
    introduction:
      'This removes your details, your backup and your Contact messages from the server. Your community posts stay, shown as “Former member”.',
    journalChoice: 'Your journal and practice history',
    keep: 'Keep them on this phone',
    keepDescription: 'You can carry on without an account.',
    erase: 'Remove them from this phone too',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmKeep: 'This cannot be undone. Your journal stays on this phone.',
    confirmErase: 'This cannot be undone. Your journal is removed from this phone too.',
    done: 'Your account is deleted',
  },
  removal: {
    heading: 'If you have deleted this account',
    keep: {
      label: 'Keep my journal without an account',
      title: 'Carry on without an account?',
      message:
        'Your journal stays on this phone. It will join the next account that signs in here.',
      confirm: 'Keep',
      done: 'Your journal is kept on this phone',
    },
    erase: {
      label: 'Remove my journal from this phone',
      title: 'Remove your journal?',
      message: 'This cannot be undone. Anything that is not backed up will be gone.',
      confirm: 'Remove',
      done: 'Your journal is removed from this phone',
    },
  },
} as const;
