id: speaking-match-the-tense
title: Match the tense of the question
criterion: speaking_grammatical_range_and_accuracy
band: 5.5
minutes: 4
summary: Move between present, past and future in Part 1.
introduction: Answer all three questions in one recording. One is about now, one is about the past and one is about the future.
items:
  - id: q1
    question_type: speaking_part_1
    prompt: Let's talk about weekends.
    points:
      - What do you normally do on Saturdays?
      - How did you spend weekends as a child?
      - What are you going to do next weekend?
    preparation_seconds: 15
    speaking_seconds: 75
    model_answer:
      text: |-
        I normally get up late, because I work long hours during the week. After breakfast I clean the flat, and then I meet my sister in town. She lives near the market, so we often do our shopping together and have lunch there.

        When I was little, we used to visit my grandparents every weekend. They had a small farm, and I spent the whole day outside. I fed the chickens and climbed trees with my cousins. We didn't have any video games, but we were never bored.

        Next weekend's going to be a bit different, actually. My best friend is moving house on Saturday, so I'm going to help her with the boxes. If we finish early, we'll probably order a pizza. And on Sunday I think I'll just stay in bed and recover.
      annotations:
        - quote: She lives near the market
          criterion: speaking_grammatical_range_and_accuracy
          comment: The present simple describes a fact, with “-s” after “she”.
        - quote: we used to visit
          criterion: speaking_grammatical_range_and_accuracy
          comment: “Used to” describes a past habit that has stopped.
        - quote: I fed the chickens and climbed trees
          criterion: speaking_grammatical_range_and_accuracy
          comment: 'Both verbs stay in the past: one irregular, one regular.'
        - quote: a bit different, actually
          criterion: speaking_fluency_and_coherence
          comment: This opening links the new answer to the earlier ones.
        - quote: If we finish early, we'll probably order
          criterion: speaking_grammatical_range_and_accuracy
          comment: A present verb after “if” goes with “will” in the other half.
    self_check:
      - I used the present simple for my routine.
      - Every verb about my childhood was in the past.
      - I used “going to” or an “-ing” form for my plans.
      - I joined ideas with “because”, “so” or “if”.
