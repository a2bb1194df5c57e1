id: writing-join-and-punctuate-clauses
title: Join and punctuate clauses
criterion: writing_grammatical_range_and_accuracy
band: 6
minutes: 9
summary: Build complex sentences without fragments or comma errors.
introduction: Find the main clause in each sentence. Then check how the other ideas are joined to it.
option_lists:
  endings:
    title: Sentence endings
    options:
      - the harder the students worked.
      - enough to stop beginners.
      - as the previous one.
      - than the students had expected.
      - that half the class left.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 5
    prompt: People ___ live near airports often sleep badly.
    options:
      - whose
      - which
      - who
      - they
    answer: C
    error_type: sentence_structure
    explanation: Use “who” to add information about people. “They” would give the sentence two subjects.
  - id: q2
    question_type: sentence_completion
    difficulty_band: 5.5
    prompt: |-
      Type the relative word.
      Many graduates never return to the villages ___ they were born.
    accepted_answers:
      - where
    max_word_count: 1
    error_type: sentence_structure
    explanation: “Where” means “in which” and refers to a place. “Which” alone would need the preposition “in”.
  - id: q3
    question_type: single_choice
    difficulty_band: 6
    prompt: Which sentence is punctuated correctly?
    options:
      - Rents are high however, wages are low.
      - Rents are high, however, wages are low.
      - Rents are high, however wages are low.
      - Rents are high; however, wages are low.
    answer: D
    error_type: punctuation
    explanation: “However” cannot join two main clauses with commas alone, wherever they go. Put a semicolon or a full stop before it and a comma after it.
  - id: q4
    question_type: single_choice
    difficulty_band: 5.5
    prompt: Although solar panels are expensive to install, ___ money in the long term.
    options:
      - they save
      - but they save
      - saving
      - so they save
    answer: A
    error_type: sentence_structure
    explanation: “Although” already joins the ideas, so a plain main clause follows. Adding “but” uses two links for one contrast.
  - id: q5
    question_type: multiple_choice
    difficulty_band: 6
    prompt: Which TWO are complete sentences?
    options:
      - When fares rise, fewer people travel.
      - Which is a serious problem.
      - For example, better roads and railways.
      - What children eat matters.
      - Because many young people cannot find work.
    answers:
      - A
      - D
    error_type: sentence_structure
    explanation: “Fewer people travel” and “What children eat matters” are main clauses. A clause starting with “because” or “which” cannot stand alone in an essay.
  - id: q6
    question_type: single_choice
    difficulty_band: 6.5
    prompt: Researchers do not fully understand why ___.
    options:
      - dream people
      - people dream
      - do people dream
      - are people dreaming
    answer: B
    error_type: sentence_structure
    explanation: "A question inside a statement uses normal word order: “why people dream”. “Why do people dream” is a direct question."
  - id: q7
    question_type: sentence_endings
    difficulty_band: 6
    prompt: The course was so difficult …
    option_list: endings
    answer: E
    error_type: sentence_structure
    explanation: “So” with an adjective is completed by a “that” clause. “Than” needs a comparative, such as “more difficult”.
  - id: q8
    question_type: sentence_endings
    difficulty_band: 6
    prompt: The course was far more difficult …
    option_list: endings
    answer: D
    error_type: sentence_structure
    explanation: A comparative with “more” is completed by “than”. “As the previous one” needs “as difficult” before it.
  - id: q9
    question_type: sentence_endings
    difficulty_band: 6.5
    prompt: The more difficult the course became, …
    option_list: endings
    answer: A
    error_type: sentence_structure
    explanation: This pattern needs “the” and a comparative in both halves. “More” makes “than” tempting, but the sentence would have no main clause.
  - id: q10
    question_type: sentence_completion
    difficulty_band: 7
    prompt: |-
      Type the relative word.
      The factory closed in 2019, ___ meant that 400 people lost their jobs.
    accepted_answers:
      - which
    max_word_count: 1
    error_type: sentence_structure
    explanation: After a comma, “which” can refer to the whole previous clause. “That” or “this” would join two sentences with only a comma.
