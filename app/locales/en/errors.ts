export const errors = {
  unreachable:
    'We could not reach the server. Nothing is lost. Please check your connection and try again.',
  timeout: 'The server took too long to answer. Nothing is lost. Please try again.',
  signInExpired: 'Your sign-in has ended. Nothing is lost. Please sign in again.',
  storage:
    'This phone could not save that. It may be short of space. Please free some and try again.',
  unexpected: 'Something went wrong. Nothing is lost. Please try again.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your notes and practice are still on this phone. Please try again.',
} as const;
