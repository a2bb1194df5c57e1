id: writing-describe-trends-and-amounts
title: Describe trends and amounts
criterion: writing_lexical_resource
band: 6
minutes: 8
summary: Choose exact words for changes and proportions.
introduction: Task 1 needs words that match the numbers. Look at the direction and the size of each change.
option_lists:
  trends:
    title: Trends
    options:
      - edged down
      - soared
      - fluctuated
      - rose, then levelled off
      - plummeted
      - remained constant
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 5
    prompt: The number of members fell ___, from 500 to 495.
    options:
      - sharply
      - considerably
      - slightly
      - dramatically
    answer: C
    error_type: word_choice
    explanation: Five out of 500 is a very small change, so it fell “slightly”. The other adverbs describe large changes.
  - id: q2
    question_type: matching_features
    difficulty_band: 5.5
    prompt: |-
      Monthly sales: 40, 65, 35, 70, 38, 66.
      Sales …
    option_list: trends
    answer: C
    error_type: word_choice
    explanation: To “fluctuate” is to go up and down repeatedly. The figures never settle, so they do not level off.
  - id: q3
    question_type: matching_features
    difficulty_band: 6
    prompt: |-
      Monthly sales: 20, 35, 50, 51, 50, 50.
      Sales …
    option_list: trends
    answer: D
    error_type: word_choice
    explanation: The figures rise and then stay at about 50, so they “level off”. “Remained constant” ignores the rise at the start.
  - id: q4
    question_type: matching_features
    difficulty_band: 6.5
    prompt: |-
      Monthly sales: 900, 500, 150, 40.
      Sales …
    option_list: trends
    answer: E
    error_type: word_choice
    explanation: To “plummet” is to fall very far and fast. “Edged down” describes a very small fall.
  - id: q5
    question_type: matching_features
    difficulty_band: 6.5
    prompt: |-
      Monthly sales: 50, 200, 700, 1,800.
      Sales …
    option_list: trends
    answer: B
    error_type: word_choice
    explanation: To “soar” is to rise very far and fast. The figures never stop rising, so they do not level off.
  - id: q6
    question_type: sentence_completion
    difficulty_band: 5.5
    prompt: |-
      Type the noun made from “grow”.
      There was steady ___ in exports between 2005 and 2015.
    accepted_answers:
      - growth
    max_word_count: 1
    error_type: word_form
    explanation: The adjective “steady” needs the noun “growth”. “Growing” is not used as the noun in this pattern.
  - id: q7
    question_type: sentence_completion
    difficulty_band: 6
    prompt: |-
      Type the correct form of “steady”.
      The birth rate declined ___ throughout the period.
    accepted_answers:
      - steadily
    max_word_count: 1
    error_type: word_form
    explanation: "The word describes the verb “declined”, so use the adverb. The y changes to i: “steadily”."
  - id: q8
    question_type: single_choice
    difficulty_band: 6
    prompt: |-
      The figure is 73%.
      ___ of households own a car.
    options:
      - Roughly two thirds
      - A narrow minority
      - Over three quarters
      - Just under three quarters
    answer: D
    error_type: word_choice
    explanation: Three quarters is 75%, so 73% is just under it. Two thirds is only about 67%.
  - id: q9
    question_type: single_choice
    difficulty_band: 6
    prompt: The ___ of water used by farms doubled.
    options:
      - population
      - amount
      - size
      - number
    answer: B
    error_type: collocation
    explanation: Water is uncountable, so use “amount”. “Number” goes with plural nouns, such as “litres”.
  - id: q10
    question_type: multiple_choice
    difficulty_band: 7
    prompt: |-
      Which TWO can fill the gap?
      Rent ___ 40% of total household spending.
    options:
      - accounted for
      - made up
      - took part in
      - consisted of
      - was composed of
    answers:
      - A
      - B
    error_type: collocation
    explanation: "A part “accounts for” or “makes up” a share of the whole. “Consisted of” works the other way: the whole consists of its parts."
