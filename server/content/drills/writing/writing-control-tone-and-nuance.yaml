id: writing-control-tone-and-nuance
title: Control tone and shades of meaning
criterion: writing_lexical_resource
band: 8
minutes: 10
summary: Separate close synonyms and keep an academic tone.
introduction: Choose the word with exactly the right meaning, attitude and level of formality.
option_lists:
  verbs:
    title: Verbs
    options:
      - exacerbate
      - obviate
      - corroborate
      - flout
      - flaunt
      - mitigate
      - refute
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 7
    prompt: Which sentence suits an academic essay, being neither casual nor inflated?
    options:
      - The policy has pretty much failed to reduce inflation.
      - The said policy has failed to effectuate lower inflation.
      - The policy has largely failed to curb inflation.
      - The policy has not done a whole lot to curb inflation.
    answer: C
    error_type: register
    explanation: “Largely failed to curb” is formal, exact and calm. “Pretty much” and “a whole lot” are conversational, while “the said” and “effectuate” belong in legal documents.
  - id: q2
    question_type: matching_features
    difficulty_band: 7.5
    prompt: Cutting bus routes would only ___ the isolation that villagers already feel.
    option_list: verbs
    answer: A
    error_type: word_choice
    explanation: To “exacerbate” a problem is to make it worse. “Mitigate” means the opposite.
  - id: q3
    question_type: matching_features
    difficulty_band: 8.5
    prompt: A bridge would ___ the need for a ferry altogether.
    option_list: verbs
    answer: B
    error_type: word_choice
    explanation: To “obviate” a need is to remove it. “Mitigate” means only to reduce harm, so it does not fit “altogether”.
  - id: q4
    question_type: matching_features
    difficulty_band: 8
    prompt: Two later studies ___ these findings, so we can now be confident of them.
    option_list: verbs
    answer: C
    error_type: word_choice
    explanation: To “corroborate” findings is to support them with more evidence. To “refute” them would be to prove them wrong.
  - id: q5
    question_type: matching_features
    difficulty_band: 8
    prompt: Some drivers openly ___ the speed limit, knowing that they will not be fined.
    option_list: verbs
    answer: D
    error_type: word_choice
    explanation: To “flout” a rule is to break it openly. “Flaunt” looks similar but means to show something off.
  - id: q6
    question_type: multiple_choice
    difficulty_band: 8
    prompt: |-
      Which TWO adjectives show that the writer approves?
      The council has been ___ in its use of public money.
    options:
      - parsimonious
      - miserly
      - prudent
      - judicious
      - profligate
    answers:
      - C
      - D
    error_type: word_choice
    explanation: “Prudent” and “judicious” praise good judgement. “Miserly” and “parsimonious” criticise spending too little, and “profligate” means wasteful.
  - id: q7
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      Choose the word that suggests the stated reason was not the real one.
      The library was closed, ___ for repairs.
    options:
      - ostensibly
      - predominantly
      - inadvertently
      - manifestly
    answer: A
    error_type: word_choice
    explanation: “Ostensibly” means “according to what is claimed” and signals doubt. “Manifestly” would mean that the reason was obviously true.
  - id: q8
    question_type: sentence_completion
    difficulty_band: 8
    prompt: |-
      Type the negative adjective made from “precedent”.
      The city is growing at an ___ rate: nothing like it has been seen before.
    accepted_answers:
      - unprecedented
    max_word_count: 1
    error_type: word_form
    explanation: Something that has never happened before is “unprecedented”. The word needs both un- and -ed.
  - id: q9
    question_type: sentence_completion
    difficulty_band: 8
    prompt: |-
      Type the noun made from “deter”.
      There is little evidence that long sentences act as a ___ to crime.
    accepted_answers:
      - deterrent
    max_word_count: 1
    error_type: word_form
    explanation: A thing that discourages people is “a deterrent”, with a double r. “Deterrence” is the general effect and is normally uncountable.
  - id: q10
    question_type: single_choice
    difficulty_band: 8.5
    prompt: Refusing to fund the service is ___ to closing it.
    options:
      - congruent
      - paramount
      - synonymous
      - tantamount
    answer: D
    error_type: collocation
    explanation: “Tantamount to” means “having the same bad effect as”. “Synonymous” is close in meaning but is followed by “with”.
