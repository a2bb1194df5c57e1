id: writing-compare-figures-in-a-table
title: Build accurate comparisons
criterion: writing_grammatical_range_and_accuracy
band: 6
minutes: 20
summary: "Task 1: compare a table’s figures with varied structures."
introduction: Use comparatives, superlatives, “as … as” and “whereas”. The year is finished, so keep to the past tense. The four cities are invented.
figure:
  kind: table
  title: Tram systems in four cities, 2022
  columns:
    - City
    - Track (km)
    - Trips (million)
    - Fare ($)
  rows:
    - - Calvey
      - '60'
      - '48'
      - '1.50'
    - - Dunmere
      - '90'
      - '36'
      - '2.00'
    - - Orsby
      - '45'
      - '24'
      - '2.40'
    - - Tarnock
      - '20'
      - '8'
      - '3.00'
items:
  - id: q1
    question_type: writing_task_1
    prompt: |-
      The table gives information about the tram systems of four cities in 2022.

      Write a report that describes the main features and compares the figures.
    min_word_count: 150
    model_answer:
      text: |-
        The table compares the tram systems of four cities in terms of their length, the number of trips made and the fare in 2022.

        Overall, Dunmere had the longest network, whereas Calvey's was the busiest and the cheapest. It is also noticeable that the lower the fare was, the more trips passengers made.

        With 90 kilometres of track, Dunmere's system was considerably longer than that of Calvey, which covered 60 kilometres. The other two networks were much smaller. Orsby had 45 kilometres, exactly half as much track as Dunmere, while Tarnock had only 20.

        Although it was not the largest system, Calvey's carried the most traffic, at 48 million trips. This was twice as many as in Orsby (24 million) and 12 million more than in Dunmere. By far the fewest trips were made in Tarnock, where the total was just 8 million. Tarnock was also the most expensive city for tram travel. A ticket there cost $3.00, compared with $2.40 in Orsby, $2.00 in Dunmere and $1.50 in Calvey.
      annotations:
        - quote: Dunmere had the longest network, whereas Calvey's was the busiest and the cheapest
          criterion: writing_task_achievement
          comment: The overview picks out the leader in each column.
        - quote: the lower the fare was, the more trips passengers made
          criterion: writing_grammatical_range_and_accuracy
          comment: A double comparative shows how two columns are related.
        - quote: considerably longer than that of Calvey
          criterion: writing_grammatical_range_and_accuracy
          comment: “That of” makes sure that a system is compared with a system, not with a city.
        - quote: twice as many as
          criterion: writing_grammatical_range_and_accuracy
          comment: Trips are countable and take “many”. Track is uncountable and takes “much”.
        - quote: By far the fewest trips
          criterion: writing_grammatical_range_and_accuracy
          comment: “By far” strengthens a superlative.
    self_check:
      - I used both comparatives and superlatives.
      - I used “as … as” at least once.
      - I joined a contrast with “while” or “whereas”.
      - I used “many” and “fewer” with countable nouns.
      - I reported the data in the past tense.
