id: writing-use-conditionals-and-passives
title: Use conditionals and passives
criterion: writing_grammatical_range_and_accuracy
band: 7
minutes: 9
summary: Choose verb forms for processes, predictions and possibilities.
introduction: For each verb, ask when it happens, whether it is real or imagined, and whether the subject does the action.
items:
  - id: q1
    question_type: sentence_completion
    difficulty_band: 6
    prompt: |-
      Type the present simple passive of “grind”.
      After roasting, the coffee beans ___ into a fine powder.
    accepted_answers:
      - are ground
      - get ground
    max_word_count: 2
    error_type: tense
    explanation: “Beans” is plural, and the past participle of “grind” is “ground”. “Grinded” and “grounded” are not forms of this verb. “Get ground” is also correct, but “are ground” suits a report better.
  - id: q2
    question_type: single_choice
    difficulty_band: 6.5
    prompt: Congestion will get worse unless the city ___ in public transport.
    options:
      - does not invest
      - would invest
      - will invest
      - invests
    answer: D
    error_type: tense
    explanation: After “unless”, use the present simple for the future. “Unless” already means “if not”, so “does not invest” reverses the meaning.
  - id: q3
    question_type: single_choice
    difficulty_band: 6.5
    prompt: A sharp fall in sales ___ in 2012.
    options:
      - was occurred
      - occurred
      - has occurred
      - had been occurred
    answer: B
    error_type: sentence_structure
    explanation: “Occur” has no object, so it cannot be passive. “In 2012” is a finished time and needs the past simple.
  - id: q4
    question_type: sentence_completion
    difficulty_band: 7
    prompt: |-
      Type the correct form of “warn”, using three words.
      If residents ___ earlier, they would have left before the flood.
    accepted_answers:
      - had been warned
    max_word_count: 3
    error_type: tense
    explanation: An imagined past needs the past perfect, and the residents receive the warning, so it is passive. “Would have” belongs only in the other clause.
  - id: q5
    question_type: single_choice
    difficulty_band: 7.5
    prompt: If the railway had not been closed in 1970, the town ___ so isolated today.
    options:
      - would not be
      - is not being
      - had not been
      - will not have been
    answer: A
    error_type: tense
    explanation: The condition is in the past but the result is “today”, so use “would not be”. “Had not been” belongs in the “if” clause.
  - id: q6
    question_type: single_choice
    difficulty_band: 7
    prompt: The population ___ nine million by 2060.
    options:
      - projects to be reached
      - is projecting to be reached
      - is projected to reach
      - is projected reaching
    answer: C
    error_type: tense
    explanation: "Other people make the projection, so use the passive with “to”: “is projected to reach”. An -ing form cannot follow “is projected”."
  - id: q7
    question_type: sentence_completion
    difficulty_band: 7
    prompt: |-
      Type the correct form of “be”.
      Most employees dislike ___ watched while they work.
    accepted_answers:
      - being
    max_word_count: 1
    error_type: tense
    explanation: “Dislike” is followed by an -ing form, so the passive is “being watched”. “Been” needs “have” before it.
  - id: q8
    question_type: multiple_choice
    difficulty_band: 7
    prompt: |-
      Which TWO can fill the gap?
      Tourism benefits a region ___ it is carefully managed.
    options:
      - in case of
      - as long as
      - depending on
      - provided that
      - on the condition of
    answers:
      - B
      - D
    error_type: sentence_structure
    explanation: “Provided that” and “as long as” mean “only if” and are followed by a clause. The phrases ending in “of” or “on” need a noun.
  - id: q9
    question_type: single_choice
    difficulty_band: 7.5
    prompt: The temple is thought ___ more than two thousand years ago.
    options:
      - to have built
      - having been built
      - to be building
      - to have been built
    answer: D
    error_type: tense
    explanation: The building happened before the thinking, and the temple received the action, so use “to have been built”. “To have built” is active.
  - id: q10
    question_type: single_choice
    difficulty_band: 8
    prompt: ___ the government to abolish fees, applications would almost certainly rise.
    options:
      - Were
      - Had
      - Unless
      - Should
    answer: A
    error_type: sentence_structure
    explanation: “Were the government to …” is a formal way to say “If the government were to …”. “Should” is followed by a base verb without “to”.
