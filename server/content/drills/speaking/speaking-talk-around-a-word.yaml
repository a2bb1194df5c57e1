id: speaking-talk-around-a-word
title: Talk around a missing word
criterion: speaking_lexical_resource
band: 6.5
minutes: 6
summary: Paraphrase in Part 2 when you do not know the name of something.
introduction: Choose an object whose name or parts you do not know in English. Do not look them up. Describe the shape, material and purpose.
items:
  - id: q1
    question_type: speaking_part_2
    prompt: Describe a tool or piece of equipment that is useful in your home.
    points:
      - what it looks like
      - how it works
      - who uses it
    closing: and explain why it is so useful.
    preparation_seconds: 60
    speaking_seconds: 120
    model_answer:
      text: |-
        I'm not sure what this is called in English, but it's a kitchen tool that we use for crushing spices. It comes in two parts. One's a heavy stone bowl, about the size of half a coconut, and the other's a sort of short, thick stick with a rounded end, a bit like a tiny baseball bat. The outside is polished, but the inside's been left rough on purpose.

        It couldn't be simpler to use. You drop in whatever you need, garlic, say, or those little dried flower buds that look like nails. Then you press down and move the stick round in circles until you've got a powder or a smooth paste. There's a bit of a knack to it, because if you hit too hard, everything flies out all over the floor.

        It's mainly my father who uses it, since he's the keen cook in the family. On Sunday mornings you can hear him pounding away from the other end of the street.

        As for why it's so handy, we do own an electric machine that does the same job, the kind with spinning blades, but it's such a hassle to take apart and wash that it just gathers dust. This thing only needs a quick rinse. And crushing seems to bring out the flavour far better than chopping does. Best of all, there's nothing in it that can break, so it'll probably last a lifetime.
      annotations:
        - quote: a kitchen tool that we use for crushing spices
          criterion: speaking_lexical_resource
          comment: The type of thing and its purpose replace the name, “pestle and mortar”.
        - quote: a bit like a tiny baseball bat
          criterion: speaking_lexical_resource
          comment: A comparison gives the shape quickly.
        - quote: those little dried flower buds that look like nails
          criterion: speaking_lexical_resource
          comment: The speaker does not know “cloves”, but carries on without a pause.
        - quote: a bit of a knack to it
          criterion: speaking_lexical_resource
          comment: “A knack” is a small skill that comes with practice.
        - quote: Best of all
          criterion: speaking_fluency_and_coherence
          comment: This signals the last and strongest reason.
    self_check:
      - I said what kind of thing it is and what it is for.
      - I described its shape, size or material.
      - I compared it with something familiar.
      - I kept going in English when a word was missing.
      - A listener could recognise the object from my talk.
