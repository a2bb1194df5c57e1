id: speaking-show-meaning-with-stress
title: Show your meaning with stress
criterion: speaking_pronunciation
band: 7
minutes: 8
summary: Place the stress in phrases, and avoid traps in the spelling.
introduction: Say each line aloud before you answer. CAPITALS show the main stress.
option_lists:
  contrasts:
    title: How it continues
    options:
      - …but my husband didn't.
      - …but the sequel was awful.
      - …but I wouldn't say I loved it.
      - …but not the first book.
items:
  - id: q1
    question_type: matching_features
    difficulty_band: 6.5
    prompt: |-
      Examiner: What did you think of the series?
      Candidate: I liked the FIRST film…
    option_list: contrasts
    answer: B
    error_type: sentence_stress
    explanation: Stress on “first” contrasts this film with a later one. To contrast it with the book, the candidate would stress “film”.
  - id: q2
    question_type: matching_features
    difficulty_band: 7
    prompt: |-
      Examiner: What did you think of the series?
      Candidate: I LIKED the first film…
    option_list: contrasts
    answer: C
    error_type: sentence_stress
    explanation: Stress on “liked” contrasts it with a stronger verb, “loved”. A contrast with the sequel would put the stress on “first”.
  - id: q3
    question_type: single_choice
    difficulty_band: 6
    prompt: |-
      Candidate: Owning a dog is a big responsibility.
      Where is the main stress in “responsibility”?
    options:
      - RE-spon-si-bil-i-ty
      - re-SPON-si-bil-i-ty
      - re-spon-SI-bil-i-ty
      - re-spon-si-BIL-i-ty
    answer: D
    error_type: word_stress
    explanation: The main stress comes just before “-ity”. It is on “spon” only in the adjective, re-SPON-si-ble.
  - id: q4
    question_type: single_choice
    difficulty_band: 7
    prompt: |-
      Candidate: We have a big garden with a greenhouse, a stone wall and an old tree.
      Said on its own, which of these has its main stress on the first part?
    options:
      - big garden
      - greenhouse
      - stone wall
      - old tree
    answer: B
    error_type: word_stress
    explanation: A GREENhouse is a compound noun, so the first part is strongest. “Stone wall” also joins two nouns, but when the first names the material, the stress is on the second.
  - id: q5
    question_type: multiple_choice
    difficulty_band: 7
    prompt: A candidate is describing a science project. Which TWO words have their main stress on the second syllable?
    options:
      - technique
      - evidence
      - percentage
      - category
      - scientific
    answers:
      - A
      - C
    error_type: word_stress
    explanation: Say tech-NIQUE and per-CENT-age. Learners often stress the second syllable of “category”, but it is CAT-e-go-ry.
  - id: q6
    question_type: single_choice
    difficulty_band: 7
    prompt: |-
      Candidate: What's the use of a gym card if you never use it?
      How does “use” end each time?
    options:
      - “s”, then “z”
      - “z” both times
      - “s” both times
      - “z”, then “s”
    answer: A
    error_type: minimal_pair
    explanation: The noun ends in “s”, like “juice”, and the verb ends in “z”, like “news”. The spelling hides the difference.
  - id: q7
    question_type: short_answer
    difficulty_band: 7
    prompt: |-
      Candidate: A big problem is the number of students who are in debt.
      Which word has a letter “b” that is not pronounced?
    accepted_answers:
      - debt
    max_word_count: 1
    error_type: minimal_pair
    explanation: “Debt” rhymes with “get”. The “b” is silent in “numb” too, but you do say it in “number”.
  - id: q8
    question_type: single_choice
    difficulty_band: 7.5
    prompt: |-
      Candidate: I'll graduate in June and celebrate with my family, but I'll have a separate party for friends and decorate the flat.
      In which word is “-ate” weak, so that it does NOT rhyme with “late”?
    options:
      - graduate
      - celebrate
      - separate
      - decorate
    answer: C
    error_type: word_ending
    explanation: '“Separate” is an adjective here, so it ends weakly: SEP-rut. “Graduate” has a weak ending as a noun, but here it is a verb.'
  - id: q9
    question_type: single_choice
    difficulty_band: 7.5
    prompt: |-
      Examiner: Would you rather have a big wedding?
      Candidate: No, I'd much prefer a quiet wedding.
      Which word is least likely to be stressed?
    options:
      - quiet
      - much
      - 'No'
      - wedding
    answer: D
    error_type: sentence_stress
    explanation: The examiner has already said “wedding”, so it is old information and loses its stress. The last noun is often strongest, but here the new idea is “quiet”.
  - id: q10
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      Candidate: There was a flood in our street last spring.
      Which word has the same vowel sound as “flood”?
    options:
      - frog
      - food
      - float
      - front
    answer: D
    error_type: minimal_pair
    explanation: “Flood” and “front” both have the vowel of “cup”. “Food” has the same spelling, but a long “oo” sound.
