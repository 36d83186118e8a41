import type { ReportReason } from '@stillpond/contract/records/community';
import type { ContactCategory } from '@stillpond/contract/records/contact';

export const SAMPLE_AUTHORS = ['Quiet Otter', 'Willow', 'Late Robin', 'Moss'] as const;
type SampleAuthor = (typeof SAMPLE_AUTHORS)[number];

export interface SamplePost {
  author: SampleAuthor | 'facilitator' | 'formerMember';
  body: string;
  reportReasons?: ReportReason[];
}

export interface SampleThread extends SamplePost {
  title: string;
  hoursAgo: number;
  pinned?: boolean;
  isForGroup?: boolean;
  replies: SamplePost[];
}

interface SampleMessage {
  sender: SampleAuthor;
  category: ContactCategory;
  hoursAgo: number;
  body: string;
}

/** Oldest first. */
export const SAMPLE_THREADS: SampleThread[] = [
  {
    title: 'Welcome to the community',
    author: 'facilitator',
    body: 'This is a place to ask about practice and to say how it is going, easy or hard. I read along a few times a week.',
    hoursAgo: 400,
    pinned: true,
    replies: [{ author: 'Willow', body: 'Hello, everyone. Glad to have company between classes.' }],
  },
  {
    title: 'Finding time with small children',
    author: 'formerMember',
    body: 'By the time they are asleep, so am I. When do other parents practise?',
    hoursAgo: 150,
    replies: [
      { author: 'Moss', body: 'In the car, after the school run. Ten minutes, engine off.' },
    ],
  },
  {
    title: 'Calm in three days, half price',
    author: 'Moss',
    body: 'Why sit for eight weeks? Message me for my supplements.',
    hoursAgo: 40,
    reportReasons: ['spam', 'spam', 'other'],
    replies: [],
  },
  {
    title: 'I fall asleep in every body scan',
    author: 'Quiet Otter',
    body: 'I get as far as the left knee, and wake up at the bell. It has happened five nights running.\n\nDoes it still count?',
    hoursAgo: 26,
    replies: [
      { author: 'Willow', body: 'Me too! Moving it to before dinner helped a lot.' },
      { author: 'Late Robin', body: 'Maybe you are just not trying.', reportReasons: ['unkind'] },
      {
        author: 'facilitator',
        body: 'It counts. You may be finding out how tired you are. If you like, try it sitting up, or with your eyes a little open.',
      },
      { author: 'Quiet Otter', body: 'Sat up today and reached the shoulders. Thank you.' },
    ],
  },
  {
    title: 'Walking to class on Tuesday',
    author: 'Late Robin',
    body: 'I walk from the station along the river. Company is welcome, talking optional.',
    hoursAgo: 3,
    isForGroup: true,
    replies: [],
  },
];

export const SAMPLE_MESSAGES: SampleMessage[] = [
  {
    sender: 'Willow',
    category: 'information',
    hoursAgo: 27,
    body: 'What should I bring to the day of practice?',
  },
  {
    sender: 'Quiet Otter',
    category: 'experience',
    hoursAgo: 2,
    body: 'Hello,\n\nI felt suddenly tearful in the movement practice, and I do not know why. Is that usual?',
  },
];

export const SAMPLE_WORD_LIST = 'idiot, stupid, buy now, discount code';
