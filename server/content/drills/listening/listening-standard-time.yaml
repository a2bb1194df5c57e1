id: listening-standard-time
title: How clocks came to agree
criterion: listening_following_structure
band: 8
minutes: 7
summary: Hold a lecture’s plan in mind through asides and returns.
introduction: You will hear part of a history lecture about the spread of standard time in Britain.
script:
  part: 4
  speakers: {Lecturer: awb}
  lines:
    - speaker: Lecturer
      text: Until the nineteenth century, every British town set its clocks by the sun. Three forces put an end to that, the railway, the telegraph and the law. I shan't take them in that order, and my real concern is less with how the change was made than with why it was resisted.
    - speaker: Lecturer
      text: Let me dispose of the last of the three straight away, since it did little but supply confirmation. By the time it took effect, most public clocks had been showing London time for a generation.
    - speaker: Lecturer
      text: The first is the one everybody knows, and it certainly provided the motive. Timetables were a nightmare without a common standard. But wanting the same time everywhere is one thing, and having it is another. For precision, we have to thank the remaining member of the trio.
    - speaker: Lecturer
      text: I can't resist mentioning, in passing, the family who made a living by carrying an accurate watch around London. It has no bearing on my argument, but do look them up.
    - speaker: Lecturer
      text: Which brings me to what I said was my real concern. It's customary to put it down to ignorance, or else to practical inconvenience. There's something in the second, and I'll come back to it. But go through the local newspapers, and what you meet on every page is pride. Why should the capital tell us when it's noon?
    - speaker: Lecturer
      text: Some towns fitted their clocks with two minute hands. That's often presented as a further act of defiance, but it really belongs under my next heading, which is compromise. People lived with both systems for years, one for travel, and the other for everything else.
    - speaker: Lecturer
      text: Now, I left something hanging a moment ago. In the far west, the gap was some twenty minutes, enough to make a witness miss a hearing at court.
    - speaker: Lecturer
      text: Where does this leave us? Next week's topic was to have been international time zones, followed by daylight saving. But neither makes much sense until you've seen how time was enforced inside factories, so we'll make that detour first, and then continue in the order planned.
option_lists:
  order:
    title: Order in the lecture
    options:
      - Not at all
      - After both of the others
      - Between the other two
      - Before both of the others
      - In a later lecture
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 7
    prompt: The lecture is mainly concerned with
    options:
      - the technology behind a reform.
      - the reasons for opposition to a reform.
      - the economic results of a reform.
    answer: B
    error_type: missed_signpost
    evidence: my real concern is less with how the change was made than with why it was resisted
    explanation: '“My real concern” signals the main topic: why people resisted. How the change was made matters less to him.'
  - id: q2
    question_type: matching_features
    difficulty_band: 8
    heading: When does the lecturer explain the role of each force?
    prompt: The law
    option_list: order
    answer: D
    error_type: missed_signpost
    evidence: Let me dispose of the last of the three straight away, since it did little but supply confirmation.
    explanation: “The last of the three” in his opening list is the law, and “straight away” shows that he explains it before the others.
  - id: q3
    question_type: matching_features
    difficulty_band: 7.5
    prompt: The railway
    option_list: order
    answer: C
    error_type: missed_signpost
    evidence: The first is the one everybody knows, and it certainly provided the motive.
    explanation: “The first” means first in his opening list, the railway. He explains it after the law and before “the remaining member of the trio”, the telegraph.
  - id: q4
    question_type: single_choice
    difficulty_band: 7.5
    prompt: The lecturer mentions a London family as
    options:
      - an entertaining aside.
      - evidence for his main claim.
      - an exception to a general rule.
    answer: A
    error_type: missed_signpost
    evidence: It has no bearing on my argument, but do look them up.
    explanation: “In passing” and “no bearing on my argument” show that it is an aside and not evidence.
  - id: q5
    question_type: sentence_completion
    difficulty_band: 8
    prompt: In the lecturer’s view, the attitude of many towns is best explained by ___.
    accepted_answers: [pride]
    max_word_count: 1
    error_type: missed_signpost
    evidence: what you meet on every page is pride
    explanation: “It’s customary” introduces other people’s explanations, ignorance and inconvenience. His own comes after “But”.
  - id: q6
    question_type: sentence_completion
    difficulty_band: 8
    prompt: He treats clocks with an extra hand as an example of ___.
    accepted_answers: [compromise]
    max_word_count: 1
    error_type: missed_signpost
    evidence: it really belongs under my next heading, which is compromise
    explanation: He moves the example to his “next heading”, compromise. Defiance is how other people present it.
  - id: q7
    question_type: single_choice
    difficulty_band: 8.5
    prompt: The example of a witness is given to illustrate
    options:
      - public ignorance of the new system.
      - deliberate defiance of authority.
      - the everyday problems of the change.
    answer: C
    error_type: missed_signpost
    evidence: Now, I left something hanging a moment ago.
    explanation: He is returning to the point he promised to come back to. That was “the second” explanation, practical inconvenience.
  - id: q8
    question_type: single_choice
    difficulty_band: 8.5
    prompt: Which topic will be covered second in the coming lectures?
    options:
      - International time zones
      - Daylight saving
      - Timekeeping at work
    answer: A
    error_type: missed_signpost
    evidence: so we'll make that detour first, and then continue in the order planned
    explanation: Factories now come first, and then the old order continues with time zones. Daylight saving was second in the old plan but is now third.
