id: speaking-compare-past-and-present
title: Compare past and present
criterion: speaking_grammatical_range_and_accuracy
band: 6
minutes: 5
summary: Use comparatives, “used to” and the present perfect in Part 3.
introduction: Answer both questions in one recording, about 45 seconds each. Say how things were, what has changed and how they are now.
items:
  - id: q1
    question_type: speaking_part_3
    prompt: Let's discuss how childhood has changed.
    points:
      - How are children's games different from those of fifty years ago?
      - Is it harder to be a parent today than it was in the past?
    preparation_seconds: 15
    speaking_seconds: 90
    model_answer:
      text: |-
        I think they've changed enormously. Fifty years ago, children used to play in the street, because there were far fewer cars. They didn't have as many toys as children do now, so they made up their own games. These days a lot of play has moved indoors and onto screens. The games are much more complicated, and some of them are really creative, but children aren't as active as they used to be.

        In some ways it is, yes. Although homes have become more comfortable, parents get less help than they did. My grandmother, who had five children, lived next door to her two sisters, so somebody was always there to babysit. Now many couples live a long way from their relatives, and both of them work. On the other hand, medicine has improved a lot, which means parents don't have to worry so much about serious illnesses. So I'd say it's safer than before, but it's probably lonelier too.
      annotations:
        - quote: they've changed enormously
          criterion: speaking_grammatical_range_and_accuracy
          comment: The present perfect describes a change between then and now.
        - quote: far fewer cars
          criterion: speaking_grammatical_range_and_accuracy
          comment: “Fewer” goes with a plural noun, and “far” shows a large difference.
        - quote: aren't as active as they used to be
          criterion: speaking_grammatical_range_and_accuracy
          comment: “Not as … as” is another way to compare, which adds range.
        - quote: My grandmother, who had five children,
          criterion: speaking_grammatical_range_and_accuracy
          comment: A relative clause adds a detail without a new sentence.
        - quote: On the other hand
          criterion: speaking_fluency_and_coherence
          comment: This signals the turn to what has become easier.
    self_check:
      - I used “used to” or the past simple for the past.
      - I used the present perfect for at least one change.
      - I compared in two ways, such as “more … than” and “not as … as”.
      - I joined ideas with “although”, “who” or “which”.
