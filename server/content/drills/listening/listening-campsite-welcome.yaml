id: listening-campsite-welcome
title: Finding your way round a campsite
criterion: listening_following_structure
band: 5.5
minutes: 7
summary: Follow turns on a map and notice each new topic.
introduction: You will hear the owner of a campsite talking to some new arrivals.
script:
  part: 2
  speakers: {Owner: awb}
  lines:
    - speaker: Owner
      text: Welcome to Pine Valley Campsite. I'll show you where everything is on the map, and after that I'll tell you our three rules.
    - speaker: Owner
      text: We're at the gate, at the bottom of the map, next to the office. The main road goes straight up from here to the river, and two smaller paths lead off it.
    - speaker: Owner
      text: For the showers, go up the road and take the first path, which is on your left. The showers are at the very end of that path.
    - speaker: Owner
      text: If you need bread or milk, we have a small shop. Stay on the main road. The shop is on your right, exactly opposite the start of that first path.
    - speaker: Owner
      text: Now, the laundry. Carry on up the road and take the second path, which goes off to the right. The laundry is halfway along, on your left. If you reach the building at the end, you've gone too far.
    - speaker: Owner
      text: The barbecue area is a lovely place to spend the evening. Follow the main road all the way to the river. You'll see it on your left, between the road and the woods.
    - speaker: Owner
      text: And for children, there's a games room. It's the building I mentioned a moment ago, at the far end of the second path.
    - speaker: Owner
      text: Right, let's move on to the rules. The first is about noise. Quiet music is fine at any time, but we don't allow driving after ten at night.
    - speaker: Owner
      text: The second rule is there because of the foxes. They love to carry things away and chew them, so please keep your shoes inside your tent.
    - speaker: Owner
      text: And the last rule is the most important of all. You're welcome to go swimming in the river, but fishing is not allowed, because the hooks can hurt our water birds. Enjoy your stay.
figure:
  kind: drawing
  title: Pine Valley Campsite
  description: A road runs north from the gate to a river. The office is east of the gate. A first path goes west from the road and ends at C. F is east of the road, facing that path. Further north, a second path goes east and ends at A. Halfway along it, E is on the north side and B on the south side. Near the river, D is west of the road, next to the woods.
  shapes:
    - {kind: rectangle, x: 0, y: 2, width: 100, height: 9, label: River, fill: water}
    - {kind: path, points: [[45, 91], [45, 12]]}
    - {kind: path, points: [[45, 68], [18, 68]]}
    - {kind: path, points: [[45, 42], [83, 42]]}
    - {kind: rectangle, x: 3, y: 14, width: 22, height: 22, label: Woods, fill: grass}
    - {kind: rectangle, x: 51, y: 81, width: 20, height: 10, label: Office}
    - {kind: rectangle, x: 4, y: 61, width: 14, height: 14}
    - {kind: rectangle, x: 50, y: 63, width: 14, height: 11}
    - {kind: rectangle, x: 58, y: 27, width: 14, height: 11}
    - {kind: rectangle, x: 58, y: 46, width: 14, height: 11}
    - {kind: rectangle, x: 83, y: 35, width: 14, height: 14}
    - {kind: rectangle, x: 28, y: 14, width: 13, height: 13, fill: none}
    - {kind: text, x: 45, y: 96, label: Gate}
    - {kind: marker, x: 90, y: 42, label: A}
    - {kind: marker, x: 65, y: 51.5, label: B}
    - {kind: marker, x: 11, y: 68, label: C}
    - {kind: marker, x: 34.5, y: 20.5, label: D}
    - {kind: marker, x: 65, y: 32.5, label: E}
    - {kind: marker, x: 57, y: 68.5, label: F}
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
items:
  - id: q1
    question_type: map_labelling
    difficulty_band: 5
    prompt: Showers
    option_list: positions
    answer: C
    error_type: direction_or_position
    evidence: take the first path, which is on your left. The showers are at the very end of that path.
    explanation: The first path goes left from the road, and the showers are at its end. The path on the right is the second one.
  - id: q2
    question_type: map_labelling
    difficulty_band: 5.5
    prompt: Shop
    option_list: positions
    answer: F
    error_type: direction_or_position
    evidence: The shop is on your right, exactly opposite the start of that first path.
    explanation: The shop is beside the main road, facing the first path. The buildings on the second path are too far.
  - id: q3
    question_type: map_labelling
    difficulty_band: 6
    prompt: Laundry
    option_list: positions
    answer: E
    error_type: direction_or_position
    evidence: The laundry is halfway along, on your left.
    explanation: When you walk to the right of the map, your left is the top. The building below the path is on your right.
  - id: q4
    question_type: map_labelling
    difficulty_band: 5.5
    prompt: Barbecue area
    option_list: positions
    answer: D
    error_type: direction_or_position
    evidence: You'll see it on your left, between the road and the woods.
    explanation: It is at the river end of the road, next to the woods. No other place lies between the road and the woods.
  - id: q5
    question_type: map_labelling
    difficulty_band: 5.5
    prompt: Games room
    option_list: positions
    answer: A
    error_type: direction_or_position
    evidence: at the far end of the second path
    explanation: The second path is the one that goes right. The end of the first path is the showers.
  - id: q6
    question_type: note_completion
    difficulty_band: 5
    heading: Campsite rules
    prompt: 'Rule 1: No ___ late at night'
    accepted_answers: [driving]
    max_word_count: 1
    error_type: missed_signpost
    evidence: we don't allow driving after ten at night
    explanation: “Let’s move on to the rules” and “the first” prepare you for this answer. Quiet music is allowed, but driving is not.
  - id: q7
    question_type: note_completion
    difficulty_band: 5.5
    prompt: 'Rule 2: Do not leave ___ outside'
    accepted_answers: [shoes]
    max_word_count: 1
    error_type: missed_signpost
    evidence: please keep your shoes inside your tent
    explanation: “The second rule” signals this point. He gives the reason, the foxes, before the rule about shoes.
  - id: q8
    question_type: note_completion
    difficulty_band: 6
    prompt: 'Most important rule: No ___'
    accepted_answers: [fishing]
    max_word_count: 1
    error_type: missed_signpost
    evidence: the last rule is the most important of all. You're welcome to go swimming in the river, but fishing is not allowed
    explanation: “The most important of all” signals the rule against fishing. Swimming is allowed.
