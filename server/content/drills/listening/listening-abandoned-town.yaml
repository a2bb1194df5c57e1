id: listening-abandoned-town
title: Why was Tessara abandoned?
criterion: listening_distractors
band: 8
minutes: 7
summary: Sort a lecturer’s own view from the theories she rejects.
introduction: You will hear part of an archaeology lecture about an ancient desert town called Tessara.
script:
  part: 4
  speakers: {Lecturer: slt}
  lines:
    - speaker: Lecturer
      text: Tessara is usually said to have been discovered by a pilot, and his photographs certainly made it famous. Local shepherds, of course, had never lost it. But the first written report, which sat unnoticed in a ministry for decades, was the work of a railway surveyor.
    - speaker: Lecturer
      text: Its first excavator, Edith Marsh, put the population at twelve thousand. Her critics, noting that the houses weren't all occupied at once, cut that to four. I defended the lower figure myself, until the outer districts were mapped. Seven thousand now seems to me about right, though some colleagues would go to nine.
    - speaker: Lecturer
      text: Marsh took the great central building for a temple. It was later reinterpreted as a palace, and then, on the strength of some burnt seeds, as a grain store, which is what the guidebooks still say. Those seeds have turned out to be offerings, however, and I'm afraid we owe her an apology.
    - speaker: Lecturer
      text: Why, then, did people leave? There's a layer of ash, which would be good evidence of an attack, had it not formed when the roofs had already fallen in. Drought is the fashionable answer, and there undoubtedly was one, but the town had come through worse. What it had never before had to survive was the merchants taking their goods by sea instead.
    - speaker: Lecturer
      text: You might expect the wealthy to have been the first to go, having the means, or else the labourers, having nothing to lose. Yet both quarters were still inhabited a generation after the potters and metal workers had shut up shop.
    - speaker: Lecturer
      text: And the departure was orderly. Much has been made of the absence of coins, but later looting would explain that equally well, as it would the empty tombs. I'm more persuaded by the doorways, which were carefully bricked up, and by the wells, each fitted with a lid. A farewell inscription is often cited, but nobody has been able to produce it.
    - speaker: Lecturer
      text: As for future work, we'd been promised funds to open the cemetery, and we have permission, if not the money, to trace the canals. For the coming season, though, we must content ourselves with the boxes that Marsh never unpacked.
    - speaker: Lecturer
      text: For your essay, I used to ask which explanation was correct, and I toyed with having you compare Tessara with another site. But you'll learn more by asking why each theory appealed to the generation that proposed it.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 7
    prompt: Who first recorded the site in writing?
    options:
      - A pilot
      - A surveyor
      - A government minister
    answer: B
    error_type: missed_qualifier
    evidence: the first written report, which sat unnoticed in a ministry for decades, was the work of a railway surveyor
    explanation: A surveyor wrote the first report. The pilot is only “usually said” to have found the site, and the ministry just stored the report.
  - id: q2
    question_type: single_choice
    difficulty_band: 7.5
    prompt: What is the lecturer’s present estimate of the population?
    options:
      - 4,000
      - 7,000
      - 9,000
    answer: B
    error_type: missed_correction
    evidence: Seven thousand now seems to me about right
    explanation: She now believes 7,000. She used to defend 4,000, and 9,000 is her colleagues’ figure.
  - id: q3
    question_type: single_choice
    difficulty_band: 8.5
    prompt: The lecturer believes that the central building was used for
    options:
      - religious ceremonies.
      - housing a ruler.
      - storing food.
    answer: A
    error_type: missed_correction
    evidence: Those seeds have turned out to be offerings, however, and I'm afraid we owe her an apology.
    explanation: “We owe her an apology” means that Marsh was right to call it a temple. The grain store is the last theory named, but it is rejected.
  - id: q4
    question_type: single_choice
    difficulty_band: 8
    prompt: In her view, the town was abandoned because of
    options:
      - an enemy attack.
      - a shortage of water.
      - a change in trade routes.
    answer: C
    error_type: keyword_match
    evidence: What it had never before had to survive was the merchants taking their goods by sea instead.
    explanation: Merchants began to go by sea. She accepts that there was a drought, but says the town had survived worse ones.
  - id: q5
    question_type: single_choice
    difficulty_band: 8
    prompt: Which group left the town first?
    options:
      - Craftspeople
      - Rich families
      - Unskilled workers
    answer: A
    error_type: keyword_match
    evidence: both quarters were still inhabited a generation after the potters and metal workers had shut up shop
    explanation: Potters and metal workers had gone while the rich and the labourers were still there. “You might expect” introduces the wrong answers.
  - id: q6
    question_type: multiple_choice
    difficulty_band: 8
    prompt: Which TWO things does she accept as evidence of the way people left?
    options:
      - The scarcity of money
      - The state of the entrances
      - The condition of the graves
      - The wording of a message
      - The treatment of water sources
    answers: [B, E]
    error_type: missed_qualifier
    evidence: I'm more persuaded by the doorways, which were carefully bricked up, and by the wells, each fitted with a lid.
    explanation: She is persuaded by the bricked-up doorways and the covered wells. Thieves could explain the missing coins and empty tombs, and nobody can find the inscription.
  - id: q7
    question_type: single_choice
    difficulty_band: 8
    prompt: What will her team do next season?
    options:
      - Excavate a burial ground
      - Map the water channels
      - Study material found earlier
    answer: C
    error_type: missed_qualifier
    evidence: we must content ourselves with the boxes that Marsh never unpacked
    explanation: They will work on Marsh’s old boxes. Money for the cemetery was only promised, and there is none for the canals.
  - id: q8
    question_type: single_choice
    difficulty_band: 8
    prompt: In their essays, students should
    options:
      - decide which theory best fits the evidence.
      - draw parallels with a second town.
      - relate the theories to their times.
    answer: C
    error_type: missed_correction
    evidence: you'll learn more by asking why each theory appealed to the generation that proposed it
    explanation: They must link each theory to the generation that proposed it. “I used to” and “I toyed with” mark tasks that she has dropped.
