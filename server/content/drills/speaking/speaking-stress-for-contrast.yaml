id: speaking-stress-for-contrast
title: Use your voice to contrast ideas
criterion: speaking_pronunciation
band: 7.5
minutes: 6
summary: Make comparisons and doubts clear with stress and intonation in Part 3.
introduction: Answer both questions in one recording, about a minute each. Stress the words that you contrast, and keep repeated words weak.
items:
  - id: q1
    question_type: speaking_part_3
    prompt: Let's discuss sport and society.
    points:
      - Why do many people prefer watching sport to playing it?
      - Should public money go to top athletes or to local facilities?
    preparation_seconds: 15
    speaking_seconds: 120
    model_answer:
      text: |-
        Well, I'm not sure they prefer it, exactly. It's just easier. To play a match, you need a pitch, a free evening and twenty-one other people. To watch one, you need a sofa. And I think the two meet different needs. When you play, it's about what you can do. When you watch, it's about who you belong with. You'll notice that fans never say “they won”. They say “we won”, even though they haven't left the house. So it may look like laziness, but a lot of it is really loyalty.

        I can see the case for both, but I'd put local facilities first. People always claim that medals inspire children, and they do, for a week or two. But it's no good wanting to swim if there's nowhere you can swim. My own town sent a diver to the national championships in the very same year that it closed its only pool. I'm not saying top athletes should get nothing. I'm saying they shouldn't get everything. After all, they can attract sponsors, whereas a village sports hall can't. In the end, it comes down to whether you want a few people to be extremely fit or millions of people to be reasonably fit, and I know which I'd choose.
      annotations:
        - quote: I'm not sure they prefer it, exactly
          criterion: speaking_pronunciation
          comment: Let your voice fall and then rise from “prefer” to show polite doubt.
        - quote: They say “we won”
          criterion: speaking_pronunciation
          comment: Stress WE. “Won” is repeated, so it stays weak.
        - quote: if there's nowhere you can swim
          criterion: speaking_pronunciation
          comment: “Can” is usually weak. Here it contrasts with “wanting”, so it has stress and a full vowel.
        - quote: I'm saying they shouldn't get everything
          criterion: speaking_pronunciation
          comment: After a fall and rise on “nothing”, a firm fall on “everything” gives your real view.
        - quote: a few people to be extremely fit or millions of people to be reasonably fit
          criterion: speaking_pronunciation
          comment: 'There are two contrasts: FEW and MILlions, then exTREMEly and REAsonably.'
    self_check:
      - I can hear at least three pairs of contrasted words.
      - Repeated words were weaker the second time.
      - My voice showed when I was doubtful and when I was sure.
      - Small words such as “to” and “of” stayed weak.
      - I kept my rhythm in the long sentences.
