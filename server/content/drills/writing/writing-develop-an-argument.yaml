id: writing-develop-an-argument
title: Support and develop an argument
criterion: writing_task_achievement
band: 7
minutes: 11
summary: Tell real support from repetition and drift.
introduction: A strong paragraph explains its claim and stays on the exact question. Decide what each sentence adds to the argument.
option_lists:
  roles:
    title: What the sentence does
    options:
      - Only repeats the claim
      - Admits a limit to the claim
      - Gives a specific example
      - Explains how it happens
      - Proposes a solution
      - Rejects the claim entirely
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 6
    prompt: |-
      “A tax on sugary drinks can improve public health.”
      Which sentence explains how?
    options:
      - Several governments are considering such a tax.
      - Sugary drinks are heavily advertised to children.
      - Higher prices steer shoppers towards healthier options.
      - Such a tax can make a real difference to health.
    answer: C
    error_type: underdeveloped_idea
    explanation: The effect of price on what people buy connects the tax with health. “Can make a real difference” only repeats the claim.
  - id: q2
    question_type: matching_features
    difficulty_band: 6.5
    prompt: |-
      Claim: “Tourism can help to preserve old crafts.”
      What does this sentence do?
      “In my home town, two pottery workshops reopened once coach tours began to call.”
    option_list: roles
    answer: C
    error_type: underdeveloped_idea
    explanation: It reports one real case in one place. It does not give the general reason why tourism has this effect.
  - id: q3
    question_type: matching_features
    difficulty_band: 7
    prompt: |-
      Claim: “Tourism can help to preserve old crafts.”
      What does this sentence do?
      “Traditional skills may be kept alive thanks to the travel industry.”
    option_list: roles
    answer: A
    error_type: underdeveloped_idea
    explanation: The words are new but the idea is the same. “Thanks to” looks like an explanation, yet we learn nothing about how it happens.
  - id: q4
    question_type: matching_features
    difficulty_band: 7
    prompt: |-
      Claim: “Tourism can help to preserve old crafts.”
      What does this sentence do?
      “Sales to visitors provide a steady income, which makes a trade worth learning.”
    option_list: roles
    answer: D
    error_type: underdeveloped_idea
    explanation: It gives the steps from tourists to income to new craft workers. It is a general explanation, not one specific case.
  - id: q5
    question_type: matching_features
    difficulty_band: 7
    prompt: |-
      Claim: “Tourism can help to preserve old crafts.”
      What does this sentence do?
      “Makers of goods too bulky for a suitcase see little of this benefit.”
    option_list: roles
    answer: B
    error_type: underdeveloped_idea
    explanation: It accepts that tourism does not help every craft. It does not reject the claim, because “this benefit” still exists for others.
  - id: q6
    question_type: single_choice
    difficulty_band: 7
    prompt: |-
      “Employers, not governments, should pay for adult training. Do you agree?”
      Which topic sentence addresses the issue?
    options:
      - Firms profit from new skills, so the bill should be theirs.
      - Governments should spend more on primary schools.
      - Adults who keep learning tend to enjoy longer careers.
      - Employers often find online training convenient.
    answer: A
    error_type: off_topic
    explanation: The issue is who should pay, and only the sentence about “the bill” answers that for adult training. The benefits of learning are on the topic but miss the question.
  - id: q7
    question_type: multiple_choice
    difficulty_band: 7
    prompt: |-
      “Do the advantages of studying abroad outweigh the disadvantages?”
      Which TWO sentences answer this?
    options:
      - Its main advantage is independence.
      - There are major benefits as well as several serious drawbacks.
      - For most, the strain exceeds any benefit.
      - I will weigh the gains against the costs.
      - The cost is high, but the gains more than repay it.
    answers:
      - C
      - E
    error_type: unclear_position
    explanation: “More than repay” and “exceeds” each say which side is greater. Saying that both benefits and drawbacks exist does not weigh them.
  - id: q8
    question_type: single_choice
    difficulty_band: 7
    prompt: Which claim is easiest to defend in an essay?
    options:
      - No child gains anything from playing video games.
      - Long hours of gaming can disrupt some children’s sleep.
      - Children who play video games inevitably fall behind at school.
      - Gaming is the sole cause of poor concentration.
    answer: B
    error_type: underdeveloped_idea
    explanation: “Can” and “some” limit the claim to what you could show. One opposite case would disprove “inevitably”, “sole” or “no child”.
  - id: q9
    question_type: single_choice
    difficulty_band: 7.5
    prompt: |-
      “Critics say that wind power is unreliable because the wind does not always blow.”
      Which reply answers this criticism?
    options:
      - Wind power has become much cheaper to produce.
      - Modern turbines rarely suffer breakdowns.
      - Turbines release no smoke while they are generating power.
      - Surplus power can be stored for calm days.
    answer: D
    error_type: underdeveloped_idea
    explanation: Storage deals with the days without wind. Rare breakdowns concern a different kind of reliability from the one that the critics mean.
  - id: q10
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      An essay argues that exams should be kept, but should count for less than coursework.
      Which conclusion matches it?
    options:
      - Exams merit a place, albeit a subordinate one.
      - Coursework should supplement exams without outweighing them.
      - Exams should be superseded by coursework.
      - The two deserve to be on an equal footing.
    answer: A
    error_type: unclear_position
    explanation: “Subordinate” means less important, so exams stay but count for less. “Superseded” would mean that they are replaced completely.
