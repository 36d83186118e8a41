name: Stress reduction
description: >-
  Eight weeks of body scans, gentle movement and sitting. You learn how stress shows itself in
  you, and how to find a moment of choice before you react.
order: 1
weeks:
  - theme: Starting where you are
    assignments:
      - days: daily
        practice: { track: long-body-scan }
        shorter: { track: short-body-scan }
      - days: odd
        practice: { track: eating-with-attention }
        shorter: { minutes: 2 }

  - theme: Ways of seeing
    assignments:
      - days: daily
        practice: { track: long-body-scan }
        shorter: { track: short-body-scan }
      - days: daily
        practice: { track: sitting-with-the-breath }
        shorter: { minutes: 3 }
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

  - theme: At home in the body
    assignments:
      - days: odd
        practice: { track: lying-down-movement }
        shorter: { track: movement-in-a-chair }
      - days: even
        practice: { track: body-scan }
        shorter: { track: short-body-scan }
      - days: daily
        practice: { track: sitting-with-the-breath }
        shorter: { track: breathing-space }
    worksheet:
      kind: record
      title: Unpleasant moments
      introduction: >-
        Once a day, if you can, look closely at a moment you did not like. Choose an everyday
        annoyance, and leave anything overwhelming for a time when you have support.
      prompts:
        - What happened?
        - Where did it show in your body, and how?
        - What feelings came with it?
        - What did your mind say about it?
        - How is it now, looking back?

  - theme: Getting to know stress
    assignments:
      - days: odd
        practice: { track: body-scan }
        shorter: { track: short-body-scan }
      - days: even
        practice: { track: lying-down-movement }
        shorter: { track: movement-in-a-chair }
      - days: daily
        practice: { track: breath-and-body }
        shorter: { track: breathing-space }
    worksheet:
      kind: record
      title: A stressful moment
      introduction: >-
        When you have been under pressure, trace what happened step by step. Noticing afterwards
        is how we learn to notice at the time.
      prompts:
        - What set it off?
        - What was the first sign in your body?
        - What did you feel like doing?
        - What did you do?
        - How long did it take to settle, and what helped?

  - theme: Room to respond
    assignments:
      - days: odd
        practice: { track: long-sitting }
        shorter: { track: sounds-and-thoughts }
      - days: even
        practice: { track: standing-movement }
        shorter: { track: movement-in-a-chair }
      - days: even
        practice: { track: breath-and-body }
        shorter: { track: breathing-space-for-hard-moments }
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

  - theme: Listening and speaking
    assignments:
      - days: odd
        practice: { track: long-sitting }
        shorter: { track: open-awareness }
      - days: even
        practice: { track: standing-movement }
        shorter: { track: movement-in-a-chair }
      - days: even
        practice: { track: widening-kindness }
        shorter: { track: a-moment-of-kindness }

  - theme: Making it your own
    assignments:
      - days: daily
        practice: { minutes: 30 }
        shorter: { minutes: 10 }
      - days: even
        practice: { minutes: 15 }
        shorter: { minutes: 5 }

  - theme: Carrying on
    assignments:
      - days: odd
        practice: { track: long-body-scan }
        shorter: { track: short-body-scan }
      - days: even
        practice: { track: long-sitting }
        shorter: { track: sitting-with-the-breath }
    worksheet:
      kind: actionPlan
      title: My plan for carrying on
      introduction: >-
        Plan for the life you really have. Something small that happens is worth more than
        something grand that does not.
      prompts:
        - Why I want to keep practising
        - My practice on an ordinary day, with its time and place
        - My practice on a very full day
        - The signs that stress is building up
        - What I will do, and who I will talk to, when I see them
        - How I will start again after a gap
