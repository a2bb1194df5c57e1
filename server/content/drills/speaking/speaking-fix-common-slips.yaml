id: speaking-fix-common-slips
title: Fix common grammar slips
criterion: speaking_grammatical_range_and_accuracy
band: 5
minutes: 6
summary: Get tenses, verb endings and small words right in short answers.
introduction: 'These exchanges are from Part 1. Look at the examiner''s question: it often shows which tense you need.'
option_lists:
  endings:
    title: Endings
    options:
      - since I was twelve.
      - three years ago.
      - when I finish my exams next June.
      - than my brother.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 4
    prompt: |-
      Examiner: What does your father do?
      Candidate: He ___ in a bank.
    options:
      - working
      - work
      - is work
      - works
    answer: D
    error_type: agreement
    explanation: After “he”, a present simple verb ends in “-s”. “Work” is the form for “I”, “you”, “we” and “they”.
  - id: q2
    question_type: single_choice
    difficulty_band: 4.5
    prompt: |-
      Examiner: What job would you like in the future?
      Candidate: I'd like to be ___.
    options:
      - an engineering
      - a engineer
      - an engineer
      - engineer
    answer: C
    error_type: article
    explanation: One person's job needs “a” or “an”, so “engineer” alone is wrong. Use “an” before a vowel sound.
  - id: q3
    question_type: sentence_completion
    difficulty_band: 4.5
    prompt: |-
      Type the correct form of the verb in brackets.
      Examiner: How did you spend your last birthday?
      Candidate: My friends ___ (take) me to a concert.
    accepted_answers:
      - took
    max_word_count: 1
    error_type: tense
    explanation: 'The question is about a finished time, so use the past simple. “Take” is irregular: “took”, not “taked”.'
  - id: q4
    question_type: single_choice
    difficulty_band: 5
    prompt: |-
      Examiner: When do you see your grandparents?
      Candidate: Usually ___ Sunday afternoons.
    options:
      - to
      - 'on'
      - at
      - in
    answer: B
    error_type: preposition
    explanation: Use “on” when you name the day. You say “in the afternoon”, but “on Sunday afternoons”.
  - id: q5
    question_type: sentence_completion
    difficulty_band: 5
    prompt: |-
      Type the correct form of the word in brackets.
      Examiner: Do you prefer texting or calling?
      Candidate: Texting. It's much ___ (easy) than calling.
    accepted_answers:
      - easier
    max_word_count: 1
    error_type: sentence_structure
    explanation: “Than” needs a comparative. “Easy” ends in “-y”, so it becomes “easier”, not “more easy”.
  - id: q6
    question_type: sentence_endings
    difficulty_band: 5.5
    prompt: |-
      Examiner: Do you play an instrument?
      Candidate: Yes, I've been playing the guitar …
    option_list: endings
    answer: A
    error_type: tense
    explanation: “I've been playing” continues up to now, and “since” gives the starting point. “Ago” goes with the past simple.
  - id: q7
    question_type: sentence_endings
    difficulty_band: 5
    prompt: |-
      Examiner: Can you drive?
      Candidate: Yes, I passed my test …
    option_list: endings
    answer: B
    error_type: tense
    explanation: “Passed” is one finished action, so it goes with “ago”. “Since” needs a form such as “I've been driving”.
  - id: q8
    question_type: sentence_endings
    difficulty_band: 5
    prompt: |-
      Examiner: Do you have a job?
      Candidate: Not yet. I'm going to look for one …
    option_list: endings
    answer: C
    error_type: tense
    explanation: “Going to” is a plan, so it needs a future time. “When I finish” has a present verb, but here it means next June.
  - id: q9
    question_type: multiple_choice
    difficulty_band: 6
    prompt: |-
      Examiner: What is your neighbourhood like?
      Which TWO replies are correct?
    options:
      - Everyone know each other there.
      - The people are very friendly.
      - It have a lot of small shops.
      - There isn't much traffic.
      - The streets is clean and quiet.
    answers:
      - B
      - D
    error_type: agreement
    explanation: “People” is plural and “traffic” is uncountable, so those verbs are right. “Everyone” feels plural, but it needs “knows”.
  - id: q10
    question_type: single_choice
    difficulty_band: 5.5
    prompt: |-
      Examiner: What do you do in the evenings?
      Candidate: I enjoy ___ to podcasts.
    options:
      - listen
      - listening
      - to listening
      - to listen
    answer: B
    error_type: sentence_structure
    explanation: “Enjoy” is followed by an “-ing” form. You can say “I like to listen”, but not “I enjoy to listen”.
