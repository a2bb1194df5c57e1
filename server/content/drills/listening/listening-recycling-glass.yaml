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
      text: Today I'm going to follow a used bottle through one recycling plant. I'll describe the process first, and then consider its benefits and its problems.
    - speaker: Lecturer
      text: When a lorry arrives, its load is weighed and tipped onto a moving belt. The first job is done by hand. Workers look out for things that people have put in the wrong bin, especially plates, which don't melt in the way that bottles do.
    - speaker: Lecturer
      text: Once that's been done, the glass is broken up. The pieces then pass under magnets, which lift out any steel lids.
    - speaker: Lecturer
      text: That still leaves the labels. You might think they'd be washed off with water, but at this plant the next machine uses air to blow them away.
    - speaker: Lecturer
      text: The glass is now almost ready for melting. Before that can happen, though, it has to be separated by colour. This is the work of cameras, which examine thousands of pieces every second.
    - speaker: Lecturer
      text: By the way, that's why many towns no longer ask you to sort your bottles at home. Anyway, back to the process. The clean glass is mixed with sand and other raw materials, and heated to about fifteen hundred degrees.
    - speaker: Lecturer
      text: The liquid is then shaped into new bottles, which are slowly cooled. In the final stage, every one is checked for cracks, and any that fail go round again.
    - speaker: Lecturer
      text: So much for how it's done. Why is it worth doing? It reduces waste, of course, and it means less digging for materials. But for the manufacturer, the biggest attraction is the saving in energy, since old glass melts more easily.
    - speaker: Lecturer
      text: Let's turn, lastly, to the difficulties. Finding workers can be hard, and the machinery often needs repair. Above all, however, there's the cost of transport. Glass is heavy, and the nearest plant may be hundreds of miles away.
figure:
  kind: process
  title: Recycling a bottle
  steps:
    - Workers remove objects such as {q1}
    - Glass is crushed, and {q2} remove metal
    - Paper is removed with {q3}
    - '{q4} sort the pieces by colour'
    - Glass is melted with materials such as {q5}
    - New bottles are inspected for {q6}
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
    prompt: Glass is crushed, and ___ remove metal.
    accepted_answers: [magnets]
    max_word_count: 1
    error_type: missed_signpost
    evidence: The pieces then pass under magnets
    explanation: “Once that’s been done” moves you to this stage. Magnets do the removing; the lids are the metal.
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
    prompt: Glass is melted with materials such as ___.
    accepted_answers: [sand]
    max_word_count: 1
    error_type: missed_signpost
    evidence: Anyway, back to the process. The clean glass is mixed with sand
    explanation: “Anyway, back to the process” ends the remark about towns. The next stage adds sand.
  - id: q6
    question_type: flow_chart_completion
    difficulty_band: 5.5
    prompt: New bottles are inspected for ___.
    accepted_answers: [cracks]
    max_word_count: 1
    error_type: missed_signpost
    evidence: In the final stage, every one is checked for cracks
    explanation: “In the final stage” signals the last box. Shaping and cooling are not on the chart, so keep waiting.
  - id: q7
    question_type: sentence_completion
    difficulty_band: 6.5
    prompt: For glass makers, the main benefit is a reduction in the amount of ___ used.
    accepted_answers: [energy]
    max_word_count: 1
    error_type: missed_signpost
    evidence: the biggest attraction is the saving in energy
    explanation: “The biggest attraction” marks the main benefit. Less waste and fewer materials are smaller points.
  - id: q8
    question_type: short_answer
    difficulty_band: 6.5
    prompt: What is the industry’s greatest difficulty?
    accepted_answers: [(cost of) transport, transport cost, transport costs, (cost of) transportation]
    max_word_count: 3
    error_type: missed_signpost
    evidence: Above all, however, there's the cost of transport.
    explanation: “Above all” marks the greatest difficulty. Workers and machinery are mentioned first but matter less.
