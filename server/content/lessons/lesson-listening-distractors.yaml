id: lesson-listening-distractors
title: Waiting for the final answer
criterion: listening_distractors
minutes: 6
drill: listening-restaurant-booking
blocks:
  - kind: paragraph
    text: A distractor is a detail that sounds like the answer but is not. If a question asks for a day, you will often hear two or three days. Your job is to decide which one answers this exact question. Luckily, distractors follow a few patterns that you can learn.
  - kind: heading
    text: Four common patterns
  - kind: list
    items:
      - The speaker corrects a mistake. Listen for “sorry”, “I mean”, “actually” and “make that”.
      - The detail belongs to another time. Listen for “used to”, “last year”, “normally” and “from next month”.
      - A plan did not happen. Listen for “we were going to”, “I’d hoped to” and “I would, if”.
      - One person suggests something and the other refuses. Listen for “I’m not sure”, “the trouble is” and “I’d rather”.
  - kind: example
    text: |-
      The form says “Class meets in Room ___”.
      You hear: “We’re normally in Room 4. That’s being painted, so they offered us Room 9, but it was too small. We’ve ended up in Room 6.”
    note: “Normally” warns you that Room 4 is about to change, and “but” cancels Room 9. “We’ve ended up in” gives the result, so the answer is 6.
  - kind: heading
    text: The last thing is not always right
  - kind: paragraph
    text: Some students always choose the last detail that they hear. That works in easy questions, but in harder ones the speakers often return to an earlier idea without naming it again. Keep every option in mind until the topic changes.
  - kind: example
    text: |-
      The question asks how two students will collect their data.
      You hear: “We could do interviews.” “An online survey would be quicker.” “But hardly anyone replied to our last one.” “True. Let’s stick with your idea, then.”
    note: The survey is the last method named, but it is rejected. “Your idea” points back to the first suggestion, so the answer is interviews.
  - kind: heading
    text: Read the question exactly
  - kind: paragraph
    text: One small word in the question often separates the answer from the distractor. Look for words such as “now”, “main”, “first” and “most”. Check whose opinion you need, too. If the question asks what the speakers agree on, one person’s view is not enough. Wait for the other person to accept it with a phrase such as “fair enough” or “that’s true”.
  - kind: tip
    text: Note the first possible answer, but keep listening for one or two more sentences. Be ready to change it when you hear “but”, “actually” or “instead”.
