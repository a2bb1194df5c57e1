id: writing-understand-the-question
title: Understand the essay question
criterion: writing_task_achievement
band: 5
minutes: 8
summary: See what a question asks and keep to it.
introduction: An essay must answer the exact question. Decide what each question asks for, and which ideas belong in the answer.
option_lists:
  tasks:
    title: What the essay must cover
    options:
      - Causes and effects
      - A personal story
      - Good and bad points
      - Solutions only
      - Two views and your opinion
      - Causes and solutions
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 4
    prompt: |-
      “Should children have their own mobile phones?”
      Which idea belongs in this essay?
    options:
      - A child can call home in an emergency.
      - Office workers get too many calls.
      - Children need to eat more fruit.
      - Phone factories employ many people.
    answer: A
    error_type: off_topic
    explanation: Calling home is a reason for a child to have a phone. The idea about office workers mentions phones but not children.
  - id: q2
    question_type: single_choice
    difficulty_band: 4.5
    prompt: |-
      “All students should wear a uniform. Do you agree?”
      Which sentence gives a clear position?
    options:
      - Uniforms are a topic that many people discuss.
      - This essay will look at uniforms.
      - In my view, uniforms should be optional.
      - Some parents are in favour of uniforms.
    answer: C
    error_type: unclear_position
    explanation: “In my view … optional” shows that the writer disagrees. “Some parents are in favour” gives only other people’s view.
  - id: q3
    question_type: matching_features
    difficulty_band: 5
    prompt: |-
      What must you write about?
      “Many rivers are polluted. Why is this, and what can be done?”
    option_list: tasks
    answer: F
    error_type: off_topic
    explanation: “Why” asks for causes and “what can be done” asks for solutions. The question does not ask about the effects of pollution.
  - id: q4
    question_type: matching_features
    difficulty_band: 5
    prompt: |-
      What must you write about?
      “More people now shop online. What are the benefits and drawbacks of this?”
    option_list: tasks
    answer: C
    error_type: off_topic
    explanation: “Benefits” are good points and “drawbacks” are bad ones. You do not need to explain why people shop online.
  - id: q5
    question_type: matching_features
    difficulty_band: 5
    prompt: |-
      What must you write about?
      “Some say zoos protect animals. Others call them cruel. Discuss each side and say what you think.”
    option_list: tasks
    answer: E
    error_type: off_topic
    explanation: You must explain what both groups believe and then add your own opinion. A list of good and bad points would leave out your opinion.
  - id: q6
    question_type: matching_features
    difficulty_band: 5.5
    prompt: |-
      What must you write about?
      “Families are getting smaller. What has led to this, and how does it change society?”
    option_list: tasks
    answer: A
    error_type: off_topic
    explanation: “What has led to this” asks for causes, and “how does it change society” asks for effects. No solution is requested.
  - id: q7
    question_type: multiple_choice
    difficulty_band: 5
    prompt: |-
      “What are the advantages of living in a village?”
      Which TWO ideas answer the question?
    options:
      - There are few buses in the evening.
      - Neighbours know and help one another.
      - Jobs are hard to find.
      - The air is cleaner.
      - Cities have better hospitals.
    answers:
      - B
      - D
    error_type: off_topic
    explanation: Clean air and helpful neighbours are good points of village life. Few buses and few jobs are disadvantages, which this question does not ask for.
  - id: q8
    question_type: single_choice
    difficulty_band: 5
    prompt: |-
      “Team sports teach children to work together.”
      Which example supports this idea?
    options:
      - Basketball needs very little equipment.
      - Running makes children’s legs stronger.
      - Football is watched by millions of children.
      - Footballers learn to pass instead of playing alone.
    answer: D
    error_type: underdeveloped_idea
    explanation: Passing the ball shows children working together. The popularity of football says nothing about what it teaches.
  - id: q9
    question_type: single_choice
    difficulty_band: 5.5
    prompt: |-
      “Why do young people leave small towns? How could they be encouraged to stay?”
      A plan has two paragraphs: few jobs; boring evenings. What is missing?
    options:
      - The history of small towns
      - Ways to keep young people there
      - The problems of older people
      - Reasons why young people move away
    answer: B
    error_type: off_topic
    explanation: Both paragraphs give reasons for leaving, so the second question has no answer yet. More reasons would not fix this.
  - id: q10
    question_type: single_choice
    difficulty_band: 6
    prompt: |-
      An essay argues that buses should be free for everyone.
      Which conclusion keeps the same position?
    options:
      - Fares should be a little lower.
      - It is hard to say who should pay.
      - Ending all fares would be worth the cost.
      - Only students should travel free.
    answer: C
    error_type: unclear_position
    explanation: “Ending all fares” means the same as “free for everyone”. Free travel for only some groups is a different position.
