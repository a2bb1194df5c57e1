id: speaking-refine-rhythm-and-stress
title: Refine your rhythm and stress
criterion: speaking_pronunciation
band: 8
minutes: 9
summary: Handle weak forms, shifting stress and words that break the rules.
introduction: Think of relaxed, natural speech with no special emphasis, unless CAPITALS show it.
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
    difficulty_band: 7.5
    prompt: |-
      Candidate: My aunt is a successful entrepreneur.
      Where is the main stress in “entrepreneur”?
    option_list: syllables
    answer: D
    error_type: word_stress
    explanation: Say on-truh-pruh-NUR. The first syllable has a light stress, but the French ending “-eur” takes the main one.
  - id: q2
    question_type: matching_features
    difficulty_band: 8.5
    prompt: |-
      Candidate: To me, she's the epitome of hard work.
      Where is the main stress in “epitome”?
    option_list: syllables
    answer: B
    error_type: word_stress
    explanation: 'The word has four syllables: i-PIT-uh-mee. It looks as if it should sound like EP-i-sode, but the final “e” is pronounced.'
  - id: q3
    question_type: matching_features
    difficulty_band: 8
    prompt: |-
      Candidate: The traffic in our capital is infamous.
      Where is the main stress in “infamous”?
    option_list: syllables
    answer: A
    error_type: word_stress
    explanation: Say IN-fuh-mus. The word does not keep the stress or the long vowel of FA-mous.
  - id: q4
    question_type: single_choice
    difficulty_band: 8
    prompt: A candidate is talking about saving money. In which sentence must “for” keep its full vowel, like “four”?
    options:
      - I put some aside for the rent.
      - A new laptop is what I'm saving for.
      - It's for a trip to Peru.
      - I've been saving for months.
    answer: B
    error_type: sentence_stress
    explanation: A preposition at the end of a sentence keeps its full vowel, even without stress. Before a noun, as in “for months”, it is normally weak.
  - id: q5
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      Examiner: How was the driving test?
      Candidate: Well, I THOUGHT I'd passed…
      Her voice falls on “thought” and rises again at the end. What does she imply?
    options:
      - She found out later that she had failed.
      - She had expected to fail.
      - She passed, just as she expected.
      - Somebody else had passed.
    answer: A
    error_type: sentence_stress
    explanation: Stress on “thought” with a final rise contrasts her belief with the facts. If her voice only fell, it could mean “and I was right”.
  - id: q6
    question_type: multiple_choice
    difficulty_band: 8.5
    prompt: A candidate is describing a walk along the coast. In which TWO phrases is “-ed” a separate syllable?
    options:
      - a waterlogged field
      - rugged cliffs
      - a ruined castle
      - a blocked road
      - a crooked path
    answers:
      - B
      - E
    error_type: word_ending
    explanation: The adjectives RUG-id and CROOK-id break the usual rule. “Waterlogged” looks like “rugged”, but it ends in a plain “d” sound.
  - id: q7
    question_type: single_choice
    difficulty_band: 7.5
    prompt: A candidate is describing a historic site. In which pair do the two words rhyme?
    options:
      - tomb, bloom
      - comb, bomb
      - hearth, earth
      - height, weight
    answer: A
    error_type: minimal_pair
    explanation: “Tomb” has a long “oo” and a silent “b”. “Hearth” contains the letters of “earth”, but it has the vowel of “heart”.
  - id: q8
    question_type: short_answer
    difficulty_band: 7
    prompt: |-
      Candidate: The chief mechanic checked the machine and charged me nothing.
      In which word does “ch” sound like “sh”?
    accepted_answers:
      - machine
    max_word_count: 1
    error_type: minimal_pair
    explanation: “Machine” is said muh-SHEEN. “Mechanic” looks similar, but its “ch” is a “k” sound.
  - id: q9
    question_type: single_choice
    difficulty_band: 9
    prompt: |-
      One candidate says, “My tutor is Japanese.” Another says, “I love Japanese films.”
      In natural rhythm, which syllable of “Japanese” is usually strongest each time?
    options:
      - the second in both places
      - the last, then the first
      - the last, then the second
      - the first, then the last
    answer: B
    error_type: word_stress
    explanation: At the end of a phrase it is Jap-a-NESE. Just before another stress, the beat usually moves back to the first syllable, JAP-a-nese FILMS, and never to the weak middle one.
  - id: q10
    question_type: short_answer
    difficulty_band: 8
    prompt: |-
      Candidate: Take a deep breath, open your mouth and breathe out for the length of the note.
      Which word ends with the voiced “th” of “this”?
    accepted_answers:
      - breathe
    max_word_count: 1
    error_type: word_ending
    explanation: The verb “breathe” ends with the voiced sound. The nouns “breath”, “mouth” and “length” end with the “th” of “think”.
