id: listening-rainwater-system
title: A rainwater system for a school
criterion: listening_following_structure
band: 6.5
minutes: 7
summary: Follow a description around a diagram and through a test.
introduction: You will hear an engineering student, Nadia, explaining her design to her tutor.
script:
  part: 3
  speakers: {Tutor: awb, Nadia: slt}
  lines:
    - speaker: Tutor
      text: So, Nadia, this is your system for watering the school garden. Talk me through the diagram.
    - speaker: Nadia
      text: Well, rain runs off the roof and along the top pipe towards the tank. It passes through two small boxes on the way. The first is just for inspection. The second, right before the pipe turns downwards, holds the flow meter.
    - speaker: Tutor
      text: And then the water drops into the tank. What's inside?
    - speaker: Nadia
      text: Two things. There's a float at the surface, which shows the level. Then down on the floor of the tank, there's a heater, to stop it freezing.
    - speaker: Tutor
      text: I'd have expected the pump to be down there.
    - speaker: Nadia
      text: It's easier to repair if it's outside. You can see two pipes leaving the far side of the tank. Follow the lower one, and the pump is the first thing you come to.
    - speaker: Tutor
      text: And where's the filter? Most people put it up by the roof.
    - speaker: Nadia
      text: The children couldn't reach it there to clean it. So stay on that same pipe, go round the bend, and it's just before the water reaches the garden.
    - speaker: Tutor
      text: Which leaves the upper pipe.
    - speaker: Nadia
      text: That's the overflow. I've fitted an alarm at the end of it, so they'll know when water is being wasted.
    - speaker: Tutor
      text: Good. Now, before you install it, you'll need to test it. Start by filling the tank and leaving it overnight. In the morning, examine all the joints, because that's where any leaks will be.
    - speaker: Nadia
      text: And then run the pump?
    - speaker: Tutor
      text: Not yet. Before you do, throw some sand into the tank, so that the filter has something to catch. Then switch on, and let it run for an hour.
    - speaker: Nadia
      text: Should I be measuring anything?
    - speaker: Tutor
      text: While it's running, note the pressure every ten minutes. If it changes, something's blocked. Eventually you'll write a report for me, but the step before that is to send a sample to the laboratory.
figure:
  kind: drawing
  title: Rainwater system, side view
  description: A pipe runs right from the roof at the top left, through D and then G, and turns down into a tank. Inside the tank, B is at the water surface and E is at the bottom. Two pipes leave the right side of the tank. The upper one ends at A. The lower one passes through F, bends down and passes through C to the garden.
  shapes:
    - {kind: rectangle, x: 2, y: 6, width: 16, height: 12, label: Roof}
    - {kind: path, points: [[18, 12], [54, 12], [54, 28]]}
    - {kind: path, points: [[60, 34], [86, 34]]}
    - {kind: path, points: [[60, 62], [88, 62], [88, 86]]}
    - {kind: rectangle, x: 24, y: 28, width: 36, height: 42, fill: none}
    - {kind: rectangle, x: 24, y: 41, width: 36, height: 29, fill: water}
    - {kind: rectangle, x: 66, y: 86, width: 32, height: 12, label: Garden, fill: grass}
    - {kind: text, x: 42, y: 76, label: Tank}
    - {kind: marker, x: 88, y: 34, label: A}
    - {kind: marker, x: 36, y: 41, label: B}
    - {kind: marker, x: 88, y: 77, label: C}
    - {kind: marker, x: 28, y: 12, label: D}
    - {kind: marker, x: 44, y: 65, label: E}
    - {kind: marker, x: 72, y: 62, label: F}
    - {kind: marker, x: 44, y: 12, label: G}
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
items:
  - id: q1
    question_type: diagram_labelling
    difficulty_band: 6
    prompt: Flow meter
    option_list: positions
    answer: G
    error_type: direction_or_position
    evidence: The second, right before the pipe turns downwards, holds the flow meter.
    explanation: The meter is in the second box on the top pipe. The first box, nearer the roof, is for inspection.
  - id: q2
    question_type: diagram_labelling
    difficulty_band: 6.5
    prompt: Pump
    option_list: positions
    answer: F
    error_type: direction_or_position
    evidence: Follow the lower one, and the pump is the first thing you come to.
    explanation: The pump is the first part on the lower pipe. The tutor expected it on the floor of the tank, but that is the heater.
  - id: q3
    question_type: diagram_labelling
    difficulty_band: 7
    prompt: Filter
    option_list: positions
    answer: C
    error_type: direction_or_position
    evidence: stay on that same pipe, go round the bend, and it's just before the water reaches the garden
    explanation: “That same pipe” is the lower one, and the filter is after its bend. Other people put filters near the roof, but Nadia did not.
  - id: q4
    question_type: diagram_labelling
    difficulty_band: 6
    prompt: Alarm
    option_list: positions
    answer: A
    error_type: direction_or_position
    evidence: That's the overflow. I've fitted an alarm at the end of it
    explanation: The overflow is the upper pipe leaving the tank, and the alarm is at its end. The part at the water surface is a float.
  - id: q5
    question_type: flow_chart_completion
    difficulty_band: 6.5
    heading: Testing the system
    prompt: 'Stage 1: Fill the tank and check the ___ the next day.'
    accepted_answers: [joints]
    max_word_count: 1
    error_type: missed_signpost
    evidence: In the morning, examine all the joints
    explanation: “Start by” opens stage 1, and “in the morning” is the next day. She checks the joints; leaks are what she might find there.
  - id: q6
    question_type: flow_chart_completion
    difficulty_band: 6.5
    prompt: 'Stage 2: Add ___ to the water.'
    accepted_answers: [sand]
    max_word_count: 1
    error_type: missed_signpost
    evidence: Before you do, throw some sand into the tank
    explanation: “Not yet. Before you do” shows that adding sand comes before running the pump.
  - id: q7
    question_type: flow_chart_completion
    difficulty_band: 6.5
    prompt: 'Stage 3: Run the pump and record the ___ regularly.'
    accepted_answers: [pressure]
    max_word_count: 1
    error_type: missed_signpost
    evidence: While it's running, note the pressure every ten minutes.
    explanation: “While it’s running” keeps you in stage 3, and “note” means record. She records the pressure, not the flow or the level.
  - id: q8
    question_type: flow_chart_completion
    difficulty_band: 7.5
    prompt: 'Stage 4: Submit a ___. (Stage 5: Write up the results.)'
    accepted_answers: [sample]
    max_word_count: 1
    error_type: missed_signpost
    evidence: the step before that is to send a sample to the laboratory
    explanation: The report is mentioned first, but “the step before that” is sending a sample.
