id: speaking-answer-then-add
title: Answer, then add a reason
criterion: speaking_fluency_and_coherence
band: 5
minutes: 7
summary: Answer the question that was asked, and join on one more idea.
introduction: These exchanges are from Part 1. A good reply answers the question first, then adds something new.
option_lists:
  endings:
    title: Endings
    options:
      - so I only get there twice a year.
      - because I can't think when it's noisy.
      - such as pasta or fried rice.
      - but I gave it up when I hurt my knee.
      - and she still teaches there now.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 4
    prompt: |-
      Examiner: Who do you live with?
      Which reply answers the question?
    options:
      - With my parents and my little brother.
      - Yes, I really enjoy living there.
      - In a small flat near the station.
      - For about five years now.
    answer: A
    error_type: off_topic
    explanation: “Who” asks about people. “In a small flat” is on the same topic, but it answers “where”.
  - id: q2
    question_type: single_choice
    difficulty_band: 4.5
    prompt: |-
      Examiner: Do you like winter?
      Candidate: Not really, ___ I hate being cold.
    options:
      - because
      - but
      - although
      - or
    answer: A
    error_type: linking_device
    explanation: Hating the cold is the reason for the answer, so use “because”. “But” needs an opposite idea, and these two ideas agree.
  - id: q3
    question_type: single_choice
    difficulty_band: 5
    prompt: |-
      Examiner: Do you enjoy reading?
      Candidate: Yes, I do.
      Which next sentence adds new information?
    options:
      - I like reading because I like to read.
      - I usually read crime novels on the train.
      - So my answer to that question is yes.
      - Reading is something that I enjoy.
    answer: B
    error_type: underdeveloped_idea
    explanation: “Crime novels on the train” tells the examiner what you read and where. “Because I like to read” sounds like a reason, but it only repeats the answer.
  - id: q4
    question_type: sentence_endings
    difficulty_band: 4.5
    prompt: |-
      Examiner: Can you cook?
      Candidate: I can make a few simple dishes, …
    option_list: endings
    answer: C
    error_type: linking_device
    explanation: “Such as” gives examples of the simple dishes. The ending with “because” gives a reason, but noise has nothing to do with these dishes.
  - id: q5
    question_type: sentence_endings
    difficulty_band: 5
    prompt: |-
      Examiner: Do you play any sport?
      Candidate: I used to play volleyball, …
    option_list: endings
    answer: D
    error_type: linking_device
    explanation: “Used to” means that you have stopped, and “but I gave it up” explains the change. The endings with “there” need a place, and none is named.
  - id: q6
    question_type: sentence_endings
    difficulty_band: 5
    prompt: |-
      Examiner: Do you often visit your home town?
      Candidate: It's nine hours away by coach, …
    option_list: endings
    answer: A
    error_type: linking_device
    explanation: '“So” gives the result of the long journey: few visits. “She still teaches there” fails because no woman has been mentioned.'
  - id: q7
    question_type: single_choice
    difficulty_band: 5
    prompt: |-
      Examiner: Do you commute?
      You do not know the word “commute”. What is the best thing to say?
    options:
      - Commute, er, commute… yes, maybe.
      - Sorry, my English is not very good.
      - Sorry, what does “commute” mean?
      - Please give me a different question.
    answer: C
    error_type: hesitation
    explanation: A short, direct question keeps the conversation moving. Guessing with “yes, maybe” leaves you with nothing more to say.
  - id: q8
    question_type: multiple_choice
    difficulty_band: 5.5
    prompt: |-
      Examiner: Do you prefer shopping online or in shops?
      Candidate: Online, definitely.
      Which TWO sentences support this answer?
    options:
      - It saves me a trip into town.
      - I need to touch things before I buy.
      - My cousin works in a big shoe shop.
      - My parcels often arrive damaged.
      - I can compare prices in seconds.
    answers:
      - A
      - E
    error_type: underdeveloped_idea
    explanation: Saving a trip and comparing prices are reasons to prefer online shopping. Damaged parcels are on the topic, but they are a reason against it.
  - id: q9
    question_type: sentence_completion
    difficulty_band: 5.5
    prompt: |-
      Type one of these words: also, instead, finally.
      Examiner: Do you drive to work?
      Candidate: No, I've sold my car. I cycle ___.
    accepted_answers:
      - instead
    max_word_count: 1
    error_type: linking_device
    explanation: “Instead” shows that cycling has replaced driving. “Also” would mean that the candidate does both.
  - id: q10
    question_type: single_choice
    difficulty_band: 6
    prompt: |-
      Examiner: Will you stay in this city after you graduate?
      Candidate: I hope ___. I love it here, and all my friends are nearby.
    options:
      - it
      - not
      - so
      - that
    answer: C
    error_type: referencing
    explanation: “I hope so” means “I hope I will stay” without repeating the question. English does not use “I hope it” in this way.
