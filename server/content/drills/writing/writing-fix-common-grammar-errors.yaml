id: writing-fix-common-grammar-errors
title: Fix common grammar errors
criterion: writing_grammatical_range_and_accuracy
band: 5
minutes: 7
summary: Check agreement, tense, articles and plurals.
introduction: Each question tests an error that is common in essays. Find the subject and the time before you answer.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 4
    prompt: There ___ many reasons to learn a second language.
    options:
      - has
      - have
      - is
      - are
    answer: D
    error_type: agreement
    explanation: “Many reasons” is plural, so write “there are”. English does not use “there have” to say that something exists.
  - id: q2
    question_type: sentence_completion
    difficulty_band: 4.5
    prompt: |-
      Type the correct form of “begin”.
      The company ___ selling computers twenty years ago.
    accepted_answers:
      - began
    max_word_count: 1
    error_type: tense
    explanation: “Ago” shows a finished time, so use the past simple, “began”. “Begun” is used after “has” or “have”.
  - id: q3
    question_type: single_choice
    difficulty_band: 4.5
    prompt: It takes several years to become ___ engineer.
    options:
      - an
      - a
      - many
      - some
    answer: A
    error_type: article
    explanation: Use “a” or “an” with a job. “Engineer” starts with a vowel sound, so “a” is wrong.
  - id: q4
    question_type: sentence_completion
    difficulty_band: 5
    prompt: |-
      Type the present simple form of “have”.
      Nowadays, almost everyone ___ a mobile phone.
    accepted_answers:
      - has
    max_word_count: 1
    error_type: agreement
    explanation: “Everyone” takes a singular verb, “has”, even though it means many people.
  - id: q5
    question_type: single_choice
    difficulty_band: 5
    prompt: Students can find a lot of ___ on the internet.
    options:
      - informations
      - an information
      - information
      - the informations
    answer: C
    error_type: singular_plural
    explanation: “Information” is uncountable. It never takes -s or “an”.
  - id: q6
    question_type: sentence_completion
    difficulty_band: 5
    prompt: |-
      Type the preposition.
      Many teenagers are interested ___ environmental problems.
    accepted_answers:
      - in
    max_word_count: 1
    error_type: preposition
    explanation: The adjective “interested” is followed by “in”. “About” goes with “worried” or “excited”.
  - id: q7
    question_type: single_choice
    difficulty_band: 5
    prompt: Which sentence is correct?
    options:
      - I agree this opinion.
      - I agree with this opinion.
      - I am agree with this opinion.
      - I agreeing with this opinion.
    answer: B
    error_type: sentence_structure
    explanation: “Agree” is a verb, so it does not need “am”. It takes “with” before an opinion.
  - id: q8
    question_type: single_choice
    difficulty_band: 5.5
    prompt: The price of bread ___ three times since last January.
    options:
      - is rising
      - was risen
      - rises
      - has risen
    answer: D
    error_type: tense
    explanation: “Since” connects the past with now, so use the present perfect, “has risen”. “Is rising” describes only the present.
  - id: q9
    question_type: multiple_choice
    difficulty_band: 5.5
    prompt: Which TWO sentences are correct?
    options:
      - My city very crowded.
      - Is difficult to find a job.
      - Children must to study hard.
      - Many people enjoy cooking.
      - It is important to save water.
    answers:
      - D
      - E
    error_type: sentence_structure
    explanation: “It is important …” and “Many people enjoy …” each have a subject and a correct verb. Of the others, one needs “It”, one needs “is”, and “must” cannot take “to”.
  - id: q10
    question_type: single_choice
    difficulty_band: 6
    prompt: The number of cars on our roads ___ every year.
    options:
      - are increasing
      - increases
      - increase
      - have increased
    answer: B
    error_type: agreement
    explanation: The subject is “the number”, which is singular, so write “increases”. “Cars” and “roads” are nearer to the verb but are not its subject.
