id: listening-wetland-reserve
title: A survey day at a wetland reserve
criterion: listening_following_structure
band: 7
minutes: 7
summary: Follow compass directions and instructions given out of order.
introduction: You will hear a warden briefing volunteers who are going to count birds.
script:
  part: 2
  speakers: {Warden: slt}
  lines:
    - speaker: Warden
      text: Thanks for coming to help with the winter bird count. Let's get our bearings. We're at the visitor centre, on the southern edge of the reserve. From here, a track runs north to join the circuit around the lake.
    - speaker: Warden
      text: You'll need to collect your equipment from the tool store. Head west when you meet the circuit. Just where it bends north, a short side path branches off, and the store is at the end of that.
    - speaker: Warden
      text: Some of you will be based at the viewing tower. Carry on up the western side, and over the bridge. Ignore the hut immediately beyond it. The tower is further on, once the path has swung east, on the side away from the water.
    - speaker: Warden
      text: Others will be at the photography shelter. It used to be on the island, but it's now reached from the eastern side of the circuit, by a walkway that takes you out over the lake itself.
    - speaker: Warden
      text: We'll all meet for lunch at the old boat house, which, despite its name, is nowhere near the water. From the start of that walkway, go north, and leave the circuit at the corner. You'll find it just short of the woods.
    - speaker: Warden
      text: And should you need the first aid post, come back as though you were returning here. It's tucked into the angle between the circuit and our track, on the eastern side.
    - speaker: Warden
      text: Now, the count itself. You'll be entering numbers on the sheet, species by species, but not before you've made a note of the weather at the top. And even that should wait until you've tested your radio, since we all have to begin at the same moment.
    - speaker: Warden
      text: Count the geese first, as they're the most easily disturbed. Gulls come last, and swans just ahead of them, which leaves the ducks to be done second.
    - speaker: Warden
      text: I've talked a lot about procedure, and neat handwriting is always welcome. But if you remember only one thing, make it this. Birds flying overhead belong to nobody's total. Leave them out, or we'll count them twice.
figure:
  kind: drawing
  title: The reserve
  description: North is at the top. A track runs north from the visitor centre to a path around a lake, with H west of the track and C east of it. A side path from the south-west corner ends at F. On the west side a bridge crosses a stream, and B is just north of it. G is north of the northern path. A side path from the north-east corner leads to A, near the woods. A walkway from the east side ends at D in the lake. E is on an island.
  shapes:
    - {kind: ellipse, x: 29, y: 35, width: 43, height: 32, fill: water}
    - {kind: rectangle, x: 0, y: 50, width: 31, height: 4, fill: water}
    - {kind: ellipse, x: 35, y: 41, width: 14, height: 13, fill: grass}
    - {kind: path, points: [[50, 88], [50, 72]]}
    - {kind: path, points: [[50, 72], [22, 72], [22, 29], [78, 29], [78, 72], [50, 72]]}
    - {kind: path, points: [[22, 72], [12, 81]]}
    - {kind: path, points: [[78, 29], [85, 21]]}
    - {kind: path, points: [[78, 51], [67, 51]]}
    - {kind: rectangle, x: 19, y: 48, width: 6, height: 8}
    - {kind: rectangle, x: 72, y: 2, width: 26, height: 10, label: Woods, fill: grass}
    - {kind: rectangle, x: 32, y: 88, width: 36, height: 10, label: Visitor centre}
    - {kind: text, x: 50, y: 61, label: Lake}
    - {kind: text, x: 10, y: 59, label: Bridge}
    - {kind: arrow, points: [[7, 20], [7, 9]]}
    - {kind: text, x: 7, y: 5, label: N}
    - {kind: marker, x: 87, y: 18, label: A}
    - {kind: marker, x: 14, y: 42, label: B}
    - {kind: marker, x: 57, y: 79, label: C}
    - {kind: marker, x: 64, y: 51, label: D}
    - {kind: marker, x: 42, y: 47.5, label: E}
    - {kind: marker, x: 10, y: 83, label: F}
    - {kind: marker, x: 40, y: 21, label: G}
    - {kind: marker, x: 43, y: 79, label: H}
option_lists:
  positions:
    title: Positions
    options:
      - Position A
      - Position B
      - Position C
      - Position D
      - Position E
      - Position F
      - Position G
      - Position H
items:
  - id: q1
    question_type: map_labelling
    difficulty_band: 6.5
    prompt: Tool store
    option_list: positions
    answer: F
    error_type: direction_or_position
    evidence: Just where it bends north, a short side path branches off, and the store is at the end of that.
    explanation: Going west, the path bends north at the bottom left corner. The other side path is in the north-east.
  - id: q2
    question_type: map_labelling
    difficulty_band: 7
    prompt: Viewing tower
    option_list: positions
    answer: G
    error_type: direction_or_position
    evidence: The tower is further on, once the path has swung east, on the side away from the water.
    explanation: The path turns east along the top of the lake, and the tower is above it. The place just after the bridge is the hut to ignore.
  - id: q3
    question_type: map_labelling
    difficulty_band: 6.5
    prompt: Photography shelter
    option_list: positions
    answer: D
    error_type: direction_or_position
    evidence: by a walkway that takes you out over the lake itself
    explanation: The shelter is at the end of the walkway from the east side. It “used to be” on the island.
  - id: q4
    question_type: map_labelling
    difficulty_band: 7
    prompt: Old boat house
    option_list: positions
    answer: A
    error_type: direction_or_position
    evidence: go north, and leave the circuit at the corner. You'll find it just short of the woods.
    explanation: “Just short of the woods” means a little before them. Its name suggests the lake, but it is not near the water.
  - id: q5
    question_type: map_labelling
    difficulty_band: 7.5
    prompt: First aid post
    option_list: positions
    answer: C
    error_type: direction_or_position
    evidence: It's tucked into the angle between the circuit and our track, on the eastern side.
    explanation: “Our track” is the one from the visitor centre, and east is the right of the map. The place opposite is on the western side.
  - id: q6
    question_type: single_choice
    difficulty_band: 7.5
    prompt: What should volunteers do first when they are in position?
    options:
      - Record the weather
      - Check a piece of equipment
      - List the species present
    answer: B
    error_type: missed_signpost
    evidence: even that should wait until you've tested your radio
    explanation: She gives the steps backwards. The weather comes before the numbers, but testing the radio comes before both.
  - id: q7
    question_type: short_answer
    difficulty_band: 7.5
    prompt: Which birds should be counted third?
    accepted_answers: [(the) swans]
    max_word_count: 2
    error_type: missed_signpost
    evidence: Gulls come last, and swans just ahead of them
    explanation: The order is geese, ducks, swans, gulls. Swans are “just ahead of” the last group; ducks are named last but counted second.
  - id: q8
    question_type: single_choice
    difficulty_band: 6.5
    prompt: What is the warden’s most important instruction?
    options:
      - Ignore birds in flight.
      - Count each group twice.
      - Write the figures clearly.
    answer: A
    error_type: missed_signpost
    evidence: if you remember only one thing, make it this. Birds flying overhead belong to nobody's total.
    explanation: '“If you remember only one thing” signals the key point: leave out flying birds. Counting twice is the mistake she wants to avoid.'
