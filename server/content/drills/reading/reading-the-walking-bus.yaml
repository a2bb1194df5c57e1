id: reading-the-walking-bus
title: The walking bus
criterion: reading_evaluating_statements
band: 5
minutes: 10
summary: Decide whether a statement is True, False or Not Given.
introduction: Do the statements agree with the information in the passage? The people and places named in this passage are
  invented.
passage:
  - 'Every morning at ten past eight, a bus leaves the corner of Mill Lane in the town of Denholt. It has a driver, a timetable
    and six stops, but it has no wheels and no engine. It is a “walking bus”: a line of children who go to school on foot,
    with one adult at the front and another at the back. Everyone wears a bright yellow jacket so that drivers can see them
    easily.'
  - The idea came from Samir Qureshi, whose two daughters attend Denholt Primary School. In 2018, he counted more than two
    hundred cars outside the school gate on a single morning. Most of the families lived less than a kilometre away. When
    he asked other parents why they drove, the most common answer was that the roads were too busy for children to walk
    alone. “They were driving because of the traffic,” he says, “but they were the traffic.”
  - The first walking bus had only nine passengers. Today there are five routes, and about 140 children use them. Families
    do not pay anything for the service. The jackets are provided by a local supermarket, and the adults are all volunteers.
    Some are parents, but more than half are retired people. Each volunteer must complete a short road safety course before
    starting.
  - The bus runs in all kinds of weather, including rain and snow. However, it operates only in the mornings. The organisers
    tried an afternoon service for one term, but so many children stayed late for sports and music clubs that it was impossible
    to choose a good time to leave.
  - The number of cars at the gate has now fallen by about a third. Teachers have noticed another change. They say that
    the children who walk are calmer in the first lesson of the day, perhaps because they have already had twenty minutes
    to talk to their friends. Fewer pupils arrive late, too, since the bus does not wait for anyone.
  - Two other schools in the area have asked Qureshi for advice. He tells them that finding children is easy, and that the
    difficult part is finding enough adults. His own daughters will soon move to secondary school, but he intends to go
    on leading the Mill Lane route. “It is the best part of my day,” he says.
items:
  - id: q1
    question_type: true_false_not_given
    difficulty_band: 4.5
    prompt: Two adults travel with the children on the Mill Lane walking bus.
    answer: 'True'
    error_type: missed_paraphrase
    evidence: with one adult at the front and another at the back
    explanation: One adult at the front and another at the back makes two. The number is not written, but the information
      is given.
  - id: q2
    question_type: true_false_not_given
    difficulty_band: 5
    prompt: Samir Qureshi used to drive his daughters to school.
    answer: Not Given
    error_type: false_vs_not_given
    evidence: When he asked other parents why they drove
    explanation: We learn that other parents drove. The passage does not say how his own daughters travelled, so we cannot
      choose True or False.
  - id: q3
    question_type: true_false_not_given
    difficulty_band: 5
    prompt: Parents' main reason for driving was to save time.
    answer: 'False'
    error_type: keyword_match
    evidence: the most common answer was that the roads were too busy for children to walk alone
    explanation: The main reason was busy roads. Time is not mentioned, but a different main reason is given, so the answer
      is False.
  - id: q4
    question_type: true_false_not_given
    difficulty_band: 4.5
    prompt: The walking bus is free to use.
    answer: 'True'
    error_type: missed_paraphrase
    evidence: Families do not pay anything for the service.
    explanation: “Do not pay anything” means that it is free. Do not choose Not Given just because the word “free” is missing.
  - id: q5
    question_type: true_false_not_given
    difficulty_band: 5.5
    prompt: Only a small share of the volunteers have retired from work.
    answer: 'False'
    error_type: missed_qualifier
    evidence: Some are parents, but more than half are retired people.
    explanation: “More than half” is not a small share. The word “some” describes the parents.
  - id: q6
    question_type: true_false_not_given
    difficulty_band: 4.5
    prompt: The walking bus is cancelled when it snows.
    answer: 'False'
    error_type: missed_paraphrase
    evidence: The bus runs in all kinds of weather, including rain and snow.
    explanation: The bus still runs in snow. It was the afternoon service that stopped, for a different reason.
  - id: q7
    question_type: true_false_not_given
    difficulty_band: 5.5
    prompt: Children who walk to school get higher marks than other pupils.
    answer: Not Given
    error_type: false_vs_not_given
    evidence: the children who walk are calmer in the first lesson of the day
    explanation: Teachers say these children are calmer. That might help their marks, but the passage says nothing about
      marks.
  - id: q8
    question_type: true_false_not_given
    difficulty_band: 5.5
    prompt: Qureshi plans to stay involved after his children leave the primary school.
    answer: 'True'
    error_type: missed_paraphrase
    evidence: His own daughters will soon move to secondary school, but he intends to go on leading the Mill Lane route.
    explanation: “Intends to go on” means “plans to continue”. His daughters are leaving, but he is not.
