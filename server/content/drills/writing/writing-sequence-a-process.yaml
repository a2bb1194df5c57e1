id: writing-sequence-a-process
title: Sequence the stages of a process
criterion: writing_coherence_and_cohesion
band: 6
minutes: 20
summary: "Task 1: guide the reader through a process in order."
introduction: Group the steps into two or three stages, and link them without repeating “then”. Averlow is an invented town.
figure:
  kind: process
  title: Glass recycling in Averlow
  steps:
    - Empty bottles left in street bins
    - Taken by lorry to recycling plant
    - Sorted by colour
    - Washed to remove labels
    - Crushed into small pieces
    - Melted in furnace at 1,500°C
    - Shaped into bottles in moulds
    - Filled and sold in shops
  is_cycle: true
items:
  - id: q1
    question_type: writing_task_1
    prompt: |-
      The diagram shows how glass bottles are recycled in the town of Averlow.

      Write a report that describes the main stages of the process.
    min_word_count: 150
    model_answer:
      text: |-
        The diagram illustrates how used glass bottles are turned into new ones in the town of Averlow.

        Overall, the process is a cycle of eight steps, which fall into three main stages: preparing the waste glass, manufacturing new bottles and returning them to consumers.

        The cycle begins when people leave their empty bottles in street bins. From there, the bottles are taken by lorry to a recycling plant. On arrival, they are sorted according to their colour, after which they are washed to remove their labels. Once the glass is clean, it is crushed into small pieces.

        In the manufacturing stage, these fragments are melted in a furnace at a temperature of 1,500°C. The resulting liquid is then shaped in moulds to form new bottles. Finally, the finished containers are filled and sold in shops. After they have been used, they too can be left in the street bins, and the whole cycle starts again.
      annotations:
        - quote: a cycle of eight steps, which fall into three main stages
          criterion: writing_task_achievement
          comment: The overview describes the shape of the whole process.
        - quote: From there
          criterion: writing_coherence_and_cohesion
          comment: The link points back to the bins, so “then” is not needed.
        - quote: Once the glass is clean
          criterion: writing_coherence_and_cohesion
          comment: The result of one step introduces the next.
        - quote: The resulting liquid
          criterion: writing_coherence_and_cohesion
          comment: A new noun shows how the material has changed and connects the two steps.
        - quote: are filled and sold
          criterion: writing_grammatical_range_and_accuracy
          comment: The passive suits a process, where it does not matter who acts.
    self_check:
      - My overview names the main stages and says that it is a cycle.
      - I described all eight steps in order.
      - I started a new paragraph at a new stage.
      - I used “then” no more than twice.
      - It is clear what each “it” or “they” refers to.
