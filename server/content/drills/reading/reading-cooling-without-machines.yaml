id: reading-cooling-without-machines
title: Cooling without machines
criterion: reading_locating_information
band: 6.5
minutes: 12
summary: Find a technical description and match it to a diagram.
introduction: Read the passage, label the diagram and complete the notes. The school and its architect are invented.
passage:
  - Long before electricity, builders in the deserts of Iran were keeping houses habitable with towers that caught the wind
    and directed it indoors. When the architect Darya Mehran was asked to design a school for the town of Kesh Amar, where
    summer afternoons exceed forty degrees, she turned to the same principle. Her reason was not nostalgia. The town could
    have afforded to buy air conditioners and even to run them, but the nearest technician lived a day's drive away, and
    she had seen too many public buildings made useless by a single broken part.
  - Air enters the school through an opening at the top of a tower, on the side that faces the prevailing wind. Immediately
    inside this opening is a dust screen, woven from palm fibre. Halfway down the shaft, the air passes a rack of clay jars,
    which are unglazed, so that the water they contain seeps slowly through their sides and evaporates. Cooler and therefore
    heavier, the air sinks to the foot of the tower, where a shallow basin catches any drips.
  - From there it travels along a tunnel beneath the building. Midway between the tower and the point where it turns
    upwards, the tunnel is packed with granite blocks; these are chilled by the night air and go on absorbing heat for
    most of the following day. The air finally rises into the classroom at the end furthest from the tower, through a
    sliding grille in the floor, which teachers can adjust with one foot. As it is warmed by the pupils, it drifts up to a
    slot in the ceiling and escapes by way of a chimney. A black metal plate, salvaged from a lorry and fixed at the very
    top of the chimney, grows extremely hot in the sun and so keeps air moving upwards even when there is no wind.
  - 'Measurements taken over the first two summers showed that the classroom stayed, on average, eleven degrees cooler than
    the playground. Mehran had expected teachers to mention this first when they were interviewed. In fact, what they valued
    most was the silence: in their previous schools, they had been obliged to shout over the fans. Attendance, which used
    to fall sharply in the hottest months, now hardly varies through the year.'
  - There have been difficulties. Mehran had taken precautions against insects, but had not thought of pigeons, which found
    the tower an ideal nesting place until wires were stretched across it. The local water is rich in minerals, and these
    gradually block the pores of the jars, so that a new set is needed every spring. Mehran regards this as an acceptable
    weakness. The replacements are made by a potter whose workshop is four hundred metres from the school gate.
figure:
  kind: drawing
  title: The school from the side
  description: A side view. Wind blows from the left towards a tall tower. An underground tunnel runs from the foot of the
    tower to the right-hand end of a classroom, which has a chimney on its roof. A is where the ceiling meets the chimney.
    B is halfway down the tower. C is in the classroom floor at the right. D is at the top of the tower. E is at the top
    of the chimney. F is at the foot of the tower. G is in the middle of the tunnel.
  shapes:
    - {kind: rectangle, x: 2, y: 70, width: 96, height: 28, fill: grass}
    - {kind: rectangle, x: 18, y: 10, width: 14, height: 80, fill: building}
    - {kind: rectangle, x: 32, y: 78, width: 60, height: 12, fill: building}
    - {kind: rectangle, x: 80, y: 70, width: 12, height: 8, fill: building}
    - {kind: rectangle, x: 38, y: 42, width: 56, height: 28, label: Classroom, fill: building}
    - {kind: rectangle, x: 56, y: 18, width: 12, height: 24, fill: building}
    - {kind: text, x: 8, y: 11, label: Wind}
    - {kind: arrow, points: [[2, 17], [16, 17]]}
    - {kind: text, x: 25, y: 6, label: Tower}
    - {kind: text, x: 56, y: 95, label: Tunnel}
    - {kind: marker, x: 62, y: 42, label: A}
    - {kind: marker, x: 25, y: 50, label: B}
    - {kind: marker, x: 86, y: 70, label: C}
    - {kind: marker, x: 25, y: 17, label: D}
    - {kind: marker, x: 62, y: 17, label: E}
    - {kind: marker, x: 25, y: 84, label: F}
    - {kind: marker, x: 56, y: 84, label: G}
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
      - Position G
items:
  - id: q1
    question_type: diagram_labelling
    difficulty_band: 6
    prompt: Where is the dust screen?
    option_list: positions
    answer: D
    error_type: direction_or_position
    evidence: Immediately inside this opening is a dust screen
    explanation: “This opening” is the one at the top of the tower, where air enters. The top of the chimney is where air
      leaves.
  - id: q2
    question_type: diagram_labelling
    difficulty_band: 6
    prompt: Where are the clay jars?
    option_list: positions
    answer: B
    error_type: direction_or_position
    evidence: Halfway down the shaft, the air passes a rack of clay jars
    explanation: The “shaft” is the inside of the tower. The foot of the tower holds the basin, not the jars.
  - id: q3
    question_type: diagram_labelling
    difficulty_band: 6.5
    prompt: Where are the granite blocks?
    option_list: positions
    answer: G
    error_type: direction_or_position
    evidence: Midway between the tower and the point where it turns upwards, the tunnel is packed with granite blocks
    explanation: “Midway” places the blocks in the middle of the tunnel. The tower and the upward turn are only its two
      ends.
  - id: q4
    question_type: diagram_labelling
    difficulty_band: 6.5
    prompt: Where is the part that staff use to control the airflow?
    option_list: positions
    answer: C
    error_type: direction_or_position
    evidence: through a sliding grille in the floor, which teachers can adjust with one foot
    explanation: Teachers adjust the grille, which is in the floor. The slot in the ceiling is not described as adjustable.
  - id: q5
    question_type: diagram_labelling
    difficulty_band: 7
    prompt: Where is the part that previously served a different purpose?
    option_list: positions
    answer: E
    error_type: missed_paraphrase
    evidence: A black metal plate, salvaged from a lorry and fixed at the very top of the chimney
    explanation: “Salvaged from a lorry” means that the plate was saved and reused. It is at the top of the chimney, not
      at its base.
  - id: q6
    question_type: note_completion
    difficulty_band: 6.5
    heading: The school in use
    prompt: 'Benefit that staff appreciated most: the ___'
    accepted_answers:
      - silence
    max_word_count: 1
    error_type: keyword_match
    evidence: what they valued most was the silence
    explanation: Teachers valued the silence most. Mehran had expected them to name the cooler temperature.
  - id: q7
    question_type: note_completion
    difficulty_band: 6.5
    heading: The school in use
    prompt: 'Unforeseen problem: ___ got into the tower'
    accepted_answers:
      - pigeons
    max_word_count: 1
    error_type: keyword_match
    evidence: had not thought of pigeons, which found the tower an ideal nesting place
    explanation: “Had not thought of” matches “unforeseen”. She had already planned for insects.
  - id: q8
    question_type: note_completion
    difficulty_band: 7
    heading: The school in use
    prompt: Jars must be changed annually because of a build-up of ___
    accepted_answers:
      - minerals
    max_word_count: 1
    error_type: missed_paraphrase
    evidence: The local water is rich in minerals, and these gradually block the pores of the jars
    explanation: Minerals slowly block the jars, so new ones are needed each spring. The pores are what is blocked, not
      what builds up.
