id: lesson-listening-following-structure
title: Keeping your place in a talk
criterion: listening_following_structure
minutes: 6
drill: listening-library-tour
blocks:
  - kind: paragraph
    text: In the test you hear each recording once, so losing your place can cost several marks. Two things help. The questions follow the order of the recording, and speakers use signposts, which are short phrases that tell you where the talk is going.
  - kind: heading
    text: Listen for signposts
  - kind: list
    items:
      - “Let’s turn to” and “that brings me to” start a new topic. Look at the next question.
      - “First”, “after that” and “once that’s done” move through steps.
      - “Before that” and “in between” give a step out of order.
      - “Above all” and “what really matters” introduce the main point.
      - “By the way” leaves the main topic, and “anyway” returns to it.
  - kind: paragraph
    text: The order in which you hear things is not always the order in which they happen. In a flow chart, or a question about what comes first, pay special attention to “before”, “after” and “until”.
  - kind: example
    text: |-
      The flow chart says “Wash the wool. Then ___ it. Then spin it.”
      You hear: “Once the wool has been washed, it’s almost ready for spinning. Before that, though, we have to comb it.”
    note: You hear spinning straight after washing, but “before that” puts another step between them. The answer is “comb”.
  - kind: heading
    text: Walk through a map
  - kind: paragraph
    text: Before a map question, find the starting point and read every label. Those places will be used to guide you. As you listen, move your finger along the route. Remember that left and right depend on the way you are walking. North, south, east and west never change.
  - kind: example
    text: |-
      You start at the bottom of a map.
      You hear: “Go up to the fountain and turn right. The ticket office is on your left, just beyond the bank.”
    note: After the turn you are walking towards the right side of the map, so your left is the top. Choose the building above the path. “Just beyond” means that you pass the bank first.
  - kind: heading
    text: If you get lost
  - kind: paragraph
    text: Always know what the next two questions are about. If you hear the topic of the second one, you have missed the first. Leave it and move on with the speaker. At the end, go back and guess, because a wrong answer costs no more than an empty one.
  - kind: tip
    text: Lecturers often announce their plan, as in “I’ll cover causes, effects and solutions”. Remember the order, because later they may only say “the second of these”.
