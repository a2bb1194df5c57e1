id: writing-use-advanced-structures
title: Use advanced sentence structures
criterion: writing_grammatical_range_and_accuracy
band: 8
minutes: 10
summary: Control inversion, participle clauses and long subjects.
introduction: These structures add emphasis and save words, but only when they are exact. Choose what is correct in formal writing.
option_lists:
  endings:
    title: Sentence endings
    options:
      - than it filled with traffic.
      - did it fill with traffic.
      - having filled with traffic.
      - when did it fill with traffic.
      - that it filled with traffic.
items:
  - id: q1
    question_type: sentence_endings
    difficulty_band: 7.5
    prompt: No sooner had the motorway opened …
    option_list: endings
    answer: A
    error_type: sentence_structure
    explanation: “No sooner” is a comparative and is completed by “than”. “When” goes with “hardly” or “scarcely”.
  - id: q2
    question_type: sentence_endings
    difficulty_band: 8
    prompt: Only after the motorway had opened …
    option_list: endings
    answer: B
    error_type: sentence_structure
    explanation: After an opening “Only after …” clause, the main clause takes question order. “That it filled” would need “It was” at the start.
  - id: q3
    question_type: sentence_endings
    difficulty_band: 8
    prompt: So convenient was the motorway …
    option_list: endings
    answer: E
    error_type: sentence_structure
    explanation: “So” with an adjective leads to a result with “that”. The inversion has already happened in “was the motorway”, so “did it fill” is wrong.
  - id: q4
    question_type: single_choice
    difficulty_band: 8
    prompt: Having analysed the results, ___
    options:
      - the team’s claim was withdrawn.
      - it was clear that the claim was false.
      - the team withdrew its claim.
      - the claim was withdrawn by the team.
    answer: C
    error_type: sentence_structure
    explanation: "The subject must be whoever analysed the results: “the team”. In “the team’s claim”, the subject is the claim, which cannot analyse anything."
  - id: q5
    question_type: sentence_completion
    difficulty_band: 7.5
    prompt: |-
      Type the relative word.
      The survey covered 900 nurses, a third of ___ had considered resigning.
    accepted_answers:
      - whom
    max_word_count: 1
    error_type: sentence_structure
    explanation: After a preposition, use “whom” for people. “Them” would create two main clauses joined only by a comma.
  - id: q6
    question_type: single_choice
    difficulty_band: 8
    prompt: Among the scheme’s many weaknesses ___ the extent to which its forecasts rely on outdated figures.
    options:
      - are
      - have been
      - being
      - is
    answer: D
    error_type: agreement
    explanation: "The subject comes after the verb and is singular: “the extent”. “Weaknesses” follows “among”, so it is not the subject."
  - id: q7
    question_type: multiple_choice
    difficulty_band: 8.5
    prompt: Which TWO sentences are correct?
    options:
      - No matter it costs, we must act.
      - Not only it is slow, but also costly.
      - Rarely governments admit their mistakes.
      - Much as I admire the plan, it is unaffordable.
      - Try as they might, few succeed.
    answers:
      - D
      - E
    error_type: sentence_structure
    explanation: “Much as …” and “Try as they might” are correct ways to say “although”. “Rarely” and “not only” need question order, and “no matter” needs “what”.
  - id: q8
    question_type: sentence_completion
    difficulty_band: 8
    prompt: |-
      Type the modal verb that gives the meaning “if”.
      ___ demand exceed supply, prices will rise.
    accepted_answers:
      - Should
    max_word_count: 1
    error_type: sentence_structure
    explanation: “Should demand exceed …” means “if demand exceeds …”. “If” itself would need “exceeds”.
  - id: q9
    question_type: single_choice
    difficulty_band: 8.5
    prompt: |-
      The town built a second reservoir, which has proved unnecessary.
      It ___ the money.
    options:
      - must not have spent
      - need not have spent
      - would not need spend
      - cannot have spent
    answer: B
    error_type: tense
    explanation: “Need not have spent” means that the money was spent but this was unnecessary. “Must not have spent” would be a guess that it was not spent.
  - id: q10
    question_type: single_choice
    difficulty_band: 8
    prompt: Which sentence says that ALL the town’s bridges are old and that all need repair?
    options:
      - The town’s bridges, which are old, need repair.
      - The town’s bridges, where old, need repair.
      - The town’s bridges which are old need repair.
      - Those of the town’s bridges that are old need repair.
    answer: A
    error_type: punctuation
    explanation: Between commas, “which are old” adds a fact about all the bridges. Without commas, it picks out only the old ones.
