id: speaking-keep-going-for-two-minutes
title: Keep going for two minutes
criterion: speaking_fluency_and_coherence
band: 6
minutes: 6
summary: Use the points on the card to fill the whole of Part 2.
introduction: Note two or three key words for each point. Give each of the first three points about 25 seconds, and spend the rest on the last line.
items:
  - id: q1
    question_type: speaking_part_2
    prompt: Describe a journey that you remember well.
    points:
      - where you went
      - how you travelled
      - what happened on the way
    closing: and explain why you remember this journey.
    preparation_seconds: 60
    speaking_seconds: 120
    model_answer:
      text: |-
        I'm going to tell you about a trip I made two summers ago, when I went to my cousin's wedding in the far north of the country.

        Normally I'd fly, but I'd left it too late and the tickets cost a fortune, so I took the night train instead. It's about sixteen hours, and to be honest I was dreading it, because I'd never travelled that far on my own.

        Anyway, I found myself sharing a compartment with an elderly couple and a student. At first nobody said a word. We all just stared at our phones. But then, at around nine o'clock, the train stopped in the middle of nowhere, and we were told there was a tree on the line. There was no signal, so we had no choice but to talk. The woman opened this enormous bag of home-made pies, the student found a pack of cards, and we ended up playing until two in the morning. What else? Oh yes, when I woke up, we were crossing a lake, and the whole sky was pink.

        I think there are two reasons why it's stuck in my mind. One is that it was my first real journey alone, so it made me a lot more confident. The other is simply how kind those people were. We arrived four hours late, and I very nearly missed the ceremony, but I'd happily do it all again.
      annotations:
        - quote: I'd left it too late
          criterion: speaking_grammatical_range_and_accuracy
          comment: The past perfect explains what had happened before the journey.
        - quote: Anyway, I found myself
          criterion: speaking_fluency_and_coherence
          comment: “Anyway” closes the background and returns to the story.
        - quote: in the middle of nowhere
          criterion: speaking_lexical_resource
          comment: A common spoken phrase for a place far from any town.
        - quote: What else? Oh yes
          criterion: speaking_fluency_and_coherence
          comment: A quick question to yourself fills a gap while you find another detail.
        - quote: there are two reasons why
          criterion: speaking_fluency_and_coherence
          comment: Promising two reasons gives you a plan for the last 30 seconds.
    self_check:
      - I spoke for at least 1 minute 45 seconds.
      - I added a detail to every point on the card.
      - I had no silence longer than about three seconds.
      - I used phrases such as “at first” or “anyway” to move on.
      - I left enough time to explain why.
