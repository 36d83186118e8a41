name: Cognitive therapy
description: >-
  Eight weeks for people who know low mood or worry well. You learn to spot old patterns of
  thought early, step back from them and look after yourself. It goes alongside any care you
  receive, and does not replace it.
order: 2
weeks:
  - theme: Noticing autopilot
    assignments:
      - days: daily
        practice: { track: body-scan }
        shorter: { track: short-body-scan }
      - days: odd
        practice: { track: eating-with-attention }
        shorter: { minutes: 2 }

  - theme: From thinking to sensing
    assignments:
      - days: daily
        practice: { track: body-scan }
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

  - theme: Somewhere to come back to
    assignments:
      - days: odd
        practice: { track: stretch-and-breath }
        shorter: { track: sitting-with-the-breath }
      - days: even
        practice: { track: lying-down-movement }
        shorter: { track: movement-in-a-chair }
      - days: daily
        practice: { track: breathing-space }
        shorter: { minutes: 1 }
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

  - theme: The urge to push away
    assignments:
      - days: daily
        practice: { track: long-sitting }
        shorter: { track: sounds-and-thoughts }
      - days: daily
        practice: { track: breathing-space }
        shorter: { minutes: 1 }

  - theme: Making room for feelings
    assignments:
      - days: odd
        practice: { track: turning-towards-difficulty }
        shorter: { track: a-moment-of-kindness }
      - days: even
        practice: { track: long-sitting }
        shorter: { track: breath-and-body }
      - days: daily
        practice: { track: breathing-space-for-hard-moments }
        shorter: { track: breathing-space }

  - theme: Seeing thoughts as thoughts
    assignments:
      - days: odd
        practice: { track: stretch-and-breath }
        shorter: { track: sitting-with-the-breath }
      - days: odd
        practice: { track: a-step-back-from-thoughts }
        shorter: { minutes: 3 }
      - days: even
        practice: { track: sounds-and-thoughts }
        shorter: { track: a-step-back-from-thoughts }
      - days: even
        practice: { track: open-awareness }
        shorter: { minutes: 5 }
      - days: daily
        practice: { track: breathing-space }
        shorter: { minutes: 1 }
    worksheet:
      kind: record
      title: My early warning signs
      introduction: >-
        Choose a fairly steady day to think about how a low spell begins for you. Stop if it pulls
        you down, and finish it with your teacher or someone you trust.
      prompts:
        - What kinds of event tend to set it off?
        - What changes first in your sleep, appetite or energy?
        - Which thoughts start to come round again?
        - What do you stop doing, or do more of?
        - What might someone close to you notice before you do?

  - theme: Looking after yourself
    assignments:
      - days: odd
        practice: { track: breath-and-body }
        shorter: { track: sitting-with-the-breath }
      - days: odd
        practice: { track: on-your-own-side }
        shorter: { track: a-moment-of-kindness }
      - days: even
        practice: { minutes: 20 }
        shorter: { minutes: 10 }
      - days: even
        practice: { track: walking }
        shorter: { track: finding-the-ground }
      - days: daily
        practice: { track: breathing-space }
        shorter: { minutes: 1 }
    worksheet:
      kind: actionPlan
      title: My action plan
      introduction: >-
        Write this for yourself on a harder day, when thinking will be an effort. Keep each step
        small and definite, and use a kind voice.
      prompts:
        - The signs that tell me to use this plan
        - The short practice I will start with
        - Small things that usually bring me some comfort
        - Small jobs that help me feel I can manage
        - Who I will tell, and how to reach them
        - When I will ring my doctor or a crisis line, and their numbers
        - What I would like to remember when I feel this way

  - theme: Staying well
    assignments:
      - days: odd
        practice: { track: body-scan }
        shorter: { track: short-body-scan }
      - days: even
        practice: { minutes: 20 }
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
