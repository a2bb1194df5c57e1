id: reading-a-dam-full-of-sand
title: A dam full of sand
criterion: reading_locating_information
band: 5
minutes: 10
summary: Scan for details to label a diagram and answer short questions.
introduction: Read the passage, label the diagram and answer the questions. The village in this passage is invented.
passage:
  - In many dry parts of the world, rivers flow for only a few weeks each year. After heavy rain they are full, but the
    water soon runs away and leaves an empty bed. An ordinary dam is not always the answer, because an open lake loses a
    great deal of water in the hot sun. It also gives mosquitoes a place to breed. A sand dam avoids both problems by hiding
    the water.
  - A sand dam is a low concrete wall built across a river. The wall must stand on bedrock, the solid layer that lies under
    the whole river bed. When the river floods, it drops sand on the upstream side of the wall. After a few rainy seasons,
    the sand reaches the top. It looks dry, but up to forty per cent of the space in it can be filled with water.
  - The dam at the village of Kalemi shows how this water is collected. At the very bottom of the sand, close to the wall,
    the builders placed a stone filter, which was designed by a local teacher. From there, a pipe carries water through
    the wall to a tap on the downstream side. This is locked at night, but by day farmers bring their goats to drink from
    it. Further upstream, a narrow well goes down into the sand. A hand pump on top of the well, a gift from a nearby
    town, provides water for people's homes. There is also a red post on the surface of the sand, next to the wall. It
    shows the height of each flood.
  - The Kalemi dam was built in 2014. A charity paid for the cement and sent an engineer, but the villagers did the work
    themselves. They spent three months collecting stones before building could begin. The wall itself then took eighteen
    days to finish. It is thirty metres long and has needed only one small repair since it was completed.
  - Before the dam was built, women in Kalemi walked for two hours to find water in the dry season. The journey now takes
    about fifteen minutes. The ground beside the river also stays wet for longer. Families have always grown maize there,
    but they have now added mangoes, which they sell at the market. With the money they have earned, the villagers have
    already bought a new roof for the school. Next, they plan to build a clinic.
figure:
  kind: drawing
  title: The Kalemi dam from the side
  description: 'A side view. A wall stands right of centre, with sand to its left (upstream) and open air to its right (downstream).
    A is at the top of a vertical shaft in the sand, far from the wall. B is at the surface of the sand, near the wall.
    A pipe passes through the foot of the wall: C is at its right end, and D is at its left end, deep in the sand. E is
    in the layer below both the sand and the wall. F is at the bottom of the shaft.'
  shapes:
    - {kind: rectangle, x: 2, y: 74, width: 96, height: 18, fill: building}
    - {kind: rectangle, x: 2, y: 36, width: 62, height: 38, label: Wet sand, fill: water}
    - {kind: rectangle, x: 64, y: 32, width: 13, height: 42, label: Wall, fill: building}
    - {kind: rectangle, x: 9, y: 36, width: 10, height: 35, fill: none}
    - {kind: path, points: [[56, 68], [88, 68]]}
    - {kind: text, x: 16, y: 10, label: Upstream}
    - {kind: text, x: 84, y: 10, label: Downstream}
    - {kind: arrow, points: [[34, 17], [66, 17]]}
    - {kind: text, x: 50, y: 10, label: Flow}
    - {kind: marker, x: 14, y: 31, label: A}
    - {kind: marker, x: 56, y: 36, label: B}
    - {kind: marker, x: 88, y: 68, label: C}
    - {kind: marker, x: 56, y: 68, label: D}
    - {kind: marker, x: 42, y: 83, label: E}
    - {kind: marker, x: 14, y: 66, label: F}
option_lists:
  positions:
    title: Positions in the diagram
    options:
      - Position A
      - Position B
      - Position C
      - Position D
      - Position E
      - Position F
items:
  - id: q1
    question_type: short_answer
    difficulty_band: 4.5
    prompt: At most, what percentage of the space in the sand can hold water?
    accepted_answers:
      - forty (per cent)
      - forty percent
      - 40 (per cent)
      - 40 percent
      - 40%
    max_word_count: 2
    allows_number: true
    error_type: wrong_location
    evidence: up to forty per cent of the space in it can be filled with water
    explanation: Scan for “per cent”, and remember that a number can be written as a word. “Up to” means at most.
  - id: q2
    question_type: diagram_labelling
    difficulty_band: 5
    prompt: Where is the part that a teacher designed?
    option_list: positions
    answer: D
    error_type: direction_or_position
    evidence: At the very bottom of the sand, close to the wall, the builders placed a stone filter, which was designed by
      a local teacher.
    explanation: The teacher designed the filter, which is both deep in the sand and near the wall. The bottom of the well
      is deep, but it is far from the wall.
  - id: q3
    question_type: diagram_labelling
    difficulty_band: 5.5
    prompt: Where is the part that cannot be used at night?
    option_list: positions
    answer: C
    error_type: direction_or_position
    evidence: a pipe carries water through the wall to a tap on the downstream side. This is locked at night
    explanation: “This” means the tap at the downstream end of the pipe. Nothing says that the pump on the well is locked.
  - id: q4
    question_type: diagram_labelling
    difficulty_band: 5
    prompt: Where is the part that was a present from another town?
    option_list: positions
    answer: A
    error_type: direction_or_position
    evidence: A hand pump on top of the well, a gift from a nearby town
    explanation: A “gift” is a present. The well is the narrow shaft upstream, and the pump is on top of it, not at the
      bottom.
  - id: q5
    question_type: diagram_labelling
    difficulty_band: 4.5
    prompt: Where is the red post?
    option_list: positions
    answer: B
    error_type: direction_or_position
    evidence: There is also a red post on the surface of the sand, next to the wall.
    explanation: “On the surface” means on top of the sand. The filter is next to the wall too, but it is at the bottom.
  - id: q6
    question_type: short_answer
    difficulty_band: 5.5
    prompt: How many days were needed to build the wall?
    accepted_answers:
      - 18 (days)
      - eighteen (days)
    max_word_count: 2
    allows_number: true
    error_type: number_or_date
    evidence: The wall itself then took eighteen days to finish.
    explanation: The wall took eighteen days. The three months were spent collecting stones before building began.
  - id: q7
    question_type: sentence_completion
    difficulty_band: 5.5
    prompt: The new crop that families grow beside the river is ___.
    accepted_answers:
      - mangoes
      - mangos
      - mango
    max_word_count: 1
    error_type: missed_paraphrase
    evidence: Families have always grown maize there, but they have now added mangoes
    explanation: “Have now added” shows that mangoes are new. Maize has always been grown there.
  - id: q8
    question_type: sentence_completion
    difficulty_band: 5
    prompt: The villagers' next project is a ___.
    accepted_answers:
      - clinic
    max_word_count: 1
    error_type: wrong_location
    evidence: Next, they plan to build a clinic.
    explanation: The clinic is still a plan. The school roof has already been bought.
