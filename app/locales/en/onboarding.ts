export const onboarding = {
  welcome: {
    title: 'Your course, one week at a time',
    message: 'Enter the code your teacher gave you. No account needed.',
    signIn: 'Sign in',
    account: 'My account',
    notes: 'My notes',
  },
  revoked: {
    title: 'Your code has ended',
    message:
      'Your notes are still here, and still yours. To carry on, ask your teacher for a new code.',
  },
  begin: 'Begin',
  code: {
    label: 'Access code',
    notRecognised: 'Code not recognised',
  },
  changeCode: {
    title: 'Change code',
    message:
      'A new code may open other courses, or join you to a group. Your notes and practice stay as they are.',
    current: 'Your code now is {{code}}.',
    submit: 'Use this code',
    done: 'Your new code is in use.',
  },
  picker: {
    title: 'Your course',
    firstTitle: 'Choose your course',
    firstMessage: 'You can change any of this later.',
    retakeTitle: 'Take it again',
    retakeMessage: 'This is a fresh start. Your earlier notes, practice and reviews are kept.',
    course: 'Course',
    courseOption: '{{name}} · {{weekCount, number}}\u00A0weeks',
    pace: 'Pace',
    weekly: 'Follow week by week',
    weeklyDescription: 'A new week begins every seven days.',
    ownPace: 'Own pace',
    ownPaceDescription: 'Stay with a week for as long as you like.',
    followGroup: 'Keep to my group’s dates',
    groupDates: '{{name}}, from {{date}}',
    startDate: 'Start date',
    startHint: {
      before: 'You can look around and practise before it begins.',
      during: 'That makes this week {{week, number}}.',
      after: 'With this date, the last week has already passed.',
    },
    week: 'Week',
    otherCode: 'Use another code',
  },
} as const;
