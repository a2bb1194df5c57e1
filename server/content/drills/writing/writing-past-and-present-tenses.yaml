id: writing-past-and-present-tenses
title: Control past and present tenses
criterion: writing_grammatical_range_and_accuracy
band: 5.5
minutes: 10
summary: Describe a change with three different tenses.
introduction: Use the past simple for finished times, the present perfect for changes up to now, and the present simple for today.
items:
  - id: q1
    question_type: writing_paragraph
    prompt: Write one paragraph about how shopping has changed in your country in the last thirty years. Include these points.
    points:
      - how people shopped in the past
      - what has changed since then
      - how people shop today
    min_word_count: 80
    model_answer:
      text: Shopping in my country has changed greatly in the last thirty years. In the 1990s, most families bought their food at street markets, and they always paid in cash. People used to shop every morning because few homes had a large fridge. Since then, supermarkets have opened in almost every town, and many small shops have closed. Today, a typical customer visits a supermarket once a week and orders clothes online. Although this saves time, some older people miss the conversations that they once had with local traders.
      annotations:
        - quote: most families bought their food
          criterion: writing_grammatical_range_and_accuracy
          comment: “In the 1990s” is a finished time, so the verb is in the past simple.
        - quote: used to shop
          criterion: writing_grammatical_range_and_accuracy
          comment: “Used to” describes a past habit that has ended.
        - quote: Since then, supermarkets have opened
          criterion: writing_grammatical_range_and_accuracy
          comment: “Since then” connects the past with now and takes the present perfect.
        - quote: Today
          criterion: writing_coherence_and_cohesion
          comment: Time phrases lead the reader from the past to the present.
    self_check:
      - I used the past simple for finished times.
      - I used the present perfect at least once.
      - My present simple verbs agree with their subjects.
      - I joined ideas with “because” or “although”.
