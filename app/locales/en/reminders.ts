export const reminders = {
  title: 'Reminders',
  labels: {
    dailyPractice: 'Daily reminder',
    weeklyPost: 'Weekly post',
    breathingSpace1: 'Morning pause',
    breathingSpace2: 'Afternoon pause',
    breathingSpace3: 'Evening pause',
  },
  timeLabel: '{{label}} time',
  weeklyDescription: 'When a week with a new post begins',
  weeklyOwnPaceDescription: 'Quiet while you go at your own pace',
  breathingSpaces: {
    title: 'Breathing spaces',
    description: 'Up to three short pauses a day',
    introduction:
      'A breathing space takes about three minutes. If you like, choose up to three times a day to pause.',
  },
  permission: {
    hint: 'Notifications are off for Stillpond. To have reminders, allow them in your phone’s settings.',
    openSettings: 'Open settings',
    openFailed: 'Please open your phone’s settings yourself, and look for Notifications.',
  },
  calendar: {
    description: 'Add a repeating entry to your calendar',
    daily: 'Your calendar will remind you every day. You can change or remove the entry there.',
    weekly_one: 'Your calendar will remind you on {{firstDay}}.',
    weekly_other: 'Your calendar will remind you for {{count}} weeks, from {{firstDay}}.',
  },
  /** Shown on a lock screen or in a shared calendar, so they say nothing about the course. */
  messages: {
    practice: 'A moment for you',
    post: 'Something new to read',
    pause: 'A short pause',
    body: 'Whenever you are ready.',
  },
} as const;
