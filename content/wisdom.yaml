- slug: coming-back
  type: quote
  text: Coming back is the practice.

- slug: kettle
  type: poem
  text: |-
    Nothing I do
    will hurry the kettle.
    For two whole minutes
    I am a person
    standing in a kitchen,
    hearing water change its mind.

- slug: no-right-mood
  type: quote
  text: You do not have to be in the right mood. Bring the one you have.

- slug: morning-cup
  type: photo
  text: A cup of tea steams on a windowsill beside a small plant, while the sun comes up over green hills.
  image: pictures/morning-cup.webp

- slug: feet-first
  type: quote
  text: When you cannot find the present moment, try looking under your feet.

- slug: three-real-minutes
  type: quote
  text: Three minutes that happen are longer than thirty that do not.

- slug: roll-call
  type: poem
  text: |-
    Left foot: here.
    Right knee: here, complaining.
    Shoulders: here since six.
    Mind: sends apologies,
    hopes to join us later.

- slug: first-time-today
  type: quote
  text: You have done this a thousand times, but never today.

- slug: small-good-things
  type: quote
  text: Most good things are small and do not knock twice.

- slug: water-lily
  type: photo
  text: A white and pink water lily lies open among round green leaves on a still pond.
  image: pictures/water-lily.webp

- slug: what-happened
  type: quote
  text: There is what happened, and there is what you told yourself on the way home.

- slug: tangerine
  type: poem
  text: |-
    I meant to eat it
    while doing something else,
    but my thumb broke the peel
    and the whole room
    turned to look.

- slug: unasked-breath
  type: quote
  text: All night, without being asked, your body went on breathing for you.

- slug: boredom
  type: quote
  text: Look closely at boredom. It has a surprising amount of detail.

- slug: snail
  type: photo
  text: A snail with an amber shell makes its way along a bending stem, with a drop of dew ahead of it.
  image: pictures/snail.webp

- slug: far-enough
  type: quote
  text: Far enough is a place too.

- slug: old-dog
  type: poem
  text: |-
    My mind runs on ahead,
    into every hedge.
    I used to shout.
    Now I stand on the path
    until it comes back, muddy,
    and we go on.

- slug: waiting
  type: quote
  text: A queue is a few minutes in which nothing is required of you.

- slug: body-news
  type: quote
  text: Your shoulders often get the news before you do.

- slug: one-stair
  type: quote
  text: However long the staircase, your foot is only ever on one stair.

- slug: heron
  type: photo
  text: A grey heron stands on one leg in shallow water at dusk. Rings spread slowly from where it stands.
  image: pictures/heron.webp

- slug: stirred-water
  type: poem
  text: |-
    I stirred the pond
    to find what clouded it.
    I stirred all afternoon.

    Towards evening
    my arm got tired,
    and there were the stones.

- slug: before-finished
  type: quote
  text: You may rest before everything is finished.

- slug: urgent-feeling
  type: quote
  text: Urgent is sometimes a fact and sometimes a feeling. It is worth asking which.

- slug: noticing-late
  type: quote
  text: Noticing late is still noticing.

- slug: red-light
  type: poem
  text: |-
    Late, and the light is red.
    I am late with my jaw,
    late with both hands.

    I loosen them.
    Still late.
    But look, a plane tree.

- slug: rain-on-the-pond
  type: photo
  text: Rain falls from a soft cloud on to a pond. Each drop makes its own ring, and a yellow duck sits among them.
  image: pictures/rain-on-the-pond.webp

- slug: rehearsal
  type: quote
  text: You need not attend tomorrow more than once.

- slug: halfway
  type: quote
  text: The middle is as good a place to begin as the beginning was.

- slug: bench
  type: poem
  text: |-
    Sadness sat down
    at the other end of the bench.
    I did not ask it to go.
    I did not ask it home.
    We watched the ducks.
    One of us left first.

- slug: room-for-an-answer
  type: quote
  text: One breath is not much time, but a different answer can fit inside it.

- slug: sheltered-boat
  type: photo
  text: A small orange boat rests at anchor in a calm bay, with its rope hanging slack.
  image: pictures/sheltered-boat.webp

- slug: near-enough
  type: quote
  text: You can sit near a feeling without climbing into it.

- slug: not-today
  type: quote
  text: “Not today” can be said kindly.

- slug: forecast
  type: poem
  text: |-
    All night the forecast
    was for ruin.
    I listened to every bulletin.

    Morning:
    light wind,
    somebody's bin lid,
    toast.

- slug: also-here
  type: quote
  text: Something hurts. What else is here as well?

- slug: no-reason-needed
  type: quote
  text: A feeling does not have to explain itself before it can sit down.

- slug: passing-clouds
  type: photo
  text: White clouds drift past a violet mountain. The mountain stays where it is.
  image: pictures/passing-clouds.webp

- slug: loud-thoughts
  type: quote
  text: A thought does not become truer by being repeated.

- slug: listening
  type: poem
  text: |-
    I had my answer ready.
    I held it like a coat,
    waiting for you to finish.

    Then I put it down,
    and you said
    the other thing.

- slug: small-hours
  type: quote
  text: Hold no trials at three in the morning.

- slug: end-of-the-sentence
  type: quote
  text: Let people reach the end of their sentence. It may not go where you expected.

- slug: two-birds
  type: photo
  text: Two small birds sit side by side on a leafy branch. One is singing and the other is listening.
  image: pictures/two-birds.webp

- slug: unanswered
  type: quote
  text: Some thoughts can be left to ring.

- slug: mending
  type: poem
  text: |-
    Whoever darned this sock
    did not shout at the hole.
    They sat near a lamp
    and went back and forth
    across the gap
    until it would bear weight.

- slug: same-voice
  type: quote
  text: Speak to yourself as if you were someone you hoped to see again.

- slug: count-yourself
  type: quote
  text: When you count the people who need looking after, count the one who is counting.

- slug: curtains
  type: quote
  text: On a heavy day, opening the curtains is a whole thing done.

- slug: moon-on-the-water
  type: photo
  text: A full moon hangs over dark hills and one lit window. Its light lies in strips across the pond.
  image: pictures/moon-on-the-water.webp

- slug: the-chair
  type: poem
  text: |-
    The chair by the window
    has kept no record
    of the days I did not come.
    It takes my weight
    the way it always did,
    all at once.

- slug: empty-gap
  type: quote
  text: Leave one gap in the day unfilled, and see what comes to drink there.

- slug: no-explanation
  type: quote
  text: However long you have been away, the breath will not ask where you were.

- slug: ordinary-day
  type: quote
  text: This ordinary day is one of the ones you were saving yourself for.

- slug: last-bell
  type: poem
  text: |-
    The bell is struck.
    I follow the sound
    out to where it thins,
    and cannot find the place
    where it stops
    and the afternoon begins.

- slug: stepping-stones
  type: photo
  text: Flat stepping stones lead across a pond towards a sunny green bank. Each is one easy step from the last.
  image: pictures/stepping-stones.webp

- slug: next-stone
  type: quote
  text: You do not need to see the far bank to find the next stone.
