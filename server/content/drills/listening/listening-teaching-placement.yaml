id: listening-teaching-placement
title: Looking back on a school placement
criterion: listening_paraphrase
band: 6.5
minutes: 7
summary: Turn informal remarks into the formal words of a question.
introduction: You will hear a trainee teacher, Joel, talking to his tutor about his first weeks in a school.
script:
  part: 3
  speakers: {Tutor: slt, Joel: rms}
  lines:
    - speaker: Tutor
      text: So, Joel, you've finished your first placement. How did you feel at the start?
    - speaker: Joel
      text: Everyone said I'd be terrified. In fact, I walked in thinking that because I knew my chemistry, the rest would be easy. It took about ten minutes to find out how wrong I was.
    - speaker: Tutor
      text: What was the hardest thing?
    - speaker: Joel
      text: The children behaved quite well, and they seemed to follow my explanations. But the bell kept ringing when I was only halfway through what I'd planned.
    - speaker: Tutor
      text: Did the class teacher help?
    - speaker: Joel
      text: Very much. She never told me what to do. She'd just ask why I thought something had happened, and wait until I'd worked it out.
    - speaker: Tutor
      text: Let's go through the activities you tried. How was the team quiz?
    - speaker: Joel
      text: The lesson itself was fine. But I was up until midnight, three nights running, writing all the questions.
    - speaker: Tutor
      text: Oh dear. And building models of molecules?
    - speaker: Joel
      text: There weren't enough pieces to go round, so two of the groups ended up shouting, and weren't on speaking terms at lunch.
    - speaker: Tutor
      text: What about the video?
    - speaker: Joel
      text: There are a few children who never put their hands up, and after watching it they suddenly had plenty to say. I'll definitely show it again.
    - speaker: Tutor
      text: And you also tried discussion in pairs.
    - speaker: Joel
      text: Yes. I'd taken the topic from one of my own university seminars, and it went straight over their heads.
    - speaker: Tutor
      text: Good. Now, I've looked at your written journal. It's a very full record of what took place each day. What I don't see is you stepping back and asking what it all means.
    - speaker: Joel
      text: I can work on that. For my next placement, could I go somewhere different? This was a big city school, and I'd like to stay with the same age group, but see what it's like out in a village.
    - speaker: Tutor
      text: I'll see what I can arrange.
option_lists:
  results:
    title: Results
    options:
      - It was too advanced.
      - It cost too much.
      - It involved the quieter pupils.
      - It improved test results.
      - It took long to prepare.
      - It caused conflict.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 6.5
    prompt: At the start of the placement, Joel was
    options:
      - extremely nervous.
      - overconfident.
      - unsure of his subject.
    answer: B
    error_type: missed_paraphrase
    evidence: I walked in thinking that because I knew my chemistry, the rest would be easy
    explanation: He wrongly thought it would be easy, so he was overconfident. Other people said that he would be terrified.
  - id: q2
    question_type: single_choice
    difficulty_band: 6
    prompt: What did Joel find most difficult?
    options:
      - Managing his time in lessons
      - Keeping discipline
      - Explaining ideas clearly
    answer: A
    error_type: missed_paraphrase
    evidence: the bell kept ringing when I was only halfway through what I'd planned
    explanation: His lessons ended before he had finished, which is a problem with time. Behaviour and explanations were fine.
  - id: q3
    question_type: matching_features
    difficulty_band: 6.5
    heading: What does Joel say about each activity?
    prompt: Team quiz
    option_list: results
    answer: E
    error_type: missed_paraphrase
    evidence: I was up until midnight, three nights running, writing all the questions
    explanation: Three late nights of writing is long preparation. It cost him time, but he says nothing about money.
  - id: q4
    question_type: matching_features
    difficulty_band: 6
    prompt: Building models
    option_list: results
    answer: F
    error_type: missed_paraphrase
    evidence: two of the groups ended up shouting, and weren't on speaking terms at lunch
    explanation: Shouting and refusing to speak are signs of conflict. “Not on speaking terms” is not about quiet pupils.
  - id: q5
    question_type: matching_features
    difficulty_band: 6.5
    prompt: Video
    option_list: results
    answer: C
    error_type: missed_paraphrase
    evidence: There are a few children who never put their hands up, and after watching it they suddenly had plenty to say.
    explanation: Children who never put their hands up are the quieter pupils. It went well, but no test is mentioned.
  - id: q6
    question_type: matching_features
    difficulty_band: 7
    prompt: Discussion in pairs
    option_list: results
    answer: A
    error_type: missed_paraphrase
    evidence: it went straight over their heads
    explanation: If something goes “over your head”, it is too difficult for you. Pair work often helps quiet pupils, but Joel does not say that here.
  - id: q7
    question_type: single_choice
    difficulty_band: 7.5
    prompt: What does the tutor say about Joel’s journal?
    options:
      - It shows an ability to reflect.
      - Its meaning is unclear in places.
      - It describes events thoroughly.
    answer: C
    error_type: missed_paraphrase
    evidence: It's a very full record of what took place each day.
    explanation: “A very full record of what took place” is a thorough description. She understands the journal, but reflection is what she does not see in it.
  - id: q8
    question_type: single_choice
    difficulty_band: 6
    prompt: For his next placement, Joel would like
    options:
      - older pupils.
      - a larger school.
      - a rural setting.
    answer: C
    error_type: missed_paraphrase
    evidence: see what it's like out in a village
    explanation: A village is a rural setting. He wants the same age group, and he has just been at a big school.
