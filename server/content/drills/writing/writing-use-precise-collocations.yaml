id: writing-use-precise-collocations
title: Use precise collocations
criterion: writing_lexical_resource
band: 7
minutes: 8
summary: Pair the verbs, adjectives and nouns that go together.
introduction: Words with similar meanings often have different partners. Choose the combination that a careful writer would use.
option_lists:
  verbs:
    title: Verbs
    options:
      - strike
      - draw
      - pose
      - bear
      - meet
      - raise
items:
  - id: q1
    question_type: matching_features
    difficulty_band: 6.5
    prompt: Rising sea levels ___ a serious threat to coastal towns.
    option_list: verbs
    answer: C
    error_type: collocation
    explanation: Something dangerous “poses” a threat. “Raise” goes with “concerns” or “questions”.
  - id: q2
    question_type: matching_features
    difficulty_band: 6.5
    prompt: Builders cannot ___ the demand for new homes, so waiting lists keep growing.
    option_list: verbs
    answer: E
    error_type: collocation
    explanation: To “meet” demand is to supply enough. To “raise” demand would make the waiting lists even longer.
  - id: q3
    question_type: matching_features
    difficulty_band: 7
    prompt: Working parents often struggle to ___ a balance between job and family.
    option_list: verbs
    answer: A
    error_type: collocation
    explanation: The fixed phrase is “strike a balance”. “Draw” goes with “a line” or “a distinction”.
  - id: q4
    question_type: matching_features
    difficulty_band: 7
    prompt: It would be unwise to ___ firm conclusions from such a small survey.
    option_list: verbs
    answer: B
    error_type: collocation
    explanation: We “draw” conclusions from evidence. “Pose” and “raise” go with “questions”.
  - id: q5
    question_type: single_choice
    difficulty_band: 6
    prompt: Young people who ___ minor crimes should be given a second chance.
    options:
      - commit
      - make
      - practise
      - perform
    answer: A
    error_type: collocation
    explanation: People “commit” crimes. “Make” goes with “mistakes”, and “perform” with “tasks”.
  - id: q6
    question_type: single_choice
    difficulty_band: 7
    prompt: It is ___ unlikely that one policy will solve the problem.
    options:
      - heavily
      - strongly
      - deeply
      - highly
    answer: D
    error_type: collocation
    explanation: “Highly” goes with “likely” and “unlikely”. “Strongly” goes with verbs such as “believe” and “oppose”.
  - id: q7
    question_type: sentence_completion
    difficulty_band: 7
    prompt: |-
      Complete the phrase that means “consider”.
      Planners must take the needs of disabled people into ___.
    accepted_answers:
      - account
      - consideration
    max_word_count: 1
    error_type: collocation
    explanation: We take something “into account” or “into consideration”. “Mind” belongs to a different phrase, “bear in mind”.
  - id: q8
    question_type: multiple_choice
    difficulty_band: 7.5
    prompt: |-
      Which TWO adjectives can fill the gap?
      Rural schools face ___ shortages of teachers.
    options:
      - high
      - strong
      - acute
      - severe
      - intensive
    answers:
      - C
      - D
    error_type: collocation
    explanation: A very bad shortage is “acute” or “severe”. “Intensive” describes an activity with a lot of effort, such as a course.
  - id: q9
    question_type: single_choice
    difficulty_band: 7.5
    prompt: Years of night work can take a heavy ___ on a person’s health.
    options:
      - price
      - toll
      - damage
      - burden
    answer: B
    error_type: collocation
    explanation: To “take a toll on” something is to harm it over time. We “pay” a price and “place” a burden.
  - id: q10
    question_type: single_choice
    difficulty_band: 8
    prompt: Many firms pay lip ___ to equality while doing nothing to achieve it.
    options:
      - attention
      - tribute
      - service
      - respect
    answer: C
    error_type: collocation
    explanation: To “pay lip service to” an idea is to support it in words only. We can “pay tribute” or “pay attention”, but never with “lip”.
