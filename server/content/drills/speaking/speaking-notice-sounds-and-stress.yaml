id: speaking-notice-sounds-and-stress
title: Notice sounds and stress
criterion: speaking_pronunciation
band: 5
minutes: 6
summary: Find the strong syllable, the vowel and the ending in everyday words.
introduction: Say each word aloud before you answer. CAPITALS show stress.
option_lists:
  endings:
    title: Sound of “-ed”
    options:
      - A “t” sound, as in “looked”
      - A “d” sound, as in “called”
      - An extra syllable, as in “needed”
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 4
    prompt: |-
      Candidate: I have a banana for breakfast.
      Where is the stress in “banana”?
    options:
      - BA-na-na
      - ba-NA-na
      - ba-na-NA
    answer: B
    error_type: word_stress
    explanation: 'The middle syllable is long and strong: ba-NA-na. The first and last have the same letter “a”, but they are weak.'
  - id: q2
    question_type: single_choice
    difficulty_band: 5
    prompt: |-
      Candidate: My sister works in a hotel near the station.
      Which word is stressed on its second syllable?
    options:
      - sister
      - station
      - hotel
    answer: C
    error_type: word_stress
    explanation: Say ho-TEL. Most two-syllable nouns start strongly, like SIS-ter and STA-tion, but “hotel” does not.
  - id: q3
    question_type: single_choice
    difficulty_band: 4.5
    prompt: |-
      Candidate: I live with my aunt.
      Which word has the same vowel sound as “live” in this sentence?
    options:
      - five
      - seat
      - leave
      - sit
    answer: D
    error_type: minimal_pair
    explanation: The verb “live” has the short vowel of “sit”. With the long vowel of “seat”, the examiner hears “leave”.
  - id: q4
    question_type: matching_features
    difficulty_band: 5
    prompt: |-
      Candidate: We played cards all evening.
      How does “played” end?
    option_list: endings
    answer: B
    error_type: word_ending
    explanation: '“Play” ends in a vowel sound, so “-ed” is just “d”. The word has one syllable: do not say “play-id”.'
  - id: q5
    question_type: matching_features
    difficulty_band: 5
    prompt: |-
      Candidate: As a child, I wanted to be a pilot.
      How does “wanted” end?
    option_list: endings
    answer: C
    error_type: word_ending
    explanation: 'After a “t” sound, “-ed” is a new syllable: WANT-id. With only a “t” at the end, it sounds like the present tense.'
  - id: q6
    question_type: matching_features
    difficulty_band: 5.5
    prompt: |-
      Candidate: I washed the car on Sunday.
      How does “washed” end?
    option_list: endings
    answer: A
    error_type: word_ending
    explanation: '“Sh” is made without the voice, so “-ed” becomes “t”: “washt”. The spelling has a “d”, but the sound does not.'
  - id: q7
    question_type: single_choice
    difficulty_band: 5
    prompt: |-
      Examiner: So you have three brothers?
      The number is wrong. Which stress corrects it?
    options:
      - No, I HAVE two brothers.
      - No, I have two BROTHERS.
      - No, I have TWO brothers.
    answer: C
    error_type: sentence_stress
    explanation: 'Stress the word that changes the information: “two”. Stress on “brothers” would correct someone who had said “sisters”.'
  - id: q8
    question_type: multiple_choice
    difficulty_band: 5.5
    prompt: |-
      Candidate: I think it's a good idea.
      Which TWO words begin with the same sound as “think”?
    options:
      - Thomas
      - thirty
      - thumb
      - these
      - sink
    answers:
      - B
      - C
    error_type: minimal_pair
    explanation: “Think”, “thirty” and “thumb” start with air passing between tongue and teeth, and no voice. “These” has the same letters, but it uses the voice.
  - id: q9
    question_type: short_answer
    difficulty_band: 5.5
    prompt: |-
      Candidate: My town needs more parks, buses and schools.
      In which word does the plural ending add a syllable?
    accepted_answers:
      - buses
    max_word_count: 1
    error_type: word_ending
    explanation: '“Bus” ends in an “s” sound, so its plural gains a syllable: BUS-iz. “Parks” and “schools” only gain one sound.'
  - id: q10
    question_type: short_answer
    difficulty_band: 6
    prompt: |-
      Candidate: I walk to work because it's good for my health.
      Which word has a letter “l” that is not pronounced?
    accepted_answers:
      - walk
    max_word_count: 1
    error_type: minimal_pair
    explanation: “Walk” rhymes with “hawk”, so its vowel, not an “l”, separates it from “work”. In “health” you do say the “l”.
