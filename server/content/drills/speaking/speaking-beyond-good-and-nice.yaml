id: speaking-beyond-good-and-nice
title: Go beyond “good” and “nice”
criterion: speaking_lexical_resource
band: 5.5
minutes: 4
summary: Talk about food in Part 1 with exact describing words.
introduction: Answer all three questions in one recording. Try not to say “good”, “nice” or “bad” at all.
items:
  - id: q1
    question_type: speaking_part_1
    prompt: Let's talk about food.
    points:
      - Which dish from your region would you recommend?
      - Is there any food that you avoid?
      - Where do you like to eat with friends?
    preparation_seconds: 15
    speaking_seconds: 75
    model_answer:
      text: |-
        I'd definitely recommend our fish soup. It's quite spicy and a little bit sour, because we make it with lime and fresh chillies. It's really filling too, so it's perfect on a cold evening. My grandmother serves it with crusty bread, straight from the oven.

        Yes, I try to stay away from fast food. I used to eat burgers all the time, but now I find them too greasy, and they make me feel sleepy. I should cut down on cakes as well, but I've got a sweet tooth, so that's harder.

        We usually go to a little family restaurant behind the college. It's nothing special to look at, but it's warm and cosy, and the staff are really welcoming. The portions are huge and the prices are reasonable, which matters a lot when you're a student.
      annotations:
        - quote: quite spicy and a little bit sour
          criterion: speaking_lexical_resource
          comment: Two taste words say much more than “it's nice”.
        - quote: I used to eat burgers
          criterion: speaking_grammatical_range_and_accuracy
          comment: “Used to” shows a habit that has stopped.
        - quote: too greasy
          criterion: speaking_lexical_resource
          comment: This names the exact problem, where “bad” would not.
        - quote: I've got a sweet tooth
          criterion: speaking_lexical_resource
          comment: An everyday idiom for liking sugary food.
        - quote: the prices are reasonable
          criterion: speaking_lexical_resource
          comment: “Reasonable” is a natural partner for “prices”.
    self_check:
      - I avoided “good”, “nice” and “bad”.
      - I used at least three words for taste or texture.
      - I described a place with two exact adjectives.
      - I gave two or three sentences for each question.
