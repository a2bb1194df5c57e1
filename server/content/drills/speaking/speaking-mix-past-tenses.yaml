id: speaking-mix-past-tenses
title: Mix your past tenses
criterion: speaking_grammatical_range_and_accuracy
band: 6.5
minutes: 6
summary: Separate events, background and earlier causes in a Part 2 story.
introduction: Use the past simple for events, the past continuous for what was going on, and the past perfect for what had happened before.
items:
  - id: q1
    question_type: speaking_part_2
    prompt: Describe a time when you received some surprising news.
    points:
      - what you were doing at the time
      - what the news was
      - what had led up to it
    closing: and explain why it surprised you.
    preparation_seconds: 60
    speaking_seconds: 120
    model_answer:
      text: |-
        I remember this very clearly, because I was standing in a queue at the post office when it happened. It was raining, I was carrying a huge parcel, and my phone started ringing. I didn't recognise the number, so I almost ignored it.

        When I finally answered, a woman told me that I'd won first prize in a national short story competition, and that my story was going to be published in a magazine.

        The strange thing was that I hadn't entered. About six months earlier I'd written a story about my first job, just for fun, and I'd shown it to my flatmate, Jonas. He kept telling me to send it somewhere, but I didn't think it was good enough. So while I was visiting my parents one weekend, he filled in the form himself. He'd been keeping it secret ever since.

        That's why, at first, I told the woman that she'd made a mistake. It was only when she read out the title that I believed her. Apparently I shouted so loudly that everyone who was waiting turned round.

        I suppose it surprised me so much because I'd never thought of myself as a writer. I'd been scribbling in notebooks for years, but I'd always got fairly average marks at school. Since then I've finished four more stories, and none of that would have happened if Jonas had listened to me.
      annotations:
        - quote: I was standing in a queue at the post office when it happened
          criterion: speaking_grammatical_range_and_accuracy
          comment: The past continuous sets the scene, and the past simple interrupts it.
        - quote: told me that I'd won
          criterion: speaking_grammatical_range_and_accuracy
          comment: In reported speech, “you've won” moves back to the past perfect.
        - quote: The strange thing was
          criterion: speaking_fluency_and_coherence
          comment: This phrase makes the listener want the explanation.
        - quote: About six months earlier I'd written
          criterion: speaking_grammatical_range_and_accuracy
          comment: The past perfect takes the listener back to before the phone call.
        - quote: I'd been scribbling in notebooks for years
          criterion: speaking_grammatical_range_and_accuracy
          comment: The past perfect continuous shows a long activity before that day.
    self_check:
      - I set the scene with “was” or “were” and an “-ing” form.
      - I told the main events in the past simple.
      - I used “had” for at least two earlier events.
      - I did not slip into the present during the story.
