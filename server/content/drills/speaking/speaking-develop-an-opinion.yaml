id: speaking-develop-an-opinion
title: Develop an opinion
criterion: speaking_fluency_and_coherence
band: 7
minutes: 9
summary: Support, limit and connect your points in Part 3.
introduction: These exchanges are from Part 3. Follow each candidate's reasoning closely.
option_lists:
  endings:
    title: Endings
    options:
      - otherwise they'll simply carry on driving.
      - whereas in a village everyone knows your business.
      - provided that you can afford to go out and enjoy it.
      - which is why so many families end up moving out.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 6
    prompt: |-
      Examiner: Why do some adults go back to studying?
      Which opening best suits this general question?
    options:
      - Often it's because their whole industry has changed.
      - I'm studying now because I need a visa.
      - It's hard to study while raising children.
      - Adults should certainly be encouraged to study.
    answer: A
    error_type: off_topic
    explanation: The question asks for the reasons of people in general, and a changing industry is one. The reply about a visa gives a reason, but only for the candidate.
  - id: q2
    question_type: single_choice
    difficulty_band: 6.5
    prompt: |-
      Examiner: Are open-plan offices a good idea?
      Candidate: They do make it easier to share ideas. ___, I can see why some people find them distracting.
    options:
      - Better still
      - To put it another way
      - For instance
      - Having said that
    answer: D
    error_type: linking_device
    explanation: “Having said that” turns to the other side of your own argument. “To put it another way” would repeat the same idea in new words.
  - id: q3
    question_type: sentence_endings
    difficulty_band: 6.5
    prompt: |-
      Examiner: What attracts people to cities?
      Candidate: Privacy, partly. You can be completely anonymous, …
    option_list: endings
    answer: B
    error_type: linking_device
    explanation: “Whereas” contrasts privacy in a city with the lack of it in a village. “Which is why families move out” would turn an attraction into a reason to leave.
  - id: q4
    question_type: sentence_endings
    difficulty_band: 7
    prompt: |-
      Examiner: Are city centres good places for children?
      Candidate: Not really. There's hardly any space to play, …
    option_list: endings
    answer: D
    error_type: linking_device
    explanation: “Which is why” gives the result of having no space. The ending with “whereas” contrasts privacy, and this sentence is not about privacy.
  - id: q5
    question_type: sentence_endings
    difficulty_band: 7
    prompt: |-
      Examiner: How can cities cut pollution?
      Candidate: Commuters need a cheap, reliable alternative, …
    option_list: endings
    answer: A
    error_type: linking_device
    explanation: “Otherwise” says what will happen if commuters do not get that alternative. “Provided that” also deals with a condition, but going out for fun is a different subject.
  - id: q6
    question_type: single_choice
    difficulty_band: 7
    prompt: |-
      Examiner: Do prizes motivate children?
      Candidate: Only in the short term.
      Which example supports the whole of this claim?
    options:
      - My nephew has never cared about prizes.
      - My nephew read daily until the stickers ran out.
      - My niece works much harder when there's a prize.
      - My niece won a medal at six and has trained ever since.
    answer: B
    error_type: underdeveloped_idea
    explanation: Reading that stops with the stickers shows both the effect and its end. Working harder for a prize shows the effect, but not that it is short.
  - id: q7
    question_type: single_choice
    difficulty_band: 7
    prompt: |-
      Candidate: Museums are too… they don't… I mean, the way they…
      The candidate has lost the sentence. Which continuation gets the argument moving again?
    options:
      - Well, that's a very interesting question to consider.
      - Sorry, my grammar was wrong. Museums is, are…
      - You know, it's sort of like that kind of thing.
      - Put simply, there's nothing to touch.
    answer: D
    error_type: hesitation
    explanation: “Put simply” drops the broken sentence and states the point. Calling the question interesting only delays the answer, and it sounds odd after you have begun.
  - id: q8
    question_type: multiple_choice
    difficulty_band: 7.5
    prompt: |-
      Examiner: Should homework be banned in primary schools?
      Which TWO replies take a side?
    options:
      - It has its uses, but not enough to keep it.
      - Tempting as that is, it'd be going too far.
      - Some would say that a ban is long overdue.
      - Teachers swear by it, whereas a lot of parents loathe it.
      - There's a strong case to be made either way.
    answers:
      - A
      - B
    error_type: unclear_position
    explanation: “Not enough to keep it” supports a ban, and “going too far” opposes one. “Some would say” sounds firm, but it only reports other people's view.
  - id: q9
    question_type: sentence_completion
    difficulty_band: 7
    prompt: |-
      Type one of these words: former, latter, last, other.
      Examiner: Which matters more in a job, salary or satisfaction?
      Candidate: The ___, definitely. No amount of money makes up for being miserable.
    accepted_answers:
      - latter
    max_word_count: 1
    error_type: referencing
    explanation: “The latter” is the second of two things, here satisfaction. “The former” would mean salary, which the next sentence rejects.
  - id: q10
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      Examiner: Do teenagers spend too long on their phones?
      Candidate: They do, and so do their parents, ___.
    options:
      - for all that
      - on that account
      - for that matter
      - as the case may be
    answer: C
    error_type: linking_device
    explanation: “For that matter” adds that the same is true of someone else. “On that account” means “for that reason”, and the candidate is not giving a cause.
