id: reading-the-city-that-emptied
title: The city that emptied
criterion: reading_inference
band: 7
minutes: 13
summary: Work out what evidence implies and what it rules out.
introduction: Read the passage and choose the answer that its clues support. The people and places named in this passage
  are invented.
passage:
  - When Sir Aubrey Lisle uncovered the ruins of Tel Maresh in 1921, he had no difficulty in explaining why a city of twenty
    thousand people had come to be deserted. It had been stormed by invaders from the north. Lisle, who had spent the preceding
    years as an artillery officer, identified a layer of ash in one building and did not feel the need to look for it in
    others. In the 1970s, amid alarm about population growth, the city was found to have exhausted its soil. Since about
    2000, it has generally been a victim of climate change.
  - The present excavator, Samira Qadir, has concentrated on ordinary houses, and what strikes her is how little is in them.
    At sites overwhelmed by armies or earthquakes, archaeologists find pots on the hearth and valuables under the floor.
    At Tel Maresh, even the roof beams and the stone sockets of the doors have gone. In the houses that were vacated earliest,
    however, the beams are still in place, and the entrances were neatly bricked up and marked with the family's seal.
  - 'There certainly was a drought: sediments from a nearby lake leave no doubt of it. But the same sediments record two
    earlier droughts, both longer, and during the second of these the city built its largest temple. Moreover, the villages
    of the surrounding hills, which received no more rain than the city did, roughly tripled in size during the very decades
    when it was emptying. Their new houses follow the urban plan, and some have door sockets of a stone that does not occur
    in the hills.'
  - The palace archive, meanwhile, gives no hint of difficulty. Its final tablets announce record tax receipts and a ruler
    beloved by all. They also contain a decree forbidding craftsmen to travel beyond the walls without permission, which
    was issued five times in twelve years, with a heavier penalty on each occasion. It was in this period that the city's
    gates were rebuilt, with the guardrooms, unusually, facing inwards.
  - Qadir has also examined some three hundred skeletons. Those buried in the hill villages a century after the so-called
    collapse were, on average, three centimetres taller than their urban ancestors, and their spines show far less of the
    damage caused by carrying heavy loads. They had, it is true, given up writing. But since nine tenths of the city's surviving
    documents are records of what its inhabitants owed to the palace, they may have borne the loss more bravely than historians
    have.
  - The site's visitor centre still offers a film entitled The Last Days of Tel Maresh, with flames. Qadir has proposed
    a replacement, in which a family discusses matters for several years and eventually loads a donkey, but the management
    has yet to respond. She is aware, too, that she grew up in an age suspicious of governments, and that her account of
    people quietly walking away from one has been very well received. She has asked for her soil samples and notebooks to
    be stored where her successors can easily get at them.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 7
    prompt: What does the writer imply about the explanations in paragraph A?
    options:
      - They were all invented to attract publicity.
      - They describe successive stages of one disaster.
      - Each mirrored the concerns of its own period.
      - Each rested on better evidence than the last.
    answer: C
    error_type: writer_attitude
    evidence: In the 1970s, amid alarm about population growth, the city was found to have exhausted its soil.
    explanation: A soldier saw war, and later ages saw their own worries. The writer links each theory to its time, not
      to new evidence.
  - id: q2
    question_type: single_choice
    difficulty_band: 7
    prompt: What can be inferred about the first families to leave?
    options:
      - They were poorer than their neighbours.
      - They left in a greater hurry than the rest.
      - They thought that they might come back.
      - They were expecting an earthquake.
    answer: C
    error_type: unsupported_inference
    evidence: the beams are still in place, and the entrances were neatly bricked up and marked with the family's seal
    explanation: People close up and label a house that they still want. Leaving the beams might suggest hurry, but the
      neat brickwork shows that they had time.
  - id: q3
    question_type: single_choice
    difficulty_band: 6.5
    prompt: Why does the writer mention the city's largest temple?
    options:
      - To question the dating of the lake sediments
      - To explain how the city used up its supply of stone
      - To suggest that its people were praying for rain
      - To show that the city could prosper despite drought
    answer: D
    error_type: unsupported_inference
    evidence: the same sediments record two earlier droughts, both longer, and during the second of these the city built
      its largest temple
    explanation: A city that built so much in a longer drought was not likely to be destroyed by a shorter one. The purpose
      of the temple is not discussed.
  - id: q4
    question_type: single_choice
    difficulty_band: 6.5
    prompt: What do the door sockets in the hill villages suggest?
    options:
      - The hills had run out of good stone.
      - Villagers had attacked the city.
      - City residents had resettled there.
      - The palace had paid for the houses.
    answer: C
    error_type: unsupported_inference
    evidence: Their new houses follow the urban plan, and some have door sockets of a stone that does not occur in the hills.
    explanation: Sockets vanished from the city and appeared in city-style houses as the villages grew. An attack would
      have left belongings behind in the city.
  - id: q5
    question_type: multiple_choice
    difficulty_band: 7.5
    prompt: Which TWO conclusions does paragraph D support?
    options:
      - The last ruler was unusually popular.
      - The ban on travel was widely disobeyed.
      - An attack from outside the walls was expected.
      - The rulers saw departures as a threat.
      - Craftsmen were excused from paying tax.
    answers:
      - B
      - D
    error_type: unsupported_inference
    evidence: which was issued five times in twelve years, with a heavier penalty on each occasion. It was in this period
      that the city's gates were rebuilt, with the guardrooms, unusually, facing inwards.
    explanation: A law that must be repeated is not working, and guards who face inwards are watching their own people.
      The ruler's popularity is only the palace's claim.
  - id: q6
    question_type: single_choice
    difficulty_band: 7.5
    prompt: What is meant by “they may have borne the loss more bravely than historians have”?
    options:
      - The villagers hid their grief at leaving the city.
      - Hardship had made the villagers unusually tough.
      - Ordinary people had little reason to miss writing.
      - Historians have exaggerated how many could read.
    answer: C
    error_type: writer_attitude
    evidence: nine tenths of the city's surviving documents are records of what its inhabitants owed to the palace
    explanation: Writing mostly recorded their debts, so losing it was no hardship. “Bravely” is ironic and does not mean
      that they really suffered.
  - id: q7
    question_type: single_choice
    difficulty_band: 6.5
    prompt: Why, it is implied, has the film not been replaced?
    options:
      - Qadir's version lacks drama.
      - The old film has proved to be accurate.
      - The centre has too few visitors.
      - Qadir's version is not yet complete.
    answer: A
    error_type: unsupported_inference
    evidence: in which a family discusses matters for several years and eventually loads a donkey
    explanation: Flames are more exciting than a family loading a donkey. The passage has already shown that the old story
      is unlikely to be accurate.
  - id: q8
    question_type: single_choice
    difficulty_band: 7.5
    prompt: What does Qadir's request about her samples and notebooks suggest?
    options:
      - She fears the government will hide her work.
      - She accepts that her own view may be biased.
      - She intends to leave the excavation soon.
      - She is confident that the debate is now closed.
    answer: B
    error_type: unsupported_inference
    evidence: She is aware, too, that she grew up in an age suspicious of governments
    explanation: She sees that her theory suits her own time, as earlier ones did, and wants it to be checked. Suspicion
      of governments is the possible bias, not a fear for her notes.
