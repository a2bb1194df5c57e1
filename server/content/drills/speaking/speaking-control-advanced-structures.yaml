id: speaking-control-advanced-structures
title: Control advanced structures
criterion: speaking_grammatical_range_and_accuracy
band: 8
minutes: 9
summary: Use inversion, short forms and unreal tenses without a slip.
introduction: These candidates are attempting ambitious sentences. Choose the form that is correct in standard English.
option_lists:
  endings:
    title: Endings
    options:
      - nor do I intend to.
      - but it also slows down within a year.
      - that I've stopped trying to keep up.
      - as the waste that bothers me.
      - than they bring out a newer one.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 7
    prompt: |-
      Examiner: Should employers contact staff at weekends?
      Candidate: I think most people would rather their boss ___ them alone.
    options:
      - left
      - leaving
      - will leave
      - to leave
    answer: A
    error_type: tense
    explanation: When “would rather” is followed by another person, a past verb gives a present meaning. “Will leave” cannot follow it, and “to leave” would need “would prefer”.
  - id: q2
    question_type: sentence_endings
    difficulty_band: 7.5
    prompt: |-
      Examiner: Do people replace their phones too often?
      Candidate: It's hard not to. No sooner have you bought the latest model …
    option_list: endings
    answer: E
    error_type: sentence_structure
    explanation: “No sooner” is a comparative, so it is completed by “than”. “But it also” completes “not only”.
  - id: q3
    question_type: sentence_endings
    difficulty_band: 8
    prompt: |-
      Examiner: Are new gadgets too expensive?
      Candidate: It's not so much the price …
    option_list: endings
    answer: D
    error_type: sentence_structure
    explanation: “Not so much X as Y” says that Y matters more. “So” often leads to “that”, but only when it gives a degree and its result.
  - id: q4
    question_type: sentence_endings
    difficulty_band: 8
    prompt: |-
      Examiner: Do you follow new technology?
      Candidate: I used to. But such is the pace of change …
    option_list: endings
    answer: C
    error_type: sentence_structure
    explanation: “Such is the pace” means “the pace is so fast”, and “that” gives the result. “Such” goes with “as” only for examples and comparisons.
  - id: q5
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      Examiner: Can governments stop people from smoking?
      Candidate: Not entirely, ___.
    options:
      - try as they might
      - as they might try
      - might they try as hard
      - however they try hard
    answer: A
    error_type: sentence_structure
    explanation: “Try as they might” means “however hard they try”. “However they try hard” is wrong because “hard” must come straight after “however”.
  - id: q6
    question_type: sentence_completion
    difficulty_band: 8
    prompt: |-
      Type one modal verb that gives the meaning “if”.
      Examiner: Why do people need savings?
      Candidate: So that they have something to live on ___ they ever lose their job.
    accepted_answers:
      - should
    max_word_count: 1
    error_type: sentence_structure
    explanation: “Should they ever lose” means “if they ever lose”. “Would” cannot replace “if” in this way.
  - id: q7
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      Examiner: How old is the bridge in your town?
      Candidate: Nobody's sure, but it's thought ___ by the Romans.
    options:
      - having been designed
      - to have been designed
      - to have designed
      - to have been designing
    answer: B
    error_type: tense
    explanation: The thinking is now and the designing was earlier, so use a perfect form. It must be passive, because the Romans did the designing, not the bridge.
  - id: q8
    question_type: multiple_choice
    difficulty_band: 8.5
    prompt: |-
      Examiner: Did you expect to enjoy teaching?
      Which TWO replies are correct?
    options:
      - At no point I thought it would suit me.
      - Never I had imagined that I'd enjoy it.
      - Little did I know how much I'd love it.
      - Not until did I start teaching I enjoyed it.
      - Not until my second year did I enjoy it.
    answers:
      - C
      - E
    error_type: sentence_structure
    explanation: After a negative opening, the helping verb comes before the subject of the main clause. So “Never I had” should be “Never had I”.
  - id: q9
    question_type: single_choice
    difficulty_band: 8.5
    prompt: |-
      Examiner: Have you ever met anyone famous?
      Candidate: No, but I ___ if I'd stayed at that party ten minutes longer.
    options:
      - would do
      - would have been
      - would have
      - had done
    answer: C
    error_type: sentence_structure
    explanation: “Would have” is short for “would have met someone famous”. “Would have been” needs an earlier “be”, and the question uses “met”.
  - id: q10
    question_type: single_choice
    difficulty_band: 9
    prompt: |-
      Examiner: Who should get the top jobs?
      Candidate: They should go to ___ is best qualified, regardless of age.
    options:
      - whoever the panel thinks
      - whomever the panel thinks
      - whoever the panel thinks that
      - whom the panel thinks he
    answer: A
    error_type: sentence_structure
    explanation: The word is the subject of “is best qualified”, so it is “whoever”, with no “that”. “Whomever” is tempting after “to”, but the object of “to” is the whole clause.
