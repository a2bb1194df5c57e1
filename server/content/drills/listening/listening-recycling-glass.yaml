id: listening-recycling-glass
title: How glass is recycled
criterion: listening_following_structure
band: 6
minutes: 7
summary: Use signposts to follow a process from start to finish.
introduction: You will hear part of a lecture about what happens at a glass recycling plant.
script:
  part: 4
  speakers: {Lecturer: rms}
  lines:
    - speaker: Lecturer
      text: Today I'm going to follow a used bottle through the recycling plant at Denby Cross. I'll describe the process first, and then consider its benefits and its problems.
    - speaker: Lecturer
      text: When a lorry arrives, its load is weighed and tipped onto a moving belt. The first job is done by hand. Workers look out for things that people have put in the wrong bin, especially plates, which don't melt in the way that bottles do.
    - speaker: Lecturer
      text: Once that's been done, the glass is broken up. The pieces then pass under magnets, which lift out lids, and a surprising number of keys.
    - speaker: Lecturer
      text: That still leaves the labels. You might think they'd be washed off with water, but at this plant the next machine uses air to blow them away.
    - speaker: Lecturer
      text: The glass is now almost ready for melting. Before that can happen, though, it has to be separated by colour. This is the work of cameras, which examine thousands of pieces every second.
    - speaker: Lecturer
      text: By the way, that's why many towns no longer ask you to sort your bottles at home. Anyway, back to the process. The clean glass goes into a furnace, and while most of these burn gas, this one runs on electricity.
    - speaker: Lecturer
      text: The liquid is then shaped into new bottles, which are slowly cooled. In the final stage, a machine checks the thickness of every one, and any that fail go round again.
    - speaker: Lecturer
      text: So much for how it's done. Why is it worth doing? It saves energy and sand, of course, but for the owners of this plant, the biggest attraction is that they pay less tax.
    - speaker: Lecturer
      text: Let's turn, lastly, to the difficulties. Finding workers can be hard, and the machinery often needs repair. Above all, however, there's the cost of transport. Glass is heavy, and the nearest plant may be hundreds of miles away.
figure:
  kind: process
  title: Recycling a bottle
  steps:
    - Workers remove objects such as {q1}
    - Magnets pick out lids and {q2}
    - Paper is removed with {q3}
    - '{q4} sort the pieces by colour'
    - The glass is melted using {q5}
    - New bottles are tested for {q6}
items:
  - id: q1
    question_type: flow_chart_completion
    difficulty_band: 5.5
    prompt: Workers remove objects such as ___.
    accepted_answers: [plates]
    max_word_count: 1
    error_type: missed_signpost
    evidence: The first job is done by hand. Workers look out for things that people have put in the wrong bin, especially plates
    explanation: “The first job” signals this stage, and “especially” gives the example. Lids are removed later by a machine.
  - id: q2
    question_type: flow_chart_completion
    difficulty_band: 6
    prompt: Magnets pick out lids and ___.
    accepted_answers: [keys]
    max_word_count: 1
    error_type: missed_signpost
    evidence: which lift out lids, and a surprising number of keys
    explanation: “Once that’s been done” moves you to this stage, where magnets lift out keys. Labels belong to the next stage.
  - id: q3
    question_type: flow_chart_completion
    difficulty_band: 6
    prompt: Paper is removed with ___.
    accepted_answers: [air]
    max_word_count: 1
    error_type: missed_signpost
    evidence: the next machine uses air to blow them away
    explanation: “That still leaves the labels” introduces the paper. Water is only what “you might think”.
  - id: q4
    question_type: flow_chart_completion
    difficulty_band: 6.5
    prompt: ___ sort the pieces by colour.
    accepted_answers: [cameras]
    max_word_count: 1
    error_type: missed_signpost
    evidence: This is the work of cameras
    explanation: You hear “melting” first, but “before that can happen” brings in the sorting stage, done by cameras.
  - id: q5
    question_type: flow_chart_completion
    difficulty_band: 6
    prompt: The glass is melted using ___.
    accepted_answers: [electricity]
    max_word_count: 1
    error_type: missed_signpost
    evidence: while most of these burn gas, this one runs on electricity
    explanation: “Anyway, back to the process” ends the remark about towns and brings you to melting. Gas is used at other plants.
  - id: q6
    question_type: flow_chart_completion
    difficulty_band: 5.5
    prompt: New bottles are tested for ___.
    accepted_answers: [thickness]
    max_word_count: 1
    error_type: missed_signpost
    evidence: In the final stage, a machine checks the thickness of every one
    explanation: “In the final stage” signals the last box. Shaping and cooling are not on the chart, so keep waiting.
  - id: q7
    question_type: sentence_completion
    difficulty_band: 6.5
    prompt: For the plant’s owners, the main benefit is a saving in ___.
    accepted_answers: [tax, taxes]
    max_word_count: 1
    error_type: missed_signpost
    evidence: the biggest attraction is that they pay less tax
    explanation: “The biggest attraction” marks the main benefit. Energy and sand are smaller points.
  - id: q8
    question_type: short_answer
    difficulty_band: 6.5
    prompt: What is the industry’s greatest difficulty?
    accepted_answers:
      - (cost of) transport
      - transport cost
      - transport costs
      - (cost of) transportation
      - costs of transport
      - costs of transportation
      - the transport cost
      - the transport costs
      - (the) transportation cost
      - (the) transportation costs
    max_word_count: 3
    error_type: missed_signpost
    evidence: Above all, however, there's the cost of transport.
    explanation: “Above all” marks the greatest difficulty. Workers and machinery are mentioned first but matter less.
