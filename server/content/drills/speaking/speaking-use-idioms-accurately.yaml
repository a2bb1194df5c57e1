id: speaking-use-idioms-accurately
title: Use idioms accurately
criterion: speaking_lexical_resource
band: 7
minutes: 8
summary: Get both the words and the meaning of less common phrases right.
introduction: An idiom helps only when every word is right and it fits the situation.
option_lists:
  meanings:
    title: Meanings
    options:
      - It was too difficult for me.
      - I had to learn very fast.
      - I was treated unfairly.
      - I had to start again.
      - I lost my nerve.
      - I became bored.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 6
    prompt: |-
      Examiner: Do you go to the theatre much?
      Candidate: Only once in a blue ___. The last time was four years ago.
    options:
      - season
      - sky
      - moon
      - night
    answer: C
    error_type: collocation
    explanation: “Once in a blue moon” means very rarely. “Blue sky” is a common pair of words, but it is not part of this idiom.
  - id: q2
    question_type: matching_features
    difficulty_band: 7
    prompt: |-
      What does the candidate mean?
      Candidate: I'd signed up for a parachute jump, but on the day I got cold feet.
    option_list: meanings
    answer: E
    error_type: word_choice
    explanation: To “get cold feet” is to become too afraid to do what you planned. It is about fear, not about how difficult the task is.
  - id: q3
    question_type: matching_features
    difficulty_band: 7
    prompt: |-
      What does the candidate mean?
      Candidate: I joined the evening class, but I was soon out of my depth.
    option_list: meanings
    answer: A
    error_type: word_choice
    explanation: If you are “out of your depth”, you lack the knowledge to manage. It does not say that you learned quickly.
  - id: q4
    question_type: matching_features
    difficulty_band: 6.5
    prompt: |-
      What does the candidate mean?
      Candidate: My tutor read the plan, and after that it was back to square one.
    option_list: meanings
    answer: D
    error_type: word_choice
    explanation: “Back to square one” means back to the beginning. The tutor rejected the plan, but nothing says that this was unfair.
  - id: q5
    question_type: single_choice
    difficulty_band: 7
    prompt: |-
      Examiner: How did you feel when your team lost?
      Candidate: ___ disappointed. We'd trained all year.
    options:
      - Sourly
      - Strongly
      - Heavily
      - Bitterly
    answer: D
    error_type: collocation
    explanation: “Bitterly” is a usual partner of “disappointed”. “Strongly” goes with opinions, as in “strongly opposed”.
  - id: q6
    question_type: sentence_completion
    difficulty_band: 7
    prompt: |-
      Type the correct form of the word in brackets.
      Examiner: Why do people avoid buying old houses?
      Candidate: Mostly because they need so much ___ (maintain).
    accepted_answers:
      - maintenance
      - maintaining
    max_word_count: 1
    error_type: word_form
    explanation: The usual noun is “maintenance”. Its spelling changes in the middle, so “maintainance” is wrong.
  - id: q7
    question_type: sentence_completion
    difficulty_band: 7
    prompt: |-
      Complete the idiom.
      Examiner: Why do some students take two jobs?
      Candidate: Rents are so high that it's the only way to make ends ___.
    accepted_answers:
      - meet
    max_word_count: 1
    error_type: collocation
    explanation: To “make ends meet” is to have just enough money to live on. “Meat” has the same sound, but it is a different word.
  - id: q8
    question_type: multiple_choice
    difficulty_band: 7.5
    prompt: |-
      Examiner: What do you admire about your grandmother?
      Candidate: She's so ___.
      Which TWO adjectives are praise?
    options:
      - opinionated
      - thrifty
      - stingy
      - resourceful
      - condescending
    answers:
      - B
      - D
    error_type: word_choice
    explanation: “Thrifty” means wisely careful with money, and “resourceful” means good at solving problems. “Stingy” is also about spending little, but it is a criticism.
  - id: q9
    question_type: single_choice
    difficulty_band: 7.5
    prompt: |-
      Examiner: Why are some new buildings so badly made?
      Candidate: Developers ___ to save money, using cheaper materials and skipping checks.
    options:
      - cut corners
      - cut their losses
      - go the extra mile
      - break even
    answer: A
    error_type: word_choice
    explanation: To “cut corners” is to do a job badly to save time or money. To “cut your losses” is to stop a failing project before it costs more.
  - id: q10
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      Examiner: Why was that song so popular?
      Candidate: It's about leaving home, and that ___ a chord with a lot of young people.
    options:
      - rang
      - pulled
      - struck
      - played
    answer: C
    error_type: collocation
    explanation: To “strike a chord with” people is to match their own feelings. “Ring” belongs to another idiom, “ring a bell”, which means to sound familiar.
