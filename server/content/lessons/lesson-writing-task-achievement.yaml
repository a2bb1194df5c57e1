id: lesson-writing-task-achievement
title: Answering the whole question
criterion: writing_task_achievement
minutes: 6
drill: writing-understand-the-question
blocks:
  - kind: paragraph
    text: "An essay in excellent English can still get a low band if it answers the wrong question. Task Achievement is about what you say: whether you cover every part of the task, make your position clear and support your ideas. In Task 2, the exam calls this Task Response."
  - kind: heading
    text: Take the question apart
  - kind: paragraph
    text: Spend two minutes on the question before you plan. Look for three things.
  - kind: list
    items:
      - "The topic: what is the general subject?"
      - "The limits: which words make it narrower, such as “children”, “only” or “the best way”?"
      - "The instruction: do you need an opinion, two views, causes, solutions, or more than one of these?"
  - kind: example
    text: |-
      Question: “The best way to protect wild animals is to teach children about them. Do you agree?”
      Position: “Education helps, but protecting the places where animals live is more effective.”
    note: The words “the best way” ask you to compare. An essay that only explains why animals matter is on the topic, but it does not answer the question.
  - kind: heading
    text: Develop each idea
  - kind: paragraph
    text: "Two ideas that you explain are worth more than five that you only list. State your point, say why it is true, and then give an example or a result. Imagine a reader who asks “Why?” after each sentence. You do not need statistics: a realistic everyday example is enough."
  - kind: example
    text: Protecting forests is the most urgent step. Animals cannot survive without food and shelter, however much people know about them. If a forest is cleared this year, its wildlife will be gone before today’s pupils are old enough to act.
    note: The first sentence makes the point, the second gives the reason, and the third shows a result. All three support the position.
  - kind: paragraph
    text: Keep the same position from the introduction to the conclusion. You may accept that the other side has a good point, but then explain why your view is still stronger.
  - kind: heading
    text: In Task 1, give the big picture
  - kind: paragraph
    text: "A report needs an overview: one or two sentences that state the main pattern. Ask what is highest, what is lowest and what changed most. Then support the overview with selected figures. Do not add opinions or reasons that the chart does not show."
  - kind: example
    text: |-
      Data: over ten years, a café’s daily sales of tea fell from 90 cups to 40, while coffee rose from 50 to 120.
      Overview: “Overall, coffee replaced tea as the more popular drink.”
    note: The overview needs no numbers. Adding “because young people prefer coffee” would be a guess.
  - kind: tip
    text: Before you write your conclusion, read the question again. If it has two parts, check that you can point to a paragraph for each.
