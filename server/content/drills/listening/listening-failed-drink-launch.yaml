id: listening-failed-drink-launch
title: A case study of a failed drink
criterion: listening_distractors
band: 7
minutes: 7
summary: Separate what one speaker suggests from what both decide.
introduction: You will hear two business students, Priya and Ewan, discussing a soft drink called Zest Up.
script:
  part: 3
  speakers: {Priya: slt, Ewan: awb}
  lines:
    - speaker: Priya
      text: Ewan, I'm glad you picked Zest Up for our case study. Did the tutor suggest it?
    - speaker: Ewan
      text: She approved it, but only afterwards. And although my uncle used to work there, I didn't know that until last week. It was simply that the company had made all its sales figures public, which hardly ever happens with a failure.
    - speaker: Priya
      text: It didn't last long, did it? One article says eighteen months.
    - speaker: Ewan
      text: That's counting from the announcement. It was meant to have a two-year trial, but it was actually in the shops for eleven months.
    - speaker: Priya
      text: So why did it fail? The press blamed the taste.
    - speaker: Ewan
      text: Yet it beat its rivals in blind tests. I'd point to the bottle. It looked like something you'd clean the bath with.
    - speaker: Priya
      text: It really did. And I thought it was too expensive.
    - speaker: Ewan
      text: It cost no more than similar drinks, though. What about launching an ice-cold drink in November?
    - speaker: Priya
      text: Fair enough on price. And yes, that was asking for trouble. You can't fault the advertisements, at least.
    - speaker: Ewan
      text: No, they were excellent. What surprised me was that the directors ignored their own researchers.
    - speaker: Priya
      text: Oh, that happens all the time. So does overspending. What I hadn't expected was how long the supermarkets went on giving it shelf space.
    - speaker: Ewan
      text: True. Now, who's doing what? I could write the company history.
    - speaker: Priya
      text: I've got most of the notes for that already. Mind you, the instructions say no background is needed.
    - speaker: Ewan
      text: Then let's not waste words on it. You were going to do the sales charts, weren't you?
    - speaker: Priya
      text: I was, but my laptop won't run the software. Could you take them over? I'll do the customer interviews in exchange.
    - speaker: Ewan
      text: Done. I'd offer to come along to those, but two of us might put people off.
    - speaker: Priya
      text: Agreed. And will you write the recommendations? You're better at conclusions.
    - speaker: Ewan
      text: They carry half the marks, so I'd be happier if we sat down and did them side by side.
    - speaker: Priya
      text: All right, then.
option_lists:
  people:
    title: Who will do it?
    options:
      - Priya only
      - Ewan only
      - Both students
      - Neither student
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 6.5
    prompt: Why did Ewan choose this product?
    options:
      - A relative had worked for the firm.
      - The tutor recommended it.
      - Data about it was available.
    answer: C
    error_type: keyword_match
    evidence: the company had made all its sales figures public
    explanation: He chose it because the sales figures were public. He learned about his uncle later, and the tutor only approved his choice.
  - id: q2
    question_type: sentence_completion
    difficulty_band: 6.5
    prompt: The drink was on sale for ___ months.
    accepted_answers: [eleven, 11, eleven months, 11 months]
    max_word_count: 1
    allows_number: true
    error_type: missed_correction
    evidence: it was actually in the shops for eleven months
    explanation: It was in the shops for eleven months. Eighteen counts from the announcement, and two years was only the plan.
  - id: q3
    question_type: multiple_choice
    difficulty_band: 7.5
    prompt: Which TWO things do the students agree caused the failure?
    options:
      - Its flavour
      - Its packaging
      - Its price
      - The timing of its launch
      - The quality of its advertising
    answers: [B, D]
    error_type: speaker_confusion
    evidence: What about launching an ice-cold drink in November?
    explanation: Priya agrees about the bottle and the November launch. She suggests price, but gives up that idea with “Fair enough”.
  - id: q4
    question_type: single_choice
    difficulty_band: 7.5
    prompt: What surprised Priya?
    options:
      - The patience of retailers
      - The directors’ attitude to research
      - The amount of money spent
    answer: A
    error_type: speaker_confusion
    evidence: What I hadn't expected was how long the supermarkets went on giving it shelf space.
    explanation: She did not expect supermarkets to keep the drink so long. It was Ewan who was surprised by the directors.
  - id: q5
    question_type: matching_features
    difficulty_band: 7.5
    heading: Who will work on each part?
    prompt: Company history
    option_list: people
    answer: D
    error_type: missed_correction
    evidence: Then let's not waste words on it.
    explanation: Ewan offers and Priya has notes, but no background is needed, so they leave it out.
  - id: q6
    question_type: matching_features
    difficulty_band: 7
    prompt: Sales charts
    option_list: people
    answer: B
    error_type: missed_correction
    evidence: I was, but my laptop won't run the software. Could you take them over?
    explanation: Priya was going to do the charts, but she asks Ewan to take them over and he says “Done”.
  - id: q7
    question_type: matching_features
    difficulty_band: 7
    prompt: Customer interviews
    option_list: people
    answer: A
    error_type: speaker_confusion
    evidence: I'd offer to come along to those, but two of us might put people off.
    explanation: Priya takes the interviews. Ewan mentions coming too, but gives a reason not to.
  - id: q8
    question_type: matching_features
    difficulty_band: 6.5
    prompt: Recommendations
    option_list: people
    answer: C
    error_type: missed_correction
    evidence: I'd be happier if we sat down and did them side by side
    explanation: Priya asks Ewan to write them, but he wants to work “side by side” and she agrees.
