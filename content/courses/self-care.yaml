name: Self-care
description: >-
  Six gentler weeks, with shorter practices, for anyone who is running low or who spends their
  days looking after others. You learn to notice what you need and to answer kindly.
order: 3
weeks:
  - theme: Permission to pause
    assignments:
      - days: daily
        practice: { track: short-body-scan }
        shorter: { track: finding-the-ground }
      - days: even
        practice: { track: eating-with-attention }
        shorter: { minutes: 2 }

  - theme: Listening to the body
    assignments:
      - days: odd
        practice: { track: body-scan }
        shorter: { track: short-body-scan }
      - days: even
        practice: { track: sitting-with-the-breath }
        shorter: { track: finding-the-ground }
    worksheet:
      kind: record
      title: Pleasant moments
      introduction: >-
        Once a day, if you can, catch a moment that is pleasant while it is happening. Small ones
        are ideal. A few words for each question will do.
      prompts:
        - What happened?
        - What did you feel in your body, and where?
        - What feelings came with it?
        - What thoughts went through your mind?
        - What do you notice now, as you write?

  - theme: Where your energy goes
    assignments:
      - days: odd
        practice: { track: movement-in-a-chair }
        shorter: { track: finding-the-ground }
      - days: even
        practice: { track: breath-and-body }
        shorter: { track: sitting-with-the-breath }
      - days: daily
        practice: { track: breathing-space }
        shorter: { minutes: 1 }
    worksheet:
      kind: record
      title: What nourishes, what depletes
      introduction: >-
        Go through one ordinary day, from waking to bedtime, and see what each part gave or took.
        Some things do both.
      prompts:
        - What did you do today?
        - Which parts left you with more energy or ease?
        - Which parts left you with less?
        - What nourishing thing could have a little more room?
        - What draining thing could be shared, shortened or done differently?

  - theme: A kinder inner voice
    assignments:
      - days: odd
        practice: { track: on-your-own-side }
        shorter: { track: a-moment-of-kindness }
      - days: even
        practice: { track: walking }
        shorter: { track: finding-the-ground }
    worksheet:
      kind: record
      title: A kinder reply
      introduction: >-
        When you catch yourself being harsh about something small, write it down here and try
        answering as a good friend would.
      prompts:
        - What happened?
        - What did you say to yourself, and in what tone?
        - How did that feel in your body?
        - What would you say to a friend in the same position?
        - What is it like to say that to yourself?

  - theme: Caring, with limits
    assignments:
      - days: odd
        practice: { track: widening-kindness }
        shorter: { track: a-moment-of-kindness }
      - days: even
        practice: { track: standing-movement }
        shorter: { track: movement-in-a-chair }
    worksheet:
      kind: record
      title: Difficult conversations
      introduction: >-
        After an exchange that was awkward or tense, take a few minutes to look at it. You are not
        deciding who was right. Messages and emails count too.
      prompts:
        - Who was it with, and what was it about?
        - What did you want, and what did you get?
        - What do you think they wanted, and what did they get?
        - How did it feel, during and afterwards?
        - Is there anything you would still like to say or ask?

  - theme: Care that lasts
    assignments:
      - days: odd
        practice: { track: body-scan }
        shorter: { track: short-body-scan }
      - days: even
        practice: { minutes: 15 }
        shorter: { minutes: 5 }
    worksheet:
      kind: actionPlan
      title: My self-care plan
      introduction: >-
        Gather what you have learned about looking after yourself, so that it is in one place when
        you are too tired to remember.
      prompts:
        - How I can tell that I am running low
        - One small thing I will do most days
        - One thing I will protect each week
        - What I can put down or hand over when life is too full
        - Who I can ask for help, and what I would ask for
        - The words I would like to hear on a hard day
