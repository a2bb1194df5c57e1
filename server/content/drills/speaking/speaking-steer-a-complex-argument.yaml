id: speaking-steer-a-complex-argument
title: Steer a complex argument
criterion: speaking_fluency_and_coherence
band: 8
minutes: 10
summary: Concede, qualify and question an idea without losing your thread.
introduction: These exchanges are from the end of Part 3. Several options sound fluent, so check the logic of each.
option_lists:
  moves:
    title: The candidate's move
    options:
      - Withdrawing an earlier claim
      - Separating two senses of a word
      - Conceding, then outweighing
      - Arguing from a parallel case
      - Doubting a supposed fact
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 7
    prompt: |-
      Examiner: Will printed newspapers disappear?
      Candidate: I expect so. ___, people said that about vinyl records, and they're still selling well.
    options:
      - In which case
      - What's more
      - Then again
      - After all
    answer: C
    error_type: linking_device
    explanation: “Then again” introduces a second thought that weakens the first. “After all” would support the prediction, but records are “still selling well”, which counts against it.
  - id: q2
    question_type: matching_features
    difficulty_band: 7.5
    prompt: |-
      Identify the candidate's move.
      Examiner: Why have people become less polite?
      Candidate: Every generation makes that complaint. I suspect we've simply forgotten how rude people used to be.
    option_list: moves
    answer: E
    error_type: unclear_position
    explanation: 'The question takes it as a fact that politeness has declined, and the candidate doubts it. Nothing is conceded: the complaint is mentioned only to dismiss it.'
  - id: q3
    question_type: matching_features
    difficulty_band: 8
    prompt: |-
      Identify the candidate's move.
      Examiner: Is ambition healthy?
      Candidate: Wanting to do better than you did last year, certainly. Wanting to do better than everyone you know, far less so.
    option_list: moves
    answer: B
    error_type: unclear_position
    explanation: The candidate splits “ambition” into two kinds and judges each. It may sound like a concession, but neither half is said to outweigh the other.
  - id: q4
    question_type: matching_features
    difficulty_band: 8
    prompt: |-
      Identify the candidate's move.
      Examiner: Should libraries have to make a profit?
      Candidate: Well, nobody asks that of street lighting, and we all seem happy to pay for it.
    option_list: moves
    answer: D
    error_type: unclear_position
    explanation: Street lighting is a similar public service, so the same rule should apply. The candidate answers “no” to the question, but does not claim that it rests on a false fact.
  - id: q5
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      Examiner: So you think talent is overrated?
      Candidate: Practice counts for far more. ___ talent is irrelevant, just that it won't get you far on its own.
    options:
      - That's not to say
      - Suffice it to say
      - It goes without saying
      - That is to say
    answer: A
    error_type: linking_device
    explanation: “That's not to say” blocks a conclusion that is too strong, and “just that” gives the weaker one. “That is to say” would claim that talent really is irrelevant.
  - id: q6
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      Examiner: Has the internet changed what people consider worth remembering?
      Which reply answers exactly this question?
    options:
      - Yes, it's handed us some ingenious tools for memorising things.
      - Yes, we now prize knowing where to look over the facts themselves.
      - Yes, every embarrassing moment is now preserved for ever.
      - Yes, our memories have grown markedly weaker through sheer lack of use.
    answer: B
    error_type: off_topic
    explanation: The question is about what people value, and “prize” answers that. Weaker memories are about our ability to remember, which is a different question.
  - id: q7
    question_type: multiple_choice
    difficulty_band: 8.5
    prompt: |-
      Candidate: Fines can backfire, because people start treating them as a price.
      Which TWO sentences develop this exact reasoning?
    options:
      - Once you've paid, you feel you've bought the right.
      - People resent them and lose trust in officials.
      - Collecting them can cost more than they bring in.
      - Some firms simply budget for parking tickets.
      - Most offenders assume they'll never be caught.
    answers:
      - A
      - D
    error_type: underdeveloped_idea
    explanation: Buying a right and budgeting for tickets both show a fine becoming a normal cost. Lost trust is another way that fines can fail, but it is not the reason given.
  - id: q8
    question_type: sentence_completion
    difficulty_band: 8
    prompt: |-
      Type one of these words: least, less, only, merely.
      Examiner: Is it worth learning to cook?
      Candidate: Absolutely. There are many reasons, not ___ of which is the money you save.
    accepted_answers:
      - least
    max_word_count: 1
    error_type: linking_device
    explanation: “Not least of which” picks out one important reason among several. “Not only” is common, but it cannot be followed by “of which”.
  - id: q9
    question_type: single_choice
    difficulty_band: 8.5
    prompt: |-
      Candidate: People say that tourism preserves local crafts, and that it creates secure jobs. I'll give them the first, but the second is wishful thinking, and that's the one that wins votes.
      According to the candidate, what wins votes?
    options:
      - The claim about traditional skills
      - The claim about dependable employment
      - The growth in visitor numbers
      - The habit of admitting doubts
    answer: B
    error_type: referencing
    explanation: “That's the one” points to “the second”, the claim about secure jobs. “I'll give them the first” accepts the claim about crafts and then leaves it behind.
  - id: q10
    question_type: single_choice
    difficulty_band: 9
    prompt: |-
      Examiner: Are school rankings useful?
      Candidate: Only ___ they tell you who passes exams. On everything else they're silent.
    options:
      - insofar as
      - notwithstanding that
      - so that
      - in the event that
    answer: A
    error_type: linking_device
    explanation: “Only insofar as” limits a claim to one respect, and the next sentence confirms the limit. “In the event that” means “if something happens”, which is not a limit of this kind.
