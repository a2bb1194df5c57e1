id: writing-choose-linking-words
title: Choose the right linking word
criterion: writing_coherence_and_cohesion
band: 5
minutes: 7
summary: Show reasons, results, examples and contrasts.
introduction: Read both ideas first and decide how they are connected. Then choose the link.
option_lists:
  endings:
    title: Sentence endings
    options:
      - the risk of accidents.
      - it costs less than driving.
      - the roads can be dangerous.
      - for saving time.
      - stay fit and healthy.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 4
    prompt: The tickets were too expensive, ___ very few people bought them.
    options:
      - although
      - or
      - so
      - because
    answer: C
    error_type: linking_device
    explanation: Few people buying tickets is the result of the price, so use “so”. “Because” would make it the reason.
  - id: q2
    question_type: sentence_completion
    difficulty_band: 4
    prompt: Some jobs are dangerous. For ___, firefighters have to enter burning buildings.
    accepted_answers:
      - example
      - instance
    max_word_count: 1
    error_type: linking_device
    explanation: Firefighting is one of the dangerous jobs, so write “for example” or “for instance”. The phrase is never plural.
  - id: q3
    question_type: single_choice
    difficulty_band: 4.5
    prompt: Air travel is fast. ___, it causes a lot of pollution.
    options:
      - Therefore
      - For example
      - In the same way
      - However
    answer: D
    error_type: linking_device
    explanation: A good point is followed by a bad one, so “however” fits. “Therefore” introduces a result.
  - id: q4
    question_type: single_choice
    difficulty_band: 5
    prompt: The match was cancelled ___ the bad weather.
    options:
      - although
      - because of
      - because
      - therefore
    answer: B
    error_type: linking_device
    explanation: “The bad weather” is a noun phrase, so use “because of”. “Because” needs a subject and a verb after it.
  - id: q5
    question_type: sentence_endings
    difficulty_band: 5
    prompt: Many people cycle to work because …
    option_list: endings
    answer: B
    error_type: linking_device
    explanation: “Because” needs a reason for cycling, and saving money is one. Danger on the roads is a reason not to cycle.
  - id: q6
    question_type: sentence_endings
    difficulty_band: 5
    prompt: Many people cycle to work although …
    option_list: endings
    answer: C
    error_type: linking_device
    explanation: “Although” needs a contrasting idea with a subject and a verb. “The risk of accidents” is a contrast, but it has no verb.
  - id: q7
    question_type: sentence_endings
    difficulty_band: 5
    prompt: Many people cycle to work in order to …
    option_list: endings
    answer: E
    error_type: linking_device
    explanation: “In order to” gives a purpose and is followed by a base verb, “stay”. “For saving time” cannot follow it.
  - id: q8
    question_type: sentence_endings
    difficulty_band: 6
    prompt: Many people cycle to work despite …
    option_list: endings
    answer: A
    error_type: linking_device
    explanation: “Despite” shows a contrast and is followed by a noun phrase. “The roads can be dangerous” is a clause and needs “although”.
  - id: q9
    question_type: sentence_completion
    difficulty_band: 5
    prompt: Large classes are cheap to run. On the other ___, pupils get less help from the teacher.
    accepted_answers:
      - hand
    max_word_count: 1
    error_type: linking_device
    explanation: The fixed phrase for an opposite point is “on the other hand”. “On the other side” describes a place.
  - id: q10
    question_type: multiple_choice
    difficulty_band: 5.5
    prompt: |-
      Which TWO links can fill the gap?
      Libraries lend books for free. ___, they offer a quiet place to study.
    options:
      - Furthermore
      - On the contrary
      - In addition
      - As well as
      - Whereas
    answers:
      - A
      - C
    error_type: linking_device
    explanation: The second sentence adds another benefit, so “in addition” and “furthermore” both fit. “As well as” also adds, but it cannot stand alone before a comma.
