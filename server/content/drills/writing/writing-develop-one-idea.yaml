id: writing-develop-one-idea
title: Develop one idea fully
criterion: writing_task_achievement
band: 6.5
minutes: 12
summary: Take one claim through a reason, an example and a result.
introduction: Do not list several benefits. Choose one, and keep asking “why?” and “so what?” until it is fully explained.
items:
  - id: q1
    question_type: writing_paragraph
    prompt: |-
      An essay asks whether young people should work for a year before going to university.

      Write one body paragraph that gives ONE argument in favour. Include these steps.
    points:
      - state your claim
      - explain why it is true
      - give a specific example
      - show the result
    min_word_count: 90
    model_answer:
      text: A year of employment helps young people to choose the right degree. Most seventeen-year-olds know careers only from the outside, so they tend to select a subject because it sounds impressive or pleases their parents. Daily contact with a profession replaces these impressions with evidence. A school leaver who dreams of becoming a lawyer, for instance, may take a junior post in a legal office and discover that the work consists mainly of reading contracts. She can then change her plans before paying any tuition fees. In this way, twelve months of work can prevent three years of expensive study in the wrong field.
      annotations:
        - quote: helps young people to choose the right degree
          criterion: writing_task_achievement
          comment: The claim is narrow enough to prove in one paragraph.
        - quote: know careers only from the outside
          criterion: writing_task_achievement
          comment: The writer explains why the problem exists before giving an example.
        - quote: A school leaver who dreams of becoming a lawyer
          criterion: writing_task_achievement
          comment: A realistic case supports the claim. No invented statistics are needed.
        - quote: In this way
          criterion: writing_coherence_and_cohesion
          comment: The last sentence connects the example back to the question.
    self_check:
      - My paragraph makes only one argument.
      - I explained why my claim is true.
      - My example is specific and supports the claim.
      - My last sentence links back to the question.
