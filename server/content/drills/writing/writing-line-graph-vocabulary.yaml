id: writing-line-graph-vocabulary
title: Vary your words for a line graph
criterion: writing_lexical_resource
band: 5.5
minutes: 20
summary: "Task 1: describe rises, falls and peaks in different ways."
introduction: "Use both patterns: verb and adverb (“fell slightly”), and adjective and noun (“a slight fall”). Port Ellery is an invented town."
figure:
  kind: line
  title: Visitors to Port Ellery attractions
  unit: thousand visitors
  categories:
    - '1995'
    - '2000'
    - '2005'
    - '2010'
    - '2015'
  series:
    - name: Castle
      values:
        - 60
        - 70
        - 80
        - 50
        - 45
    - name: Aquarium
      values:
        - 20
        - 35
        - 50
        - 60
        - 90
    - name: Gallery
      values:
        - 30
        - 30
        - 30
        - 25
        - 30
items:
  - id: q1
    question_type: writing_task_1
    prompt: |-
      The graph shows the number of visitors to three attractions in Port Ellery between 1995 and 2015.

      Write a report that describes the main features and compares the figures.
    min_word_count: 150
    model_answer:
      text: |-
        The line graph shows how many people visited the castle, the aquarium and the gallery in Port Ellery from 1995 to 2015.

        Overall, the aquarium grew in popularity throughout the period and replaced the castle as the leading attraction. The gallery had the fewest visitors for most of the period.

        In 1995, the castle attracted 60,000 people, far more than the other two places. Attendance then climbed steadily and reached a peak of 80,000 in 2005. However, there was a sharp fall to 50,000 over the next five years, followed by a slight decline to 45,000 in 2015.

        The aquarium began with only 20,000 visitors, but this figure rose to 35,000 in 2000 and 50,000 in 2005. It overtook the castle shortly before 2010 and then increased rapidly, from 60,000 in that year to 90,000 in 2015. Meanwhile, numbers at the gallery remained stable at 30,000 until 2005. They dipped to 25,000 in 2010 before recovering to their original level.
      annotations:
        - quote: replaced the castle as the leading attraction
          criterion: writing_task_achievement
          comment: The overview reports the most important change.
        - quote: climbed steadily and reached a peak
          criterion: writing_lexical_resource
          comment: A verb and adverb describe the rise, and “peak” names the highest point.
        - quote: a sharp fall
          criterion: writing_lexical_resource
          comment: An adjective and noun give a change of pattern.
        - quote: dipped to 25,000 in 2010 before recovering
          criterion: writing_lexical_resource
          comment: “Dip” is a small, short fall, and “recover” means to go back up.
    self_check:
      - I used at least four different verbs of change.
      - I used an adjective and noun, such as “a sharp fall”.
      - My adverbs match the size of each change.
      - I wrote an overview.
      - I gave the figures in thousands.
