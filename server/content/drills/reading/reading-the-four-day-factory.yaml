id: reading-the-four-day-factory
title: The four-day factory
criterion: reading_evaluating_statements
band: 6
minutes: 11
summary: Check quantities, comparisons and causes against the text.
introduction: Do the statements agree with the information in the passage? The people and places named in this passage are
  invented.
passage:
  - Most experiments with a shorter working week have taken place in offices, where output is hard to measure and a good
    deal of time is lost in meetings. That is why the trial at Norrby Furniture attracted such attention. The company makes
    wooden chairs, and at the end of any week it knows exactly how many it has produced. In 2021, it moved all 180 of its
    employees from forty hours to thirty-four, spread over four days, while leaving their weekly pay unchanged.
  - The managing director, Karin Elfving, admits that her motive was not the well-being of her staff. A battery plant had
    opened nearby, offering wages that she could not match, and she was losing several experienced workers every month.
    Time was the only thing she had left to offer. The company's board agreed to a twelve-month trial, on condition that
    it would be stopped if production dropped by more than five per cent in any quarter.
  - It very nearly was. Output fell by four per cent in the first three months. Elfving then asked each team to list whatever
    wasted its time, and received over three hundred suggestions. Few of them involved new equipment. One team simply moved
    its tool cupboard closer to its benches; another began painting all the chairs of one colour on the same day, so that
    the sprayers needed cleaning less often. By the end of the year, the factory was making slightly more chairs than it
    had under the old system.
  - Researchers from a nearby university, who followed the trial, found that days lost to illness fell by a quarter and
    that resignations almost ceased. Employees reported sleeping longer, and most said that they used the free day for household
    tasks rather than for leisure. Not all the findings were positive, however. With shorter breaks and a faster pace, there
    was less opportunity for conversation, and several recently hired workers said that they hesitated to interrupt colleagues
    with questions.
  - The arrangement has now been made permanent, although the customer service team takes its free days in rotation so that
    telephones are answered from Monday to Friday. Elfving is regularly invited to speak at business conferences, where
    she disappoints some listeners by refusing to recommend the policy to everyone. A factory that is already highly efficient,
    she points out, would have no wasted hours to recover.
items:
  - id: q1
    question_type: true_false_not_given
    difficulty_band: 5.5
    prompt: Employees accepted lower weekly earnings in return for shorter hours.
    answer: 'False'
    error_type: missed_paraphrase
    evidence: while leaving their weekly pay unchanged
    explanation: Hours fell, but weekly pay stayed the same. Only the second half of the statement matches the passage.
  - id: q2
    question_type: true_false_not_given
    difficulty_band: 6
    prompt: Elfving introduced the change in order to stop staff from leaving.
    answer: 'True'
    error_type: missed_paraphrase
    evidence: she was losing several experienced workers every month. Time was the only thing she had left to offer.
    explanation: She was losing workers and offered time to keep them. The motive that she denies is their well-being, which
      is a different thing.
  - id: q3
    question_type: true_false_not_given
    difficulty_band: 6
    prompt: The battery plant employed more people than Norrby Furniture.
    answer: Not Given
    error_type: false_vs_not_given
    evidence: A battery plant had opened nearby, offering wages that she could not match
    explanation: The two firms' wages are compared, but their sizes are not. Higher pay does not prove a larger workforce.
  - id: q4
    question_type: true_false_not_given
    difficulty_band: 6.5
    prompt: In the first quarter, production fell by more than the board's limit.
    answer: 'False'
    error_type: missed_qualifier
    evidence: Output fell by four per cent in the first three months.
    explanation: The limit was five per cent and the fall was four. The trial was “very nearly” stopped, which means it
      was not.
  - id: q5
    question_type: true_false_not_given
    difficulty_band: 6
    prompt: Most of the workers' suggestions required the company to obtain new equipment.
    answer: 'False'
    error_type: missed_qualifier
    evidence: Few of them involved new equipment.
    explanation: “Few” is the opposite of “most”. The words “new equipment” match, but the quantity does not.
  - id: q6
    question_type: true_false_not_given
    difficulty_band: 5.5
    prompt: The majority of employees said that they spent their extra day off doing jobs at home.
    answer: 'True'
    error_type: missed_paraphrase
    evidence: most said that they used the free day for household tasks rather than for leisure
    explanation: “Most” means the majority, and “household tasks” are jobs at home. The wording is different, but the fact
      is given.
  - id: q7
    question_type: true_false_not_given
    difficulty_band: 6.5
    prompt: New employees made more mistakes after the pace of work increased.
    answer: Not Given
    error_type: false_vs_not_given
    evidence: several recently hired workers said that they hesitated to interrupt colleagues with questions
    explanation: New workers were slow to ask questions. This could lead to mistakes, but the passage does not say that
      it did.
  - id: q8
    question_type: true_false_not_given
    difficulty_band: 6.5
    prompt: Members of the customer service team do not all have the same day off.
    answer: 'True'
    error_type: missed_paraphrase
    evidence: the customer service team takes its free days in rotation
    explanation: “In rotation” means that they take turns. The telephones are answered on five days because different people
      are away on different days.
