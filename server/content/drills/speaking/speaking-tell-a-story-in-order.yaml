id: speaking-tell-a-story-in-order
title: Tell a story in order
criterion: speaking_fluency_and_coherence
band: 6.5
minutes: 6
summary: Guide the listener through a Part 2 story with time phrases.
introduction: 'Plan four steps: the background, the problem, what you did and the result. Start each step with a different phrase.'
items:
  - id: q1
    question_type: speaking_part_2
    prompt: Describe a time when a plan went wrong.
    points:
      - what you had planned
      - what went wrong
      - what you did about it
    closing: and explain what you learned from the experience.
    preparation_seconds: 60
    speaking_seconds: 120
    model_answer:
      text: |-
        This was about a year ago, when my mum turned fifty. My brother and I had decided to throw a surprise dinner for her at her favourite restaurant, and we'd invited about twenty relatives.

        To begin with, everything went smoothly. Everyone kept the secret, and she didn't suspect a thing. But then, on the morning of the party, I rang the restaurant to ask about bringing a cake, and they had no idea who I was. It turned out that I thought my brother had booked the table, and he thought I had.

        For the next hour we phoned every place in town, but it was a Saturday, so of course they were all full. That's when my brother remembered the flat roof on top of our building. We messaged all the guests and asked them each to bring a dish and a chair. Meanwhile, my aunt took Mum shopping to keep her out of the way. By the time they got back, we'd put up some lights and the food was on the table.

        In the end she said it was the best birthday she'd ever had, and we didn't tell her the truth for months.

        Looking back, I learned two things. The obvious one is to agree who's doing what, and never just assume. But I also realised that people don't really care whether things are perfect, as long as they can see you've made an effort.
      annotations:
        - quote: To begin with, everything went smoothly
          criterion: speaking_fluency_and_coherence
          comment: The calm start prepares the listener for a change.
        - quote: It turned out that
          criterion: speaking_fluency_and_coherence
          comment: This introduces the cause, which the speaker found out only later.
        - quote: Meanwhile
          criterion: speaking_fluency_and_coherence
          comment: One word shows that two things were happening at the same time.
        - quote: By the time they got back, we'd put up
          criterion: speaking_grammatical_range_and_accuracy
          comment: The past perfect shows which action was finished first.
        - quote: Looking back
          criterion: speaking_fluency_and_coherence
          comment: This marks the move from the story to its lesson.
    self_check:
      - I said when it happened and who was there.
      - I told the events in order, without jumping back.
      - I used at least four time phrases other than “and then”.
      - I finished with what I learned.
      - I spoke for nearly two minutes.
