id: writing-refer-back-clearly
title: Refer back without repeating
criterion: writing_coherence_and_cohesion
band: 6
minutes: 8
summary: Connect sentences with pronouns and summary nouns.
introduction: Find the word or idea that each gap refers to. Check its meaning, and whether it is singular or plural.
option_lists:
  nouns:
    title: Summary nouns
    options:
      - increase
      - discovery
      - ban
      - shortage
      - belief
      - aim
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 5
    prompt: Many companies now allow ___ employees to choose when they work.
    options:
      - their
      - its
      - theirs
      - there
    answer: A
    error_type: referencing
    explanation: The word refers to “many companies”, which is plural, so use “their”. “Its” would refer to one company.
  - id: q2
    question_type: matching_features
    difficulty_band: 5.5
    prompt: The region has 300 fewer nurses than it needs. This ___ has made waiting times longer.
    option_list: nouns
    answer: D
    error_type: referencing
    explanation: Having fewer than you need is a “shortage”. Nothing here has gone up except waiting times, so “increase” cannot refer back.
  - id: q3
    question_type: matching_features
    difficulty_band: 6
    prompt: Many people think that expensive food is always healthier. This ___ is mistaken.
    option_list: nouns
    answer: E
    error_type: referencing
    explanation: What people think is a “belief”. An “aim” is something that they want to achieve.
  - id: q4
    question_type: matching_features
    difficulty_band: 6
    prompt: Since May, smoking has not been allowed on the town’s beaches. Anyone who ignores this ___ is fined.
    option_list: nouns
    answer: C
    error_type: referencing
    explanation: A rule that forbids something is a “ban”. People are not fined for ignoring an “aim”.
  - id: q5
    question_type: matching_features
    difficulty_band: 6
    prompt: The college hopes to stop using paper within five years. Achieving this ___ will not be easy.
    option_list: nouns
    answer: F
    error_type: referencing
    explanation: Something that you hope to achieve is an “aim”. It is not a “ban”, because no rule has been made.
  - id: q6
    question_type: sentence_completion
    difficulty_band: 6
    prompt: |-
      Type one pronoun to replace “other people”.
      Some people enjoy taking risks, while ___ prefer a safe routine.
    accepted_answers:
      - others
    max_word_count: 1
    error_type: referencing
    explanation: “Others” means “other people”. Without the -s, “other” needs a noun after it.
  - id: q7
    question_type: sentence_completion
    difficulty_band: 6.5
    prompt: |-
      Complete the pair of reference words.
      Visitors can come by ferry or by plane. The former is cheaper, but the ___ is much faster.
    accepted_answers:
      - latter
    max_word_count: 1
    error_type: referencing
    explanation: “The former” is the first of two things and “the latter” is the second. “Later”, with one t, is about time.
  - id: q8
    question_type: single_choice
    difficulty_band: 6.5
    prompt: Residents are asked to sort their rubbish, but many fail to ___.
    options:
      - be so
      - do so
      - make it
      - do such
    answer: B
    error_type: referencing
    explanation: “Do so” replaces the action “sort their rubbish”. “Do such” is incomplete without a noun.
  - id: q9
    question_type: multiple_choice
    difficulty_band: 6
    prompt: |-
      Which TWO can fill the gap?
      New fridges use less electricity than older ___.
    options:
      - those
      - models
      - them
      - one
      - ones
    answers:
      - B
      - E
    error_type: referencing
    explanation: “Ones” and “models” can both replace the plural “fridges” after an adjective. “Those” cannot follow an adjective.
  - id: q10
    question_type: single_choice
    difficulty_band: 7
    prompt: In which sentence is it unclear who or what “they” means?
    options:
      - When prices rise, they seldom fall again.
      - The law protects tenants if they lose a job.
      - Bicycles are popular because they are cheap to run.
      - Managers told the staff that they would be paid less.
    answer: D
    error_type: referencing
    explanation: Either the managers or the staff could be paid less. Each of the other sentences has only one plural noun for “they” to refer to.
