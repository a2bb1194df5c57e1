id: reading-three-bridges
title: Three bridges over the Wend
criterion: reading_locating_information
band: 6
minutes: 11
summary: Use names to find facts and complete a table.
introduction: Read the passage, complete the table and answer the questions. The people and places named in this passage
  are invented.
passage:
  - For most of its history, the city of Carrowby was really two towns, divided by the River Wend and connected only by
    a ferry. The service stopped at dusk and whenever the water was high, so that people on the north bank might be cut
    off from the only hospital for days. Three bridges have since been built, and each has taught engineers something they
    did not expect.
  - The earliest, Abbey Bridge, opened in 1794. Its designer had wanted granite, but the council would pay only for sandstone,
    which could be dug from a nearby hill. The bridge rests on seven thick supports, and these take up so much of the channel
    that the river speeds up as it squeezes between them. Within twenty years, the current had begun to wash away the foundations.
    The structure was saved by sinking old barges, loaded with rubble, around the base of each support.
  - Foundry Bridge followed in 1871. Although passengers were later allowed to use it, its original purpose was to bring
    coal to the city's factories by rail. Its iron sections were made two hundred kilometres away and were numbered so that
    unskilled labourers could put them together. The designer had allowed for wind and for the weight of the trains, but
    not for the salt carried upriver in sea mists, and rust spread rapidly. Ordinary paint proved useless. Eventually a
    coating of tar was applied, which gave the bridge the black appearance it still has.
  - The newest crossing, Heron Bridge, is a slender aluminium structure completed in 2009. It was intended for cyclists,
    who had been involved in a series of accidents on the narrow roadway of Abbey Bridge. On the first stormy night, however,
    residents were woken by a loud whistle. Suspicion fell on the cables, until tests on a scale model showed that the sound
    came from air passing through the railings. Rubber strips were fitted, and the complaints ended.
  - A fourth bridge is now under discussion. Shop owners are in favour, believing that it would bring in customers from
    the northern suburbs, while the sailing club objects that tall boats would be unable to pass beneath it. The city's
    chief engineer, Moira Tennant, refuses to take sides. Her only advice is that a tenth of the budget should be held back
    for whatever problem nobody has yet thought of.
figure:
  kind: table
  title: Carrowby's bridges
  columns:
    - Bridge
    - Background
    - Problem
  rows:
    - - Abbey
      - Made of {q1}
      - Water damaged its {q2}
    - - Foundry
      - Built to transport {q3}
      - Rust caused by {q4}
    - - Heron
      - Built for cyclists
      - Noise from its {q5}
option_lists:
  paragraphs:
    title: Paragraphs
    options:
      - Paragraph A
      - Paragraph B
      - Paragraph C
      - Paragraph D
      - Paragraph E
items:
  - id: q1
    question_type: table_completion
    difficulty_band: 5.5
    prompt: 'Abbey Bridge: made of ___'
    accepted_answers:
      - sandstone
    max_word_count: 1
    error_type: keyword_match
    evidence: Its designer had wanted granite, but the council would pay only for sandstone
    explanation: The council paid for sandstone. Granite was the designer's wish, but it was not used.
  - id: q2
    question_type: table_completion
    difficulty_band: 6
    prompt: 'Abbey Bridge: water damaged its ___'
    accepted_answers:
      - foundations
    max_word_count: 1
    error_type: missed_paraphrase
    evidence: the current had begun to wash away the foundations
    explanation: “The current” is the moving water, and “wash away” is the damage. The supports made the river faster, but
      the foundations were harmed.
  - id: q3
    question_type: table_completion
    difficulty_band: 5.5
    prompt: 'Foundry Bridge: built to transport ___'
    accepted_answers:
      - coal
    max_word_count: 1
    error_type: keyword_match
    evidence: its original purpose was to bring coal to the city's factories by rail
    explanation: “Built to” matches “original purpose”. Passengers came only later.
  - id: q4
    question_type: table_completion
    difficulty_band: 6
    prompt: 'Foundry Bridge: rust caused by ___'
    accepted_answers:
      - salt
    max_word_count: 1
    error_type: missed_paraphrase
    evidence: but not for the salt carried upriver in sea mists, and rust spread rapidly
    explanation: The designer forgot about salt, and rust followed. The mists only carried the salt, and he had planned
      for wind.
  - id: q5
    question_type: table_completion
    difficulty_band: 6.5
    prompt: 'Heron Bridge: noise from its ___'
    accepted_answers:
      - railings
    max_word_count: 1
    error_type: keyword_match
    evidence: the sound came from air passing through the railings
    explanation: Tests showed that the railings made the sound. The cables were suspected at first, but wrongly.
  - id: q6
    question_type: matching_information
    difficulty_band: 6
    prompt: Which paragraph contains an example of local groups holding opposite views?
    option_list: paragraphs
    answer: E
    error_type: missed_paraphrase
    evidence: Shop owners are in favour, believing that it would bring in customers from the northern suburbs, while the
      sailing club objects
    explanation: Shop owners want a fourth bridge and the sailing club does not. Residents complained about noise earlier,
      but no group disagreed with them.
  - id: q7
    question_type: matching_information
    difficulty_band: 6.5
    prompt: Which paragraph contains a method of making construction easier for workers?
    option_list: paragraphs
    answer: C
    error_type: wrong_location
    evidence: were numbered so that unskilled labourers could put them together
    explanation: Numbers on the iron sections helped workers without training. Sinking barges was a repair, not a way to
      make building easier.
  - id: q8
    question_type: matching_information
    difficulty_band: 6
    prompt: Which paragraph contains a reference to difficulty in getting medical care?
    option_list: paragraphs
    answer: A
    error_type: missed_paraphrase
    evidence: people on the north bank might be cut off from the only hospital for days
    explanation: Being “cut off from the only hospital” means having no medical care. Cycling accidents appear later, but
      nothing is said there about treatment.
