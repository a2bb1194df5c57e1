id: speaking-describe-a-person
title: Describe a person precisely
criterion: speaking_lexical_resource
band: 6
minutes: 6
summary: Use character words in Part 2, and show what each one means.
introduction: While you prepare, note four words or phrases for this person's character. Follow each with something that the person does.
items:
  - id: q1
    question_type: speaking_part_2
    prompt: Describe someone you have enjoyed working or studying with.
    points:
      - who the person is
      - what you did together
      - what kind of person they are
    closing: and explain why you enjoyed being with them.
    preparation_seconds: 60
    speaking_seconds: 120
    model_answer:
      text: |-
        I'd like to talk about Farida, who was my lab partner in my first year at college. We were put together by chance, and we had to carry out an experiment every week and write up the results.

        My first impression was that she was a bit distant, because she hardly spoke. But she's actually just reserved, and once we'd broken the ice, we got on really well. She's got a very dry sense of humour. She'll say something ridiculous with a completely straight face, and it takes you a second to realise she's joking.

        She's also the most thorough person I've ever met. She'd check every measurement twice, and her notes were so neat that half the class wanted to copy them. I'm the opposite, I'm afraid. I'm full of ideas, but I'm quite absent-minded, so we made a good team.

        What I appreciated most, though, was how easy-going she was when things went wrong. Once I knocked over a sample that we'd spent three hours preparing, and I was sure she'd lose her temper. Instead she just looked at the floor and said, “Well, now we know it doesn't bounce.” Then she stayed late to help me do it again.

        So I enjoyed working with her because she was so supportive, and she really brought out the best in me. We're on different courses now, but we still keep in touch.
      annotations:
        - quote: she's actually just reserved
          criterion: speaking_lexical_resource
          comment: The speaker separates “reserved” from the more negative “distant”.
        - quote: a very dry sense of humour
          criterion: speaking_lexical_resource
          comment: An exact phrase, and the next sentence shows what it means.
        - quote: absent-minded
          criterion: speaking_lexical_resource
          comment: One adjective replaces “I often forget things”.
        - quote: What I appreciated most
          criterion: speaking_grammatical_range_and_accuracy
          comment: Starting with “what” puts emphasis on the main reason.
        - quote: brought out the best in me
          criterion: speaking_lexical_resource
          comment: A natural phrase that sums up her effect on the speaker.
    self_check:
      - I used at least four different character words.
      - I supported them with things that the person does.
      - I used at least two phrasal verbs.
      - I did not keep repeating “kind”, “nice” or “friendly”.
