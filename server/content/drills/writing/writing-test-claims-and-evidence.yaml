id: writing-test-claims-and-evidence
title: Claim only what the evidence shows
criterion: writing_task_achievement
band: 8
minutes: 13
summary: Find hidden assumptions and overstated conclusions.
introduction: Each question gives an argument or some data from a draft. Judge exactly what follows from it. All the data is invented.
option_lists:
  flaws:
    title: Weaknesses
    options:
      - Treats a link as a cause
      - Generalises from one case
      - Distorts the opposing view
      - Relies on a famous name
      - Uses the claim as its own reason
      - Ignores middle options
items:
  - id: q1
    question_type: matching_features
    difficulty_band: 7
    prompt: |-
      What is the weakness?
      “Unless we ban cars outright, we must resign ourselves to filthy air.”
    option_list: flaws
    answer: F
    error_type: underdeveloped_idea
    explanation: The writer allows only a total ban or dirty air, though cleaner engines or limits on traffic are possible. The conclusion is not simply repeated; a choice is missing.
  - id: q2
    question_type: matching_features
    difficulty_band: 7.5
    prompt: |-
      What is the weakness?
      “Nationwide, piano owners outlive other people, so buying one evidently prolongs life.”
    option_list: flaws
    answer: A
    error_type: underdeveloped_idea
    explanation: Something else, such as wealth, may explain both the piano and the long life. The evidence is nationwide, so the problem is not a single case.
  - id: q3
    question_type: matching_features
    difficulty_band: 8
    prompt: |-
      What is the weakness?
      “Classic novels deserve their place on the syllabus, since works of this kind ought to be taught.”
    option_list: flaws
    answer: E
    error_type: underdeveloped_idea
    explanation: “Ought to be taught” means the same as “deserve their place on the syllabus”. “Since” promises a reason, but none is given.
  - id: q4
    question_type: matching_features
    difficulty_band: 8
    prompt: |-
      What is the weakness?
      “Those who favour less homework would have us believe that effort plays no part in learning.”
    option_list: flaws
    answer: C
    error_type: underdeveloped_idea
    explanation: Wanting less homework is not the same as thinking that effort is useless. The writer attacks a view that the other side does not hold.
  - id: q5
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      “Making the museum free will bring in poorer residents, who rarely visit at present.”
      What must the writer be assuming?
    options:
      - Wealthier residents will visit just as often.
      - Price is the only reason why anybody stays away.
      - The museum can afford to lose the income.
      - Price is among the things keeping them away.
    answer: D
    error_type: underdeveloped_idea
    explanation: The plan works only if price is at least one barrier for this group. It need not be the only barrier for everyone, and the museum’s budget is a separate issue.
  - id: q6
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      Over-65s made up 10% of a town’s 50,000 people in 1990 and 20% of its 25,000 people in 2020.
      Which sentence is accurate?
    options:
      - Their number fell, though their share doubled.
      - Their share grew by a fifth over the period.
      - Their number held steady as their share doubled.
      - Their number doubled as the population halved.
    answer: C
    error_type: inaccurate_data
    explanation: There were 5,000 over-65s in both years. Only their share doubled, because the rest of the population became smaller.
  - id: q7
    question_type: sentence_completion
    difficulty_band: 7.5
    prompt: |-
      Type the number.
      The unemployment rate rose from 8% to 10%. In relative terms, it therefore increased by ___ per cent.
    accepted_answers:
      - '25'
      - 25%
      - twenty-five
      - twenty five
    max_word_count: 2
    allows_number: true
    error_type: inaccurate_data
    explanation: The rise of 2 is a quarter of the original 8, so it is 25 per cent. Two is the rise in percentage points.
  - id: q8
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      Weekly pay in three successive decades:
      North: £200, £300, £400
      South: £400, £550, £700
      Which overview is accurate?
    options:
      - Southern pay grew proportionally more, so the cash gap widened.
      - Northern pay grew proportionally more, yet the cash gap widened.
      - Southern pay remained double northern pay throughout.
      - Northern pay grew proportionally more, so the cash gap steadily narrowed.
    answer: B
    error_type: missing_overview
    explanation: Northern pay rose by 100% and southern pay by 75%, but the gap grew from £200 to £300. Faster growth from a low start does not always close a gap.
  - id: q9
    question_type: multiple_choice
    difficulty_band: 8.5
    prompt: |-
      Your position: “Prison is justified only for violent offenders.”
      Which TWO statements would contradict it?
    options:
      - Some violent offenders are better dealt with outside prison.
      - Persistent shoplifters belong behind bars.
      - Armed robbers deserve longer sentences.
      - Fines for fraud should be far heavier.
      - Serious tax fraud warrants a jail term.
    answers:
      - B
      - E
    error_type: unclear_position
    explanation: Jailing people for fraud or shoplifting breaks the rule “only for violent offenders”. The rule does not say that every violent offender must go to prison.
  - id: q10
    question_type: single_choice
    difficulty_band: 8.5
    prompt: |-
      “As machines can now translate, learning languages is pointless. Do you agree?”
      Which position accepts the reason but rejects the conclusion?
    options:
      - Software conveys meaning well, but friendship needs a shared tongue.
      - Software is so capable that lessons are a needless expense.
      - Software is still unreliable, but few learners ever do better.
      - Software often mangles meaning, so fluent speakers remain vital.
    answer: A
    error_type: off_topic
    explanation: “Conveys meaning well” accepts that machines can translate, and friendship gives another purpose for learning. “Mangles meaning” also defends learning, but does so by denying the reason.
