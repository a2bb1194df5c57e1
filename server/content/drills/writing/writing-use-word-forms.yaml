id: writing-use-word-forms
title: Use the right form of a word
criterion: writing_lexical_resource
band: 5
minutes: 7
summary: Choose between noun, verb, adjective and adverb.
introduction: Look at the words on each side of the gap. They show which form you need. Spelling counts.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 4
    prompt: Fruit and vegetables are part of a ___ diet.
    options:
      - healthy
      - healthiness
      - heal
      - healthily
    answer: A
    error_type: word_form
    explanation: The word describes “diet”, so use the adjective “healthy”. “Healthily” describes a verb, as in “eat healthily”.
  - id: q2
    question_type: sentence_completion
    difficulty_band: 4.5
    prompt: |-
      Type the correct form of “educate”.
      Every child has the right to a good ___.
    accepted_answers:
      - education
    max_word_count: 1
    error_type: word_form
    explanation: After “a good” we need the noun “education”. “Educated” is an adjective.
  - id: q3
    question_type: single_choice
    difficulty_band: 4.5
    prompt: There is a big ___ between city life and village life.
    options:
      - differing
      - differ
      - difference
      - different
    answer: C
    error_type: word_form
    explanation: “A big” is followed by a noun, “difference”. “Different” sounds similar but is an adjective.
  - id: q4
    question_type: sentence_completion
    difficulty_band: 5
    prompt: |-
      Type the correct form of “care”.
      To avoid accidents, people should drive ___ near schools.
    accepted_answers:
      - carefully
    max_word_count: 1
    error_type: word_form
    explanation: The word tells us how to drive, so use the adverb “carefully”, with a double l. “Careful” is an adjective.
  - id: q5
    question_type: sentence_completion
    difficulty_band: 5
    prompt: |-
      Type the correct form of “decide”.
      Choosing a career is a difficult ___.
    accepted_answers:
      - decision
    max_word_count: 1
    error_type: word_form
    explanation: “A difficult” needs a singular noun, “decision”. The second d of “decide” changes to s.
  - id: q6
    question_type: single_choice
    difficulty_band: 5
    prompt: Students need to work hard if they want to ___.
    options:
      - successful
      - successfully
      - success
      - succeed
    answer: D
    error_type: word_form
    explanation: After “want to” we need the verb “succeed”. “Success” is the noun.
  - id: q7
    question_type: multiple_choice
    difficulty_band: 5
    prompt: |-
      Which TWO words can fill the gap?
      The new railway will be very ___ to local people.
    options:
      - benefit
      - beneficial
      - usefulness
      - helpfully
      - useful
    answers:
      - B
      - E
    error_type: word_form
    explanation: "After “be very” we need an adjective: “useful” or “beneficial”. “Benefit” is a noun or a verb."
  - id: q8
    question_type: sentence_completion
    difficulty_band: 5.5
    prompt: |-
      Add a prefix to “legal” to make its opposite. Type the whole word.
      It is ___ to drive without a licence.
    accepted_answers:
      - illegal
    max_word_count: 1
    error_type: word_form
    explanation: The opposite of “legal” is “illegal”, with a double l. “Unlegal” is not a word.
  - id: q9
    question_type: single_choice
    difficulty_band: 6
    prompt: Tourism has brought rapid ___ growth to the island.
    options:
      - economical
      - economic
      - economically
      - economics
    answer: B
    error_type: word_form
    explanation: “Economic” means “connected with the economy”. “Economical” means “not wasting money or fuel”.
  - id: q10
    question_type: sentence_completion
    difficulty_band: 6
    prompt: |-
      Type the verb made from “wide”.
      The council plans to ___ the road so that buses can use it.
    accepted_answers:
      - widen
    max_word_count: 1
    error_type: word_form
    explanation: Add -en to make the verb “widen”, which means “make wider”. “Width” is the noun.
