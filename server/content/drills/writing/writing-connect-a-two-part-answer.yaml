id: writing-connect-a-two-part-answer
title: Connect a two-part answer
criterion: writing_coherence_and_cohesion
band: 7.5
minutes: 40
summary: "Task 2: answer two questions in one flowing argument."
introduction: Try to write without “Firstly”, “Secondly” or “Moreover”. Let each sentence grow from the one before it, and support your points with examples.
items:
  - id: q1
    question_type: writing_task_2
    prompt: |-
      Many people today know very little about their neighbours.

      Why has this happened? How does it affect the life of a community?
    min_word_count: 250
    model_answer:
      text: |-
        It is now quite possible to share a wall with someone for ten years without learning their name. This estrangement has arisen largely because people no longer stay in one place or depend on those around them, and it leaves communities both less caring and less able to defend their interests.

        Neighbourly ties take time to form, and time is precisely what modern housing denies them. Careers pull workers from city to city, while short tenancies move them from street to street. Anyone who expects to leave within a year has little reason to knock on the next door. Even those who do settle have fewer occasions to meet, since the small needs that once brought households together are now met by a screen. The missing ingredient is delivered; the evening's conversation takes place online.

        Convenient as this independence is, its cost becomes apparent when something goes wrong. A distant friend, however devoted, cannot notice that an elderly man's curtains have stayed closed for two days. That kind of watchfulness used to be supplied, free of charge, by the people opposite. In its absence, minor accidents turn into emergencies, and the burden passes to public services that are already stretched.

        What is true of private misfortune also holds for shared problems. Saving a library or securing a safer crossing requires residents to act together, and joint action depends on trust built through years of trivial exchanges. Where no such trust exists, each household complains alone and is easily ignored. The resulting decline gives people one more reason to move away, weakening local ties still further.

        Mobility and technology, then, have freed us from needing our neighbours from day to day. They have also ensured that, on the rare day when we do need them, we are appealing to strangers.
      annotations:
        - quote: This estrangement has arisen largely because
          criterion: writing_task_achievement
          comment: One sentence answers both questions and sets the order of the essay.
        - quote: Convenient as this independence is, its cost becomes apparent
          criterion: writing_coherence_and_cohesion
          comment: The first half sums up the causes, and the second half turns to the effects.
        - quote: That kind of watchfulness
          criterion: writing_coherence_and_cohesion
          comment: A summary noun turns the example into the subject of the next sentence.
        - quote: What is true of private misfortune also holds for shared problems.
          criterion: writing_coherence_and_cohesion
          comment: The sentence does the work of “Moreover” but also shows how the two points are related.
        - quote: Where no such trust exists
          criterion: writing_grammatical_range_and_accuracy
          comment: “Where” introduces a condition, as a formal alternative to “if”.
    self_check:
      - I answered both questions in similar depth.
      - One sentence leads clearly from causes to effects.
      - My sentences often begin with known information.
      - I linked ideas through reference, not only linking words.
      - My conclusion brings the two answers together.
