id: speaking-build-longer-sentences
title: Build longer sentences
criterion: speaking_grammatical_range_and_accuracy
band: 6
minutes: 7
summary: Join ideas with relative clauses, conditions and the right past tense.
introduction: These candidates are talking about places and experiences. Help them finish longer sentences correctly.
option_lists:
  endings:
    title: Endings
    options:
      - I'd go camping far more often.
      - I had been camping before.
      - I wouldn't have gone camping.
      - I'll go camping with my cousins.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 5
    prompt: |-
      Examiner: Tell me about your home town.
      Candidate: It's a quiet place ___ nothing much ever happens.
    options:
      - who
      - where
      - which
      - what
    answer: B
    error_type: sentence_structure
    explanation: '“Where” means “in that place”. “Which” would need a preposition: “in which nothing happens”.'
  - id: q2
    question_type: single_choice
    difficulty_band: 5.5
    prompt: |-
      Examiner: How did you meet your best friend?
      Candidate: I ___ for a bus when she asked me the time.
    options:
      - was waiting
      - am waiting
      - wait
      - will wait
    answer: A
    error_type: tense
    explanation: The past continuous shows an action in progress when something else happened. “Am waiting” is about now, so it cannot go with “asked”.
  - id: q3
    question_type: single_choice
    difficulty_band: 6
    prompt: |-
      Examiner: Did you enjoy the festival?
      Which reply is correct?
    options:
      - Although it rained, we had fun.
      - In spite the rain, we had fun.
      - Despite it rained, we had fun.
      - Although it rained, but we had fun.
    answer: A
    error_type: sentence_structure
    explanation: “Although” joins the two ideas by itself. Adding “but” uses two joining words for one job.
  - id: q4
    question_type: sentence_endings
    difficulty_band: 5.5
    prompt: |-
      Examiner: Do you have plans for the holiday?
      Candidate: If the weather stays fine, …
    option_list: endings
    answer: D
    error_type: tense
    explanation: “If” with a present verb describes a real possibility, so it goes with “I'll”. “I'd go” needs a past verb after “if”.
  - id: q5
    question_type: sentence_endings
    difficulty_band: 6
    prompt: |-
      Examiner: Do you spend much time outdoors these days?
      Candidate: Not enough. If I had a car, …
    option_list: endings
    answer: A
    error_type: tense
    explanation: “If I had” imagines a different present, so it goes with “I'd go”. “I'll go” is for real possibilities.
  - id: q6
    question_type: sentence_endings
    difficulty_band: 7
    prompt: |-
      Examiner: Have you ever had a bad holiday?
      Candidate: Yes, last May. If I'd seen the storm warning, …
    option_list: endings
    answer: C
    error_type: tense
    explanation: “If I'd seen” imagines a different past, so it goes with “wouldn't have gone”. “I'd go more often” is about present habits, not last May.
  - id: q7
    question_type: sentence_completion
    difficulty_band: 6
    prompt: |-
      Type the correct form of the verb in brackets.
      Examiner: Is your house old?
      Candidate: Yes, it ___ (build) in 1920.
    accepted_answers:
      - was built
      - got built
    max_word_count: 2
    error_type: tense
    explanation: The house did not do the building, so you need the past passive, “was built”. “Built” alone is active.
  - id: q8
    question_type: sentence_completion
    difficulty_band: 6.5
    prompt: |-
      Type the correct form of the verb in brackets.
      Examiner: Do you mind early classes?
      Candidate: Not any more. I'm used to ___ (wake) up at six.
    accepted_answers:
      - waking
    max_word_count: 1
    error_type: tense
    explanation: “Be used to” means “be familiar with”, and it takes an “-ing” form. “I used to wake”, without “am”, describes a past habit.
  - id: q9
    question_type: multiple_choice
    difficulty_band: 6.5
    prompt: |-
      Examiner: Tell me about a present you received.
      Which TWO replies are correct?
    options:
      - It's a watch my aunt gave me.
      - It's a watch belonged to my aunt.
      - It's a watch that belonged to my grandmother.
      - It's a watch that my aunt gave it to me.
      - It's a watch who my aunt gave me.
    answers:
      - A
      - C
    error_type: sentence_structure
    explanation: You can leave out “that” when the watch is the object (“my aunt gave me”), but not when it is the subject. “That” replaces “it”, so “gave it to me” is wrong.
  - id: q10
    question_type: single_choice
    difficulty_band: 6
    prompt: |-
      Examiner: Do you usually walk or take the tram?
      Candidate: It depends ___ how much time I have.
    options:
      - of
      - by
      - from
      - 'on'
    answer: D
    error_type: preposition
    explanation: “Depend” goes with “on”. Many languages use a word like “of” or “from” here, but English does not.
