id: speaking-use-natural-phrases
title: Use natural spoken phrases
criterion: speaking_lexical_resource
band: 6
minutes: 7
summary: Choose phrasal verbs, word forms and paraphrases that suit a conversation.
introduction: These exchanges are about work, study and friends. Choose what a natural speaker would say.
option_lists:
  verbs:
    title: Phrasal verbs
    options:
      - turned down
      - fell out
      - took over
      - dropped out
      - put up
      - caught up
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 5
    prompt: |-
      Examiner: Why did you take a summer job?
      Candidate: I wanted to ___ some experience before graduating.
    options:
      - win
      - make
      - reach
      - gain
    answer: D
    error_type: collocation
    explanation: You “gain” experience. You “win” a prize or a match, where there is a competition.
  - id: q2
    question_type: matching_features
    difficulty_band: 6
    prompt: |-
      Examiner: Do you ever argue with friends?
      Candidate: Rarely, but I once ___ with my flatmate over money, and we didn't speak for a month.
    option_list: verbs
    answer: B
    error_type: word_choice
    explanation: To “fall out with” someone is to quarrel and stop being friendly. “Put up with” means to accept something annoying without complaining.
  - id: q3
    question_type: matching_features
    difficulty_band: 6
    prompt: |-
      Examiner: Have you ever made a difficult decision?
      Candidate: Yes, I ___ a job offer in Dubai because I didn't want to leave home.
    option_list: verbs
    answer: A
    error_type: word_choice
    explanation: To “turn down” an offer is to refuse it. “Drop out” means to leave something that you have started, and it needs “of”.
  - id: q4
    question_type: matching_features
    difficulty_band: 6
    prompt: |-
      Examiner: Are you still in touch with school friends?
      Candidate: Yes, I ___ with two of them over coffee last week and heard all their news.
    option_list: verbs
    answer: F
    error_type: word_choice
    explanation: To “catch up with” someone is to share news after some time apart. “Fell out with” fits the grammar, but this meeting was friendly.
  - id: q5
    question_type: single_choice
    difficulty_band: 5.5
    prompt: |-
      Examiner: Where do you live?
      Which reply sounds most natural in the test?
    options:
      - I reside in a small flat near the centre.
      - In a small flat on the edge of town.
      - My place of residence is a small flat.
      - I inhabit a flat in the suburbs.
    answer: B
    error_type: register
    explanation: “On the edge of town” is exact and conversational. “Reside” and “place of residence” belong in official documents, and “inhabit” is used of animals or whole populations.
  - id: q6
    question_type: single_choice
    difficulty_band: 6
    prompt: |-
      A candidate has forgotten the word “deadline”.
      Which paraphrase gives its meaning?
    options:
      - the day a new project gets started
      - the length of time a job takes
      - the list of things you have to do
      - the date you have to finish something by
    answer: D
    error_type: word_choice
    explanation: A deadline is the latest time for finishing something. It is a point in time, not “the length of time a job takes”.
  - id: q7
    question_type: sentence_completion
    difficulty_band: 6
    prompt: |-
      Type the correct form of the word in brackets.
      Examiner: What makes a good colleague?
      Candidate: Someone who's ___ (rely), so you know the work will get done.
    accepted_answers:
      - reliable
    max_word_count: 1
    error_type: word_form
    explanation: A “reliable” person is someone you can trust. “Reliant” is also an adjective, but it means depending on others.
  - id: q8
    question_type: multiple_choice
    difficulty_band: 6.5
    prompt: |-
      Examiner: How is your course going?
      Candidate: Quite well. I've made ___ this term.
      Which TWO phrases fit the gap?
    options:
      - my very best
      - a great deal of progress
      - some useful research
      - three difficult exams
      - a real effort
    answers:
      - B
      - E
    error_type: collocation
    explanation: You “make” progress and “make” an effort. You “do” research, “do” your best and “take” exams.
  - id: q9
    question_type: single_choice
    difficulty_band: 6.5
    prompt: |-
      Examiner: Are you good with money?
      Candidate: I think so. I'm quite ___, so I never buy things I can't afford.
    options:
      - sensible
      - sensitive
      - valuable
      - economic
    answer: A
    error_type: word_choice
    explanation: A “sensible” person makes wise, practical choices. “Economic” is about the economy; a person who spends little is “economical”.
  - id: q10
    question_type: sentence_completion
    difficulty_band: 7
    prompt: |-
      Complete the idiom with a part of the body.
      Examiner: How did you study at school?
      Candidate: We had to learn long lists of dates by ___ and repeat them from memory.
    accepted_answers:
      - heart
    max_word_count: 1
    error_type: collocation
    explanation: To learn something “by heart” is to memorise it exactly. “Head” seems more logical, but the idiom is fixed.
