id: speaking-follow-the-moving-stress
title: Follow the moving stress
criterion: speaking_pronunciation
band: 6
minutes: 7
summary: See how endings and meaning change the way words are said.
introduction: Say each word or sentence aloud before you answer. CAPITALS show the main stress.
option_lists:
  syllables:
    title: Main stress
    options:
      - First syllable
      - Second syllable
      - Third syllable
      - Fourth syllable
items:
  - id: q1
    question_type: matching_features
    difficulty_band: 5.5
    prompt: |-
      Candidate: My parents spent a lot on my education.
      Where is the main stress in “ed-u-ca-tion”?
    option_list: syllables
    answer: C
    error_type: word_stress
    explanation: 'The main stress comes just before “-tion”: ed-u-CA-tion. It is on the first syllable only in the verb, ED-u-cate.'
  - id: q2
    question_type: matching_features
    difficulty_band: 6
    prompt: |-
      Candidate: I'm hoping to study architecture.
      Where is the main stress in “ar-chi-tec-ture”?
    option_list: syllables
    answer: A
    error_type: word_stress
    explanation: Say AR-chi-tec-ture, with the same stress as AR-chi-tect. The ending does not pull the stress to “tec”.
  - id: q3
    question_type: matching_features
    difficulty_band: 6
    prompt: |-
      Candidate: There's been a lot of development in my area.
      Where is the main stress in “de-vel-op-ment”?
    option_list: syllables
    answer: B
    error_type: word_stress
    explanation: Say de-VEL-op-ment. The ending “-ment” leaves the stress where it is in de-VEL-op, so “op” stays weak.
  - id: q4
    question_type: single_choice
    difficulty_band: 6.5
    prompt: |-
      Candidate: I record my runs on an app, and yesterday I broke my own record.
      How is “record” stressed each time?
    options:
      - re-CORD in both places
      - REC-ord, then re-CORD
      - re-CORD, then REC-ord
      - REC-ord in both places
    answer: C
    error_type: word_stress
    explanation: The first is a verb, stressed at the end, and the second is a noun, stressed at the start. The spelling is the same, but the stress is not.
  - id: q5
    question_type: single_choice
    difficulty_band: 5.5
    prompt: |-
      Candidate: No, I moved here LAST summer.
      Which question is the candidate answering?
    options:
      - Did your sister move here last summer?
      - Did you move here this summer?
      - Did you move away last summer?
      - Did you move here last winter?
    answer: B
    error_type: sentence_stress
    explanation: Stress on “last” corrects the word “this”. To correct “last winter”, the candidate would stress “summer”.
  - id: q6
    question_type: multiple_choice
    difficulty_band: 6
    prompt: |-
      Examiner: What do you have in the morning?
      Candidate: A glass of milk and some toast.
      Which TWO words are normally weak in this reply?
    options:
      - milk
      - toast
      - of
      - and
      - glass
    answers:
      - C
      - D
    error_type: sentence_stress
    explanation: “Of” and “and” only join the ideas, so they are short and quiet. “Glass” may seem less important than “milk”, but nouns keep their stress.
  - id: q7
    question_type: single_choice
    difficulty_band: 6
    prompt: |-
      Candidate: I had a bad cough last week.
      Which word ends with the same sound as “cough”?
    options:
      - dog
      - though
      - both
      - safe
    answer: D
    error_type: minimal_pair
    explanation: The “gh” in “cough” is an “f” sound, like the end of “safe”. In “though”, the same letters are silent.
  - id: q8
    question_type: single_choice
    difficulty_band: 6.5
    prompt: A candidate is talking about clothes. In which pair do the two words sound exactly the same?
    options:
      - suit, suite
      - loose, lose
      - collar, colour
      - waist, waste
    answer: D
    error_type: minimal_pair
    explanation: “Waist” and “waste” are said alike. “Loose” ends in an “s” sound, while “lose” ends in a “z” sound.
  - id: q9
    question_type: short_answer
    difficulty_band: 6
    prompt: |-
      Candidate: I applied, prepared, practised and finally succeeded.
      Which verb ends in a “t” sound?
    accepted_answers:
      - practised
      - practiced
    max_word_count: 1
    error_type: word_ending
    explanation: “Practise” ends in an “s” sound with no voice, so “-ed” becomes “t”. “Applied” and “prepared” end in “d”, and “succeeded” adds a syllable.
  - id: q10
    question_type: short_answer
    difficulty_band: 7
    prompt: |-
      Candidate: My brother writes articles, takes photos, manages a team and drives the van.
      In which verb does the “-s” or “-es” ending add a syllable?
    accepted_answers:
      - manages
    max_word_count: 1
    error_type: word_ending
    explanation: '“Manage” ends in a “j” sound, so it gains a syllable: MAN-a-jiz. In “writes” and “drives”, the “e” is silent.'
