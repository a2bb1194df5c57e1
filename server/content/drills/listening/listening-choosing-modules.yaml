id: listening-choosing-modules
title: Choosing next year’s modules
criterion: listening_distractors
band: 6.5
minutes: 7
summary: Track who thinks what as two students change their minds.
introduction: You will hear two geography students, Amy and Ross, discussing their options for next year.
script:
  part: 3
  speakers: {Amy: slt, Ross: awb}
  lines:
    - speaker: Amy
      text: Ross, have you chosen your modules? The form's due on the fourteenth.
    - speaker: Ross
      text: That was for paper forms. Online, we had until the twenty-first, and then the system broke down, so they've given us until the twenty-eighth.
    - speaker: Amy
      text: That's a relief. Are you doing Coastal Management? People say it's a lot of work.
    - speaker: Ross
      text: They do, and I'd crossed it off for that reason. Then I saw who's teaching it, and it went straight back on. Nothing would stop me now.
    - speaker: Amy
      text: What about Urban Transport? You loved that topic last year.
    - speaker: Ross
      text: It would be my first choice, if it weren't at the same time as my job. I've asked, and there's no way of moving either.
    - speaker: Amy
      text: And Climate History?
    - speaker: Ross
      text: I've put it down for now, but I want to see how it's assessed before I commit myself.
    - speaker: Amy
      text: I'm taking Digital Mapping. You should too.
    - speaker: Ross
      text: Everyone tells me that employers love it, and I'm sure they're right. But I covered the same material at college, so I'll leave it to you.
    - speaker: Amy
      text: Actually, I'm not doing it for my career, or because it's meant to be easy. I just can't do my final project without it.
    - speaker: Ross
      text: Is that still about flooding?
    - speaker: Amy
      text: It was. Then my supervisor tried to interest me in tourism, and I did some reading on that. But I've settled on housing, since the data's so much better.
    - speaker: Ross
      text: I wish the department gave us more guidance. The module descriptions are far too short.
    - speaker: Amy
      text: I thought they were clear enough. What annoys me is that we can't try a lecture before choosing.
    - speaker: Ross
      text: Yes, that would really help. And there aren't enough options.
    - speaker: Amy
      text: There are twenty, Ross! But nearly all the good ones are in the spring, which is silly.
    - speaker: Ross
      text: I'm with you there. Anyway, I'd better go and see my tutor. Oh, no, she's away today. I'll try the library instead.
    - speaker: Amy
      text: It's nearly one o'clock. Come and eat first.
    - speaker: Ross
      text: Go on, then. The books can wait.
option_lists:
  decisions:
    title: Ross’s decision
    options:
      - He will take it.
      - He may take it.
      - He will not take it.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 5.5
    prompt: What is the deadline for choosing modules online?
    options:
      - The 14th
      - The 21st
      - The 28th
    answer: C
    error_type: missed_correction
    evidence: they've given us until the twenty-eighth
    explanation: The online date moved from the 21st to the 28th. The 14th was for paper forms.
  - id: q2
    question_type: matching_features
    difficulty_band: 6.5
    heading: What has Ross decided about each module?
    prompt: Coastal Management
    option_list: decisions
    answer: A
    error_type: missed_correction
    evidence: it went straight back on. Nothing would stop me now.
    explanation: He had crossed it off, but he put it back when he saw who teaches it.
  - id: q3
    question_type: matching_features
    difficulty_band: 7
    prompt: Urban Transport
    option_list: decisions
    answer: C
    error_type: missed_qualifier
    evidence: It would be my first choice, if it weren't at the same time as my job.
    explanation: “Would be my first choice, if” tells you that it is not possible. Neither the class nor his job can move.
  - id: q4
    question_type: matching_features
    difficulty_band: 6.5
    prompt: Climate History
    option_list: decisions
    answer: B
    error_type: missed_qualifier
    evidence: I want to see how it's assessed before I commit myself
    explanation: He has put it down only “for now”, so he has not made a final decision.
  - id: q5
    question_type: single_choice
    difficulty_band: 6.5
    prompt: Why is Amy taking Digital Mapping?
    options:
      - It will impress employers.
      - She needs it for her own research.
      - It is said to be easy.
    answer: B
    error_type: speaker_confusion
    evidence: I just can't do my final project without it.
    explanation: She needs it for her project. It is Ross who mentions employers, and she says her career is not the reason.
  - id: q6
    question_type: sentence_completion
    difficulty_band: 6
    prompt: Amy’s final project will be about ___.
    accepted_answers: [housing]
    max_word_count: 1
    error_type: missed_correction
    evidence: I've settled on housing
    explanation: “Settled on” gives her final choice. Flooding was her old topic, and tourism was her supervisor’s idea.
  - id: q7
    question_type: multiple_choice
    difficulty_band: 7.5
    prompt: Which TWO complaints do both students make?
    options:
      - There are no trial classes.
      - The descriptions are too brief.
      - There are too few modules.
      - Good modules are mostly in one term.
      - Tutors are hard to contact.
    answers: [A, D]
    error_type: speaker_confusion
    evidence: But nearly all the good ones are in the spring, which is silly.
    explanation: Ross agrees about trying a lecture and about the spring. Amy disagrees with him about the descriptions and the number of options.
  - id: q8
    question_type: single_choice
    difficulty_band: 6.5
    prompt: What will Ross do next?
    options:
      - Visit his tutor
      - Have lunch
      - Go to the library
    answer: B
    error_type: missed_correction
    evidence: Go on, then. The books can wait.
    explanation: “Go on, then” accepts Amy’s invitation to eat. His tutor is away, and the library will come later.
