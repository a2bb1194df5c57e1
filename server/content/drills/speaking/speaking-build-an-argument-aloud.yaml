id: speaking-build-an-argument-aloud
title: Build an argument aloud
criterion: speaking_fluency_and_coherence
band: 7.5
minutes: 6
summary: State a view, support it, admit an objection and conclude in Part 3.
introduction: Answer both questions in one recording, about a minute each. Mention the other side, but make your own view clear.
items:
  - id: q1
    question_type: speaking_part_3
    prompt: Let's discuss how people make decisions.
    points:
      - Does having more choice make people happier?
      - Should important public decisions be left to experts?
    preparation_seconds: 15
    speaking_seconds: 120
    model_answer:
      text: |-
        Up to a point, yes. Nobody wants to be told what to study or where to live. But beyond that point I think it starts to work against us, and the reason is that every option you pick means dozens you've turned down. Take streaming services. People can spend half the evening scrolling, and then they don't enjoy the film because they're wondering about all the others. Admittedly, that's a nice problem to have. Still, it does suggest that what makes us happy is having enough choice, rather than as much as possible.

        That's a tricky one. I suppose I'd separate two kinds of question. If it's a technical matter, say, whether a dam is safe, then obviously I want an engineer to decide, not a public vote. But whether it's worth flooding a valley to build that dam in the first place, well, that's about values, and an engineer's values don't count for more than a farmer's. Now, you could argue that voters are easily misled, and there's some truth in that. But to my mind that's a reason to explain things better, not to shut people out. So, to come back to your question, experts should set out the options, but the rest of us should have the final say.
      annotations:
        - quote: Up to a point, yes
          criterion: speaking_fluency_and_coherence
          comment: The view and its limit are both clear from the first words.
        - quote: Take streaming services
          criterion: speaking_fluency_and_coherence
          comment: A brief spoken way to introduce an example.
        - quote: I'd separate two kinds of question
          criterion: speaking_fluency_and_coherence
          comment: Dividing the issue gives the answer a structure and gains thinking time.
        - quote: you could argue that
          criterion: speaking_fluency_and_coherence
          comment: The speaker raises an objection in order to answer it.
        - quote: have the final say
          criterion: speaking_lexical_resource
          comment: An exact phrase for the right to make the decision.
    self_check:
      - My view was clear in each answer.
      - I supported each view with a reason and an example.
      - I mentioned an objection and replied to it.
      - I talked about people in general, not only myself.
      - My last sentence returned to the question.
