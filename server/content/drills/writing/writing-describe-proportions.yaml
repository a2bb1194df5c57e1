id: writing-describe-proportions
title: Describe proportions in pie charts
criterion: writing_lexical_resource
band: 6.5
minutes: 20
summary: "Task 1: express shares as fractions, ranks and comparisons."
introduction: Do not give every figure as a bare percentage. Use fractions and verbs such as “account for” and “make up”. Selvara is an invented island.
figure:
  kind: pie
  title: Sources of electricity in Selvara
  unit: '%'
  categories:
    - Coal
    - Gas
    - Wind
    - Solar
  series:
    - name: '2000'
      values:
        - 52
        - 28
        - 17
        - 3
    - name: '2020'
      values:
        - 18
        - 30
        - 34
        - 18
items:
  - id: q1
    question_type: writing_task_1
    prompt: |-
      The charts show the sources of electricity on the island of Selvara in 2000 and 2020.

      Write a report that describes the main features and compares the figures.
    min_word_count: 150
    model_answer:
      text: |-
        The pie charts compare the proportions of Selvara's electricity that were generated from four sources in 2000 and 2020.

        Overall, the island shifted away from its heavy reliance on fossil fuels. Coal, the dominant source in 2000, was displaced by wind, and renewables together supplied just over half of all power by the end of the period.

        In 2000, coal accounted for 52% of production, while gas made up a further 28%. Between them, these two fuels therefore provided four fifths of the total. Twenty years later, the share of coal had shrunk to 18%, roughly a third of its former level. The contribution of gas, by contrast, was virtually unchanged, edging up to 30%.

        Wind represented a modest 17% of output in 2000, but this proportion had doubled to 34% by 2020, making it the largest single source. Solar power expanded even faster in relative terms. Having supplied only a tiny fraction of the island's electricity (3%) at the start, it recorded a sixfold increase in its share and drew level with coal.
      annotations:
        - quote: heavy reliance on fossil fuels
          criterion: writing_lexical_resource
          comment: A natural collocation and a group name sum up two sources at once.
        - quote: renewables together supplied just over half
          criterion: writing_task_achievement
          comment: Adding wind and solar reveals the main change.
        - quote: accounted for 52% of production, while gas made up a further 28%
          criterion: writing_lexical_resource
          comment: Two different verbs introduce the shares.
        - quote: four fifths of the total
          criterion: writing_lexical_resource
          comment: A fraction gives a rest from percentages.
        - quote: a sixfold increase in its share
          criterion: writing_lexical_resource
          comment: “Sixfold” describes the move from 3% to 18% in one word.
    self_check:
      - I used at least three different verbs for shares.
      - I wrote some figures as fractions.
      - I used words such as “roughly” or “just over” accurately.
      - I described shares, not amounts of electricity.
      - My overview states the main change.
