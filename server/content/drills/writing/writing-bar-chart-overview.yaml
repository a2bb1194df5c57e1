id: writing-bar-chart-overview
title: Give an overview of a bar chart
criterion: writing_task_achievement
band: 5.5
minutes: 20
summary: "Task 1: state the main pattern and support it with figures."
introduction: Before you write, find the highest bar in each year and see which bars rose or fell. Put those points in your overview. Marlbeck is an invented town.
figure:
  kind: bar
  title: Travel to work in Marlbeck
  unit: '% of workers'
  categories:
    - Car
    - Bus
    - Bicycle
    - On foot
  series:
    - name: '2004'
      values:
        - 55
        - 20
        - 10
        - 15
    - name: '2024'
      values:
        - 38
        - 24
        - 25
        - 13
items:
  - id: q1
    question_type: writing_task_1
    prompt: |-
      The chart shows how workers in the town of Marlbeck travelled to work in 2004 and 2024.

      Write a report that describes the main features and compares the figures.
    min_word_count: 150
    model_answer:
      text: |-
        The bar chart compares the percentages of workers in Marlbeck who travelled to work by car, by bus, by bicycle and on foot in 2004 and 2024.

        Overall, the car was the most common form of transport in both years, although its share fell. Cycling and bus travel became more popular, while the proportion of people who walked changed very little.

        In 2004, more than half of the town's workers (55%) drove to work. By 2024, this figure had dropped to 38%, which was the largest change on the chart. Walking also declined, but only slightly, from 15% to 13%.

        In contrast, the share of workers who cycled more than doubled, rising from 10% to 25%. As a result, the bicycle moved from last place to second. Bus use grew more slowly, from 20% in 2004 to 24% twenty years later, so it finished just behind cycling. Walking was the least common way to get to work in 2024.
      annotations:
        - quote: Overall, the car was the most common form of transport in both years, although its share fell.
          criterion: writing_task_achievement
          comment: The overview gives the main pattern without any figures.
        - quote: By 2024, this figure had dropped
          criterion: writing_grammatical_range_and_accuracy
          comment: “By” with a past year takes the past perfect.
        - quote: In contrast
          criterion: writing_coherence_and_cohesion
          comment: One paragraph covers the falls, and this link opens the one about the rises.
        - quote: more than doubled, rising from 10% to 25%
          criterion: writing_task_achievement
          comment: The writer says how large the change was and proves it with data.
    self_check:
      - My first sentence says what the chart shows.
      - I wrote an overview of the main pattern.
      - I mentioned all four ways of travelling.
      - Every figure matches the chart.
      - I gave no opinions or reasons.
