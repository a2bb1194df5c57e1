id: speaking-pause-between-word-groups
title: Pause between word groups
criterion: speaking_pronunciation
band: 6.5
minutes: 6
summary: Speak in short, smooth groups of words in Part 2.
introduction: Say each group of words in one smooth run, with one strongest word. Pause between the groups, not inside them.
items:
  - id: q1
    question_type: speaking_part_2
    prompt: Describe a festival or celebration that you enjoy.
    points:
      - when it takes place
      - how people prepare for it
      - what happens on the day
    closing: and explain why you enjoy it.
    preparation_seconds: 60
    speaking_seconds: 120
    model_answer:
      text: |-
        Every year, at the end of August, my home town holds a lantern festival. It isn't famous, and you won't find it in any guidebook, but for us it's the biggest night of the year.

        About a week before, people start making their lanterns. All you need is some thin wood, a sheet of paper, a bit of glue and a candle. Most of them are quite simple, but some families, especially the ones with small children, get really competitive. Last year, our neighbours built a dragon.

        On the day itself, the shops close early, and everyone heads down to the lake. There's music, there's dancing, and there's far too much food. Then, as soon as it gets dark, they turn off all the street lights. Everybody stops talking. And one by one, we put our lanterns on the water and let them go. After a few minutes, the whole lake is glowing.

        Why do I enjoy it so much? Partly, of course, because it's beautiful. But mostly, I think, because of the people. A lot of my old friends have moved away, for work or for university, and this is the one weekend when they all come home. We sit on the grass, we catch up on each other's news, and for a few hours it feels as if nobody ever left. I wouldn't miss it for anything.
      annotations:
        - quote: Every year, at the end of August, my home town holds a lantern festival
          criterion: speaking_pronunciation
          comment: 'Say three groups: every YEAR / at the end of AUgust / my home town holds a LANtern festival.'
        - quote: some thin wood, a sheet of paper, a bit of glue and a candle
          criterion: speaking_pronunciation
          comment: Let your voice rise on each item, then fall on “candle” to close the list.
        - quote: turn off all the street lights
          criterion: speaking_pronunciation
          comment: Run “turn-off-all” together like one word, with no break before the vowels.
        - quote: Everybody stops talking.
          criterion: speaking_pronunciation
          comment: A longer pause after this short sentence creates suspense.
        - quote: Partly, of course
          criterion: speaking_fluency_and_coherence
          comment: “Partly” and the later “mostly” put two reasons in order of importance.
    self_check:
      - I paused between ideas, not after “the”, “a” or “to”.
      - Each group of words had one strongest word.
      - I joined final consonants to the vowels after them.
      - My voice fell at the end of lists and finished ideas.
