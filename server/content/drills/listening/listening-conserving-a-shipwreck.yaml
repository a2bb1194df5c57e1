id: listening-conserving-a-shipwreck
title: Conserving a shipwreck
criterion: listening_detail_and_spelling
band: 8
minutes: 7
summary: Pick out and spell academic words in a dense lecture.
introduction: You will hear part of an archaeology lecture about a medieval ship found at a place called Wendmouth.
script:
  part: 4
  speakers: {Lecturer: rms}
  lines:
    - speaker: Lecturer
      text: The Wendmouth ship came to light during work on a new flood barrier. It had lain in the river bed for six centuries, and it owed its survival less to the depth of the mud than to its sheer density, which all but excluded oxygen.
    - speaker: Lecturer
      text: Appearances, however, were deceptive. The worms that destroy most wrecks had never reached it, but bacteria had been quietly consuming the cell walls, leaving timbers that looked sound, yet were held in shape by little more than water.
    - speaker: Lecturer
      text: Lifting the hull in one piece was therefore out of the question. Of some three thousand objects recorded on the site, 1,460 were parts of the vessel itself, and each was labelled and raised separately.
      spoken: Lifting the hull in one piece was therefore out of the question. Of some three thousand objects recorded on the site, one thousand four hundred and sixty were parts of the vessel itself, and each was labelled and raised separately.
    - speaker: Lecturer
      text: Left to dry, such wood is ruined within days. Cracking can be disguised, and colour restored. What no conservator can reverse is shrinkage. So the water is gradually replaced with a synthetic wax, in a series of baths. The temperature is held constant throughout, while the concentration is raised month by month.
    - speaker: Lecturer
      text: Even then, the danger isn't over. Iron from the original nails reacts with other substances in the wood to form acid, a process that speeds up whenever the air is damp. Visitors assume that the gallery's special lighting is our chief precaution, but far more of the budget goes on ventilation.
    - speaker: Lecturer
      text: What, then, has the ship told us? The pottery on board could have been bought in any large port, and the coins came from half a dozen kingdoms. It was fragments of almonds, trapped beneath the floor, that pointed to a final voyage from the south.
    - speaker: Lecturer
      text: Nor was that voyage ended by a storm, as was first supposed. The hull was found resting on wooden supports, with several planks freshly replaced. Evidently it had been brought in for maintenance, tipped over, and was judged not worth the trouble of recovering.
items:
  - id: q1
    question_type: note_completion
    difficulty_band: 7.5
    heading: The Wendmouth ship
    prompt: Discovered during the construction of a ___
    accepted_answers: [barrier]
    max_word_count: 1
    error_type: spelling
    evidence: came to light during work on a new flood barrier
    explanation: “Came to light” means was discovered. “Barrier” has a double R, and “flood barrier” is over the word limit.
  - id: q2
    question_type: note_completion
    difficulty_band: 7
    prompt: Preserved mainly because of the mud’s ___
    accepted_answers: [density]
    max_word_count: 1
    error_type: spelling
    evidence: less to the depth of the mud than to its sheer density
    explanation: “Less to the depth than to its density” means that density mattered more. It is spelled with an S, like “dense”.
  - id: q3
    question_type: note_completion
    difficulty_band: 7.5
    prompt: 'Number of pieces of the ship recovered: ___'
    accepted_answers: ['1,460', one thousand four hundred (and) sixty]
    max_word_count: 1
    allows_number: true
    error_type: number_or_date
    evidence: 1,460 were parts of the vessel itself
    explanation: “The vessel” is the ship, and 1,460 pieces belonged to it. Three thousand counts every object on the site.
  - id: q4
    question_type: note_completion
    difficulty_band: 8
    prompt: 'The permanent effect of uncontrolled drying: ___'
    accepted_answers: [shrinkage]
    max_word_count: 1
    error_type: spelling
    evidence: What no conservator can reverse is shrinkage.
    explanation: Something that cannot be reversed is permanent. Write the noun “shrinkage”; cracking can be hidden.
  - id: q5
    question_type: note_completion
    difficulty_band: 8
    prompt: Wax treatment involves a steady increase in ___
    accepted_answers: [concentration]
    max_word_count: 1
    error_type: spelling
    evidence: the concentration is raised month by month
    explanation: The concentration rises, while the temperature stays the same. The S sound in the middle is spelled with a C.
  - id: q6
    question_type: note_completion
    difficulty_band: 8
    prompt: 'The gallery’s most expensive protective measure: ___'
    accepted_answers: [ventilation]
    max_word_count: 1
    error_type: spelling
    evidence: far more of the budget goes on ventilation
    explanation: Ventilation, with one L, takes more of the budget. Lighting is only what visitors assume.
  - id: q7
    question_type: note_completion
    difficulty_band: 8.5
    prompt: The ship’s last route was suggested by remains of ___
    accepted_answers: [almonds]
    max_word_count: 1
    error_type: singular_plural
    evidence: It was fragments of almonds, trapped beneath the floor, that pointed to a final voyage from the south.
    explanation: “Almonds” is plural and has an L that is often silent. The pottery and coins could have come from many places.
  - id: q8
    question_type: note_completion
    difficulty_band: 8.5
    prompt: At the time of its loss, the ship was undergoing ___
    accepted_answers: [maintenance]
    max_word_count: 1
    error_type: spelling
    evidence: it had been brought in for maintenance
    explanation: The ship was in for maintenance, not in a storm. The verb is “maintain”, but the noun has “-ten-” and ends in “-ance”.
