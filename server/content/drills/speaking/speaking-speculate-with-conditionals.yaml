id: speaking-speculate-with-conditionals
title: Speculate about the future
criterion: speaking_grammatical_range_and_accuracy
band: 7.5
minutes: 6
summary: Use conditionals and modal verbs to show how sure you are in Part 3.
introduction: Answer both questions in one recording, about a minute each. The first is about a likely future, and the second is about an imagined one.
items:
  - id: q1
    question_type: speaking_part_3
    prompt: Let's discuss the future of work.
    points:
      - How are people's jobs likely to change in the next thirty years?
      - What would happen to society if nobody needed to work?
    preparation_seconds: 15
    speaking_seconds: 120
    model_answer:
      text: |-
        Well, I'd imagine that by then most routine office work will have been automated, so a lot of us will be doing jobs that haven't been invented yet. What's less likely to change is anything that depends on human contact, like nursing. People may well have to retrain three or four times, which is fine as long as somebody's willing to pay for it. Unless governments step in, though, those who can least afford to study are bound to be left behind. I could be wrong, of course. If you'd asked my parents the same question, they'd never have predicted the smartphone.

        I suspect it would feel wonderful for about six months. After that, many people might find themselves at a loss, because it's work that gives their week its shape. Were it to disappear overnight, we'd probably see a great deal of loneliness. But that's partly down to upbringing. If we hadn't been taught from childhood to define ourselves by our careers, we wouldn't find the idea so unsettling now. So, provided the change came gradually, I think we'd adapt. People would still be making things and looking after each other. They just wouldn't be getting paid for it.
      annotations:
        - quote: will have been automated
          criterion: speaking_grammatical_range_and_accuracy
          comment: The future perfect passive looks back from a date thirty years ahead.
        - quote: may well have to
          criterion: speaking_grammatical_range_and_accuracy
          comment: “May well” shows that something is probable but not certain.
        - quote: at a loss
          criterion: speaking_lexical_resource
          comment: A natural phrase for not knowing what to do.
        - quote: Were it to disappear overnight
          criterion: speaking_grammatical_range_and_accuracy
          comment: Inversion replaces “if” for a very unlikely event.
        - quote: If we hadn't been taught from childhood
          criterion: speaking_grammatical_range_and_accuracy
          comment: A mixed conditional joins an unreal past to a present result.
    self_check:
      - I used “will”, “may” or “is likely to” for the real future.
      - I used “would” or “might” throughout the imagined situation.
      - I used a condition without “if”, such as “unless” or “provided”.
      - I showed different degrees of certainty.
      - I finished every long sentence that I began.
