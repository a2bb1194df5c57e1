id: speaking-discuss-issues-precisely
title: Discuss an issue in precise words
criterion: speaking_lexical_resource
band: 7.5
minutes: 6
summary: Use topic vocabulary and words that show attitude in Part 3.
introduction: Answer both questions in one recording, about a minute each. Find your own words for “influence” and “advertising” instead of repeating them.
items:
  - id: q1
    question_type: speaking_part_3
    prompt: Let's discuss advertising.
    points:
      - How does advertising influence people who believe that they ignore it?
      - Should there be stricter rules on advertising to children?
    preparation_seconds: 15
    speaking_seconds: 120
    model_answer:
      text: |-
        I think it works precisely because we let our guard down. Hardly anyone sees a billboard and rushes out to buy the product. It's far more subtle than that. We're bombarded with the same names day in, day out, and that builds a sense of familiarity, which we then mistake for trust. So when you're faced with twenty virtually identical shampoos, you gravitate towards the one that rings a bell. And with influencers it's even more insidious, because they blur the line between a friendly recommendation and a sales pitch.

        On the whole, I'd say so. Young children are extremely impressionable, and they tend to take claims at face value, so targeting them strikes me as pretty cynical. Companies know perfectly well that a six-year-old will pester her parents until they cave in. I'm not convinced that a blanket ban is feasible, given how much content comes from abroad. But we could certainly clamp down on junk food campaigns, and close the loopholes that let brands slip their products into games. And the penalties would need to have real teeth, because a token fine is hardly going to deter a multinational. Leaving the industry to police itself just seems naive to me.
      annotations:
        - quote: which we then mistake for trust
          criterion: speaking_grammatical_range_and_accuracy
          comment: A relative clause adds the next step of the reasoning.
        - quote: gravitate towards
          criterion: speaking_lexical_resource
          comment: This suggests choosing without thinking, which “choose” would not.
        - quote: even more insidious
          criterion: speaking_lexical_resource
          comment: One adjective says that the effect is both hidden and harmful.
        - quote: take claims at face value
          criterion: speaking_lexical_resource
          comment: An accurate idiom for believing something without questioning it.
        - quote: a blanket ban
          criterion: speaking_lexical_resource
          comment: A natural collocation for a ban with no exceptions.
    self_check:
      - I paraphrased the key words of the questions.
      - I used at least four collocations that belong to this topic.
      - Some of my words showed approval or disapproval.
      - My idioms were complete and suited the meaning.
      - I sounded like a speaker, not an essay.
