export const learn = {
  title: 'Learn',
  sections: { readings: 'Readings', blog: 'Blog', wisdom: 'Wisdom' },
  readingTime: '{{minutes, number}} min read',
  unavailable: {
    title: 'This is no longer here',
    message: 'Your teacher may have moved it or taken it down.',
  },
  readings: {
    screenTitle: 'Reading',
    emptyTitle: 'No readings yet',
    emptyMessage: 'When your teacher adds some, you will find them here.',
  },
  blog: {
    screenTitle: 'Weekly post',
    course: 'Course',
    thisWeek: 'This week',
    earlier: 'Earlier weeks',
    later: 'Later weeks',
    all: 'Weekly posts',
    checklistTitle: 'To try today',
    checklistHint: 'The list starts afresh each day.',
    emptyTitle: 'No posts yet',
    emptyMessage: 'When your teacher writes one, you will find it here.',
  },
  wisdom: {
    filter: 'Show',
    all: {
      label: 'All',
      emptyTitle: 'Nothing here yet',
      emptyMessage: 'Quotes, poems and photos will appear when your teacher adds them.',
    },
    favourites: {
      label: 'Favourites',
      emptyTitle: 'No favourites yet',
      emptyMessage: 'Tap the heart on anything you would like to keep.',
    },
    favourite: 'Favourite: {{text}}',
    forToday: 'For today',
    types: { quote: 'Quote', poem: 'Poem', photo: 'Photo' },
    photoUnavailable: 'The photo will appear when you have a connection.',
  },
} as const;
