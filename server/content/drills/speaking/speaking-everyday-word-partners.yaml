id: speaking-everyday-word-partners
title: Choose everyday word partners
criterion: speaking_lexical_resource
band: 5
minutes: 6
summary: Use the words that go together when you talk about daily life.
introduction: Help each candidate find the natural word for a Part 1 answer.
option_lists:
  people:
    title: Adjectives
    options:
      - shy
      - generous
      - lazy
      - patient
      - honest
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 4
    prompt: |-
      Examiner: What do you do after class?
      Candidate: I go home and ___ my homework.
    options:
      - work
      - do
      - make
      - play
    answer: B
    error_type: collocation
    explanation: You “do” homework. “Make” is for creating something, such as a cake or a plan.
  - id: q2
    question_type: single_choice
    difficulty_band: 4.5
    prompt: |-
      Examiner: Was it easy to start at a new school?
      Candidate: Yes, I ___ friends with two boys on the first day.
    options:
      - took
      - did
      - met
      - made
    answer: D
    error_type: collocation
    explanation: The phrase is “make friends with” someone. You can “meet” a person, but you cannot “meet friends with” them.
  - id: q3
    question_type: single_choice
    difficulty_band: 5
    prompt: |-
      Examiner: What don't you like about your city?
      Candidate: The traffic. It's really ___ in the mornings.
    options:
      - crowded
      - big
      - strong
      - heavy
    answer: D
    error_type: collocation
    explanation: Traffic is “heavy” when there are many cars. A street or a bus can be “crowded”, but traffic cannot.
  - id: q4
    question_type: single_choice
    difficulty_band: 5
    prompt: |-
      Examiner: Do you have a bicycle?
      Candidate: No, but my neighbour sometimes ___ me hers.
    options:
      - borrows
      - keeps
      - lends
      - owes
    answer: C
    error_type: word_choice
    explanation: The owner “lends” something to you. You are the one who “borrows” it.
  - id: q5
    question_type: matching_features
    difficulty_band: 4.5
    prompt: |-
      Choose the adjective for this person.
      Candidate: My uncle is always buying people presents and paying for their meals.
    option_list: people
    answer: B
    error_type: word_choice
    explanation: A “generous” person is happy to give. “Honest” is also praise, but it is about telling the truth.
  - id: q6
    question_type: matching_features
    difficulty_band: 5
    prompt: |-
      Choose the adjective for this person.
      Candidate: My piano teacher explains the same thing ten times and never gets annoyed.
    option_list: people
    answer: D
    error_type: word_choice
    explanation: A “patient” person stays calm when something takes a long time. “Generous” is about giving, not about staying calm.
  - id: q7
    question_type: sentence_completion
    difficulty_band: 5
    prompt: |-
      Type the correct form of the word in brackets.
      Examiner: Do you watch golf?
      Candidate: Never. I think it's a really ___ (bore) sport.
    accepted_answers:
      - boring
    max_word_count: 1
    error_type: word_form
    explanation: The sport causes the feeling, so it is “boring”. “Bored” describes the person who is watching.
  - id: q8
    question_type: sentence_completion
    difficulty_band: 5.5
    prompt: |-
      Type the correct form of the word in brackets.
      Examiner: Why did you study nursing?
      Candidate: I like helping people, so it was an easy ___ (decide).
    accepted_answers:
      - decision
    max_word_count: 1
    error_type: word_form
    explanation: After “an easy” you need a noun, “decision”. “Decide” is the verb.
  - id: q9
    question_type: multiple_choice
    difficulty_band: 5.5
    prompt: |-
      Candidate: The café near my house is cheap.
      Which TWO words could replace “cheap” and keep the meaning?
    options:
      - affordable
      - priceless
      - inexpensive
      - worthless
      - comfortable
    answers:
      - A
      - C
    error_type: word_choice
    explanation: “Affordable” and “inexpensive” both mean that the prices are low. “Priceless” looks similar, but it means extremely valuable.
  - id: q10
    question_type: single_choice
    difficulty_band: 6
    prompt: |-
      Examiner: Do you have any new hobbies?
      Candidate: Yes, I've just taken ___ painting. I had my first lesson on Monday.
    options:
      - up
      - after
      - 'off'
      - out
    answer: A
    error_type: collocation
    explanation: To “take up” a hobby is to start it. To “take after” someone is to be like an older relative.
