id: lesson-writing-grammatical-range-and-accuracy
title: Building accurate sentences
criterion: writing_grammatical_range_and_accuracy
minutes: 6
drill: writing-fix-common-grammar-errors
blocks:
  - kind: paragraph
    text: This criterion has two sides. Range means using different kinds of sentence. Accuracy means writing them without errors. You need both, so add new structures one at a time and learn to check them.
  - kind: heading
    text: Know where a sentence ends
  - kind: paragraph
    text: "Every sentence needs a main clause: a subject and a verb that make sense alone. “Because fuel is expensive” is not a sentence, since the reader is still waiting for the main idea. The opposite error is to join two complete sentences with only a comma."
  - kind: example
    text: |-
      Wrong: “Fuel is expensive, many people take the bus.”
      Right: “Because fuel is expensive, many people take the bus.”
    note: A comma alone cannot join two main clauses. Add a joining word such as “because” or “so”, or use a full stop.
  - kind: heading
    text: Add range for a reason
  - kind: paragraph
    text: A complex sentence does not have to be long. It simply shows how two ideas are related. These four structures are useful in almost any essay.
  - kind: list
    items:
      - "A relative clause adds detail: Students who work at night are often tired."
      - "A contrast clause accepts another view: Although cars are convenient, they pollute the air."
      - "A conditional shows a possible result: If fares were lower, more people would travel by train."
      - "A passive puts the action first: The bottles are washed and reused."
  - kind: example
    text: |-
      Simple: “Some people live in villages. They need cars. There are few buses.”
      Combined: “People who live in villages need cars because there are few buses.”
    note: One sentence now shows who needs cars and why. Notice that “they” disappears, because a clause has only one subject.
  - kind: heading
    text: Check for common errors
  - kind: paragraph
    text: "Keep three minutes at the end for checking. First, find each verb and its subject, and see whether they agree. Next, check the tense: a finished time, such as “in 2010”, needs the past simple. Finally, look at the nouns. A singular countable noun needs a word such as “a” or “the” before it, and uncountable nouns such as “advice” never take -s."
  - kind: example
    text: |-
      Wrong: “The cost of new houses are serious problem.”
      Right: “The cost of new houses is a serious problem.”
    note: The subject is “the cost”, not “houses”, so the verb is singular. “Problem” is countable and needs “a”.
  - kind: tip
    text: Most writers repeat the same two or three errors. Find yours in your feedback, and read your answer once for each of them.
