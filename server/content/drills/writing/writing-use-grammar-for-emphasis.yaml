id: writing-use-grammar-for-emphasis
title: Use grammar to add emphasis
criterion: writing_grammatical_range_and_accuracy
band: 7.5
minutes: 40
summary: "Task 2: show which side is stronger through sentence structure."
introduction: Put weaker points in subordinate clauses and stronger ones in main clauses. Give reasons and examples, and use inversion only where a point deserves emphasis.
items:
  - id: q1
    question_type: writing_task_2
    prompt: |-
      In some countries, notes and coins are being replaced almost entirely by electronic payments.

      Do the advantages of this change outweigh the disadvantages?
    min_word_count: 250
    model_answer:
      text: |-
        Had anyone predicted a generation ago that street musicians would one day accept bank cards, few would have believed it. Yet so rapidly have habits changed that many shops now refuse cash altogether. Real though the risks of this change are, I believe that they are outweighed by its benefits.

        What electronic payment offers above all is security. A shopkeeper with an empty till is hardly worth robbing, and a stolen card, unlike a stolen banknote, can be cancelled within seconds. Nor are the gains confined to individuals. Because every transaction leaves a record, income that might once have been hidden can be taxed, allowing governments to fund services without raising rates for those who have always paid honestly.

        There are, admittedly, people for whom the disappearance of cash is alarming. Some have never held a bank account; others, having budgeted with notes and coins all their lives, find figures on a screen difficult to track. A further worry is that the whole system depends on networks, any of which may fail. Were a storm to cut power for several days, even wealthy households might be unable to buy food.

        These drawbacks, however, can largely be remedied. Banks can be required to provide free basic accounts, and cards can be designed to work offline for limited sums. The weaknesses of cash, by contrast, are inseparable from its nature: it is precisely because notes are hard to trace that criminals value them. Whereas one set of problems will diminish as regulation and technology improve, the other will not.

        In conclusion, provided that vulnerable customers are protected and emergency systems maintained, societies have more to gain than to lose from leaving cash behind.
      annotations:
        - quote: Real though the risks of this change are
          criterion: writing_grammatical_range_and_accuracy
          comment: The weaker side goes in a subordinate clause, so the main clause carries the opinion.
        - quote: What electronic payment offers above all is security.
          criterion: writing_grammatical_range_and_accuracy
          comment: A “what” clause holds back the key word until the end.
        - quote: having budgeted with notes and coins all their lives
          criterion: writing_grammatical_range_and_accuracy
          comment: A participle clause gives a reason without “because”.
        - quote: Were a storm to cut power
          criterion: writing_grammatical_range_and_accuracy
          comment: An inverted conditional presents an unlikely event formally.
        - quote: Whereas one set of problems will diminish as regulation and technology improve, the other will not.
          criterion: writing_task_achievement
          comment: The writer explains why one side outweighs the other.
    self_check:
      - I said which side is stronger, and why.
      - My strongest points are in main clauses.
      - I used inversion or a “what” clause where it adds emphasis.
      - Each participle clause has a clear subject.
      - My commas, colons and semicolons are accurate.
