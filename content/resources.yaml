- slug: reddit-mindfulness
  category: social
  title: The Mindfulness group on Reddit
  url: https://www.reddit.com/r/Mindfulness/
  note: A large open group for questions and experiences. Posts are public, and your teacher does not run it.

- slug: side-by-side
  category: community
  title: Side by Side
  url: https://sidebyside.mind.org.uk/
  note: A moderated community from the charity Mind, where adults support each other with their mental health.

- slug: action-for-happiness
  category: community
  title: Action for Happiness
  url: https://actionforhappiness.org/
  note: Groups and courses built around small, kind, everyday actions.

- slug: nhs-mindfulness
  category: website
  title: Mindfulness, from the NHS
  url: https://www.nhs.uk/mental-health/self-help/tips-and-support/mindfulness/
  note: A short, plain introduction. Useful to pass on when someone asks what your course is about.

- slug: oxford-mindfulness
  category: website
  title: Oxford Mindfulness
  url: https://www.oxfordmindfulness.org/
  note: Courses and articles, with a focus on mindfulness-based cognitive therapy.

- slug: palouse-mindfulness
  category: website
  title: Palouse Mindfulness
  url: https://palousemindfulness.com/
  note: A free eight-week stress-reduction course, if you would like to hear another teacher.

- slug: free-mindfulness-project
  category: website
  title: The Free Mindfulness Project
  url: https://www.freemindfulness.org/
  note: Guided practices in several voices, free to download.

- slug: self-compassion
  category: website
  title: Self-Compassion
  url: https://self-compassion.org/
  note: Exercises, recordings and research on treating yourself more kindly.

- slug: breathworks
  category: website
  title: Breathworks
  url: https://www.breathworks-mindfulness.org.uk/
  note: Mindfulness for people who live with pain or long-term illness.

- slug: medito
  category: app
  title: Medito
  url: https://meditofoundation.org/
  note: A free meditation app, for more variety after your course.

- slug: plum-village
  category: app
  title: Plum Village
  url: https://plumvillage.app/
  note: Free meditations and talks from a Buddhist community.

- slug: smiling-mind
  category: app
  title: Smiling Mind
  url: https://www.smilingmind.com.au/
  note: An Australian app with practices for children as well as adults.

- slug: find-a-helpline
  category: other
  title: Find a Helpline
  url: https://findahelpline.com/
  note: Free, confidential helplines, listed by country. In an emergency, call your local emergency number.

- slug: cheetah-house
  category: other
  title: Cheetah House
  url: https://www.cheetahhouse.org/
  note: Information and support for people who have had distressing experiences with meditation.
