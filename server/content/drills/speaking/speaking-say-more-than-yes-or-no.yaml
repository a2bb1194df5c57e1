id: speaking-say-more-than-yes-or-no
title: Say more than yes or no
criterion: speaking_fluency_and_coherence
band: 5.5
minutes: 4
summary: Give an answer, a reason and a detail for each Part 1 question.
introduction: 'Answer all three questions in one recording. Give each about 25 seconds: your answer, a reason, then one real detail.'
items:
  - id: q1
    question_type: speaking_part_1
    prompt: Let's talk about the weather.
    points:
      - Do you like hot weather?
      - Do you check the forecast before you go out?
      - Does rain ever change your plans?
    preparation_seconds: 15
    speaking_seconds: 75
    model_answer:
      text: |-
        Not really, no, because I can't sleep when it's hot. In July it gets up to about forty degrees in my city, so I stay indoors all afternoon and only go out after dark. I'm much happier in the autumn.

        Yes, almost every morning. That's mainly because I ride a scooter to work, so I need to know what to wear. Actually, I forgot to look last Tuesday, and I arrived at the office completely soaked.

        Let me think. It depends on how heavy it is. If it's just a shower, I take an umbrella and carry on. But if it's pouring, I usually cancel. For example, last month we gave up on a picnic and ate all the sandwiches on my living-room floor instead.
      annotations:
        - quote: Not really, no, because
          criterion: speaking_fluency_and_coherence
          comment: The answer comes first, and the reason follows at once.
        - quote: Actually, I forgot to look last Tuesday
          criterion: speaking_fluency_and_coherence
          comment: One real event is an easy way to make an answer longer.
        - quote: completely soaked
          criterion: speaking_lexical_resource
          comment: This is more exact than “very wet”.
        - quote: Let me think. It depends
          criterion: speaking_fluency_and_coherence
          comment: Two short phrases replace a silence and set up two cases to describe.
    self_check:
      - I answered each question in my first sentence.
      - I gave a reason for each answer.
      - I added at least two real details or examples.
      - I used a phrase, not a silence, when I needed to think.
