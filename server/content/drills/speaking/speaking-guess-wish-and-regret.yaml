id: speaking-guess-wish-and-regret
title: Guess, wish and look back
criterion: speaking_grammatical_range_and_accuracy
band: 7
minutes: 8
summary: Use modal verbs, perfect forms and emphasis in longer answers.
introduction: These exchanges are from Parts 2 and 3. Check both the form and the time that it refers to.
option_lists:
  modals:
    title: Verb forms
    options:
      - must have
      - can't have
      - should have
      - would rather
      - had better
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 6
    prompt: |-
      Examiner: Would you change anything about your home?
      Candidate: I wish it ___ a balcony, but sadly it doesn't.
    options:
      - is having
      - has
      - will have
      - had
    answer: D
    error_type: tense
    explanation: A wish about the present uses a past verb. “Has” seems logical, but it cannot follow “I wish”.
  - id: q2
    question_type: matching_features
    difficulty_band: 6.5
    prompt: |-
      Examiner: What was life like for your great-grandparents?
      Candidate: It ___ been exhausting. They had nine children and no running water.
    option_list: modals
    answer: A
    error_type: tense
    explanation: “Must have been” is a confident guess about the past, based on evidence. “Should have been” would mean that it was expected but did not happen.
  - id: q3
    question_type: matching_features
    difficulty_band: 7
    prompt: |-
      Examiner: Do you have any regrets about school?
      Candidate: Just one. I ___ carried on with French, but I dropped it at fourteen.
    option_list: modals
    answer: C
    error_type: tense
    explanation: “Should have” describes a good action that you did not take. “Must have” is a guess, and the candidate knows what happened.
  - id: q4
    question_type: matching_features
    difficulty_band: 7.5
    prompt: |-
      Examiner: How old were you in that first memory?
      Candidate: I ___ been more than four, because I hadn't started school yet.
    option_list: modals
    answer: B
    error_type: tense
    explanation: “Can't have been” means that you are sure it was not so. “Must have been more than four” does not follow from being too young for school.
  - id: q5
    question_type: single_choice
    difficulty_band: 7
    prompt: |-
      Examiner: What do you like about your job?
      Candidate: ___ I enjoy most is the variety.
    options:
      - That
      - What
      - It's what
      - Which
    answer: B
    error_type: sentence_structure
    explanation: “What I enjoy most” means “the thing that I enjoy most”, and it puts the emphasis on the end. “That” cannot start this pattern alone.
  - id: q6
    question_type: single_choice
    difficulty_band: 7.5
    prompt: |-
      Examiner: Was moving abroad the right choice?
      Candidate: Definitely. If I'd stayed at home, I ___ my own business today.
    options:
      - hadn't run
      - won't be running
      - wouldn't be running
      - didn't run
    answer: C
    error_type: tense
    explanation: The condition is in the past but the result is “today”, so use “wouldn't be running”. “Won't be running” is for a real future.
  - id: q7
    question_type: sentence_completion
    difficulty_band: 7
    prompt: |-
      Type the correct form of the verb in brackets.
      Examiner: How long have you been at your company?
      Candidate: By next March I'll ___ (be) there for exactly ten years.
    accepted_answers:
      - have been
    max_word_count: 2
    error_type: tense
    explanation: “By next March” looks back from a future date, so you need “I'll have been”. “I'll be” does not count the years up to that date.
  - id: q8
    question_type: single_choice
    difficulty_band: 7
    prompt: |-
      Examiner: When should children start a second language?
      Candidate: As soon as possible. The earlier they start, ___.
    options:
      - they find it the easier
      - more easy they find it
      - easier they find it
      - the easier they find it
    answer: D
    error_type: sentence_structure
    explanation: Both halves begin with “the” and a comparative. “They find it the easier” has the right words, but the comparative must come first.
  - id: q9
    question_type: multiple_choice
    difficulty_band: 7.5
    prompt: |-
      Examiner: Is cycling popular where you live?
      Which TWO replies are correct?
    options:
      - The number of cyclists has doubled.
      - One of the main problems are theft.
      - Riding on the main roads scare people.
      - The equipment you need are expensive.
      - A number of new cycle lanes have opened.
    answers:
      - A
      - E
    error_type: agreement
    explanation: “The number of” is singular, while “a number of” means “several” and is plural. In “one of the problems”, the subject is “one”, so it needs “is”.
  - id: q10
    question_type: sentence_completion
    difficulty_band: 8
    prompt: |-
      Type the missing relative pronoun.
      Examiner: Who uses the community centre?
      Candidate: Mainly pensioners, many of ___ would otherwise see nobody all day.
    accepted_answers:
      - whom
    max_word_count: 1
    error_type: sentence_structure
    explanation: After “many of”, the relative pronoun for people is “whom”. “Who” cannot follow “of” in this pattern, and “which” is for things.
