id: speaking-express-shades-of-meaning
title: Express shades of meaning
criterion: speaking_lexical_resource
band: 8
minutes: 9
summary: Separate close synonyms and show your attitude through word choice.
introduction: These exchanges are from Part 3. Look for the word that says exactly what the candidate means.
option_lists:
  verdicts:
    title: Expressions
    options:
      - a last resort
      - a foregone conclusion
      - a mixed blessing
      - a red herring
      - a vicious circle
      - a false economy
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 7
    prompt: |-
      Examiner: Should parents check their children's phones?
      Candidate: Limiting screen time is fine, but I'd ___ the line at reading their messages.
    options:
      - toe
      - draw
      - cross
      - drop
    answer: B
    error_type: collocation
    explanation: To “draw the line at” something is to refuse to go that far. To “cross the line” is to behave unacceptably, which the candidate does not intend to do.
  - id: q2
    question_type: matching_features
    difficulty_band: 8
    prompt: |-
      Examiner: Should councils spend less on road repairs?
      Candidate: No, that's ___. Every pound you hold back now costs you five later.
    option_list: verdicts
    answer: F
    error_type: word_choice
    explanation: “A false economy” seems to save money but costs more in the end. “A vicious circle” needs two problems that keep causing each other.
  - id: q3
    question_type: matching_features
    difficulty_band: 8
    prompt: |-
      Examiner: Is class size the key issue in education?
      Candidate: I think it's ___, actually. It draws attention away from teaching quality.
    option_list: verdicts
    answer: D
    error_type: word_choice
    explanation: “A red herring” distracts people from the real issue. “A mixed blessing” would need both a good side and a bad side.
  - id: q4
    question_type: matching_features
    difficulty_band: 7.5
    prompt: |-
      Examiner: Do residents have a real say in planning decisions?
      Candidate: Rarely. By the time they're asked, approval is usually ___.
    option_list: verdicts
    answer: B
    error_type: word_choice
    explanation: “A foregone conclusion” is a result that is certain in advance. “A last resort” is what you try when everything else has failed.
  - id: q5
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      Examiner: Do speed limits work?
      Candidate: Not without cameras. Otherwise drivers openly ___ the rules.
    options:
      - flounder
      - refute
      - flout
      - forfeit
    answer: C
    error_type: word_choice
    explanation: To “flout” a rule is to break it openly. To “refute” something is to show that it is false, which you do to a claim, not a rule.
  - id: q6
    question_type: multiple_choice
    difficulty_band: 8.5
    prompt: |-
      Examiner: What do you make of the government's housing plan?
      Candidate: I'd call it ___.
      Which TWO words are criticisms?
    options:
      - level-headed
      - simplistic
      - piecemeal
      - pragmatic
      - judicious
    answers:
      - B
      - C
    error_type: word_choice
    explanation: “Simplistic” means too simple, and “piecemeal” means done in bits with no overall plan. “Judicious” sounds like “judgemental”, but it means wise.
  - id: q7
    question_type: sentence_completion
    difficulty_band: 8
    prompt: |-
      Type the correct form of the word in brackets.
      Examiner: Why protect ancient forests?
      Candidate: Because they're ___ (replace). Once they've gone, no amount of planting will bring them back.
    accepted_answers:
      - irreplaceable
      - unreplaceable
    max_word_count: 1
    error_type: word_form
    explanation: “Irreplaceable” means impossible to replace, and it keeps the “e” before “-able”. “Replaceable” would say the opposite.
  - id: q8
    question_type: single_choice
    difficulty_band: 8.5
    prompt: |-
      Examiner: Some say that raising wages always destroys jobs.
      Candidate: I don't think that argument stands up to ___.
    options:
      - oversight
      - supervision
      - surveillance
      - scrutiny
    answer: D
    error_type: collocation
    explanation: An argument that “stands up to scrutiny” still seems right after careful checking. “Surveillance” and “supervision” mean watching people, not testing ideas.
  - id: q9
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      Examiner: Is success ever bad for a company?
      Candidate: It can be. Market leaders get so pleased with themselves that they grow ___ and stop innovating.
    options:
      - compliant
      - complimentary
      - complacent
      - complicit
    answer: C
    error_type: word_choice
    explanation: “Complacent” means so satisfied that you stop trying. “Compliant” means willing to obey rules or other people.
  - id: q10
    question_type: single_choice
    difficulty_band: 9
    prompt: |-
      Examiner: Do top musicians find performing easy?
      Candidate: It looks that way, but their relaxed manner ___ years of hard work. You'd never guess.
    options:
      - begets
      - belies
      - underlies
      - betrays
    answer: B
    error_type: word_choice
    explanation: To “belie” something is to hide it by giving the opposite impression. “Betrays” would mean that the work shows, but the candidate says “You'd never guess”.
