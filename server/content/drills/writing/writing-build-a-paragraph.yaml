id: writing-build-a-paragraph
title: Build a well-ordered paragraph
criterion: writing_coherence_and_cohesion
band: 5.5
minutes: 10
summary: Turn notes into one clearly linked paragraph.
introduction: Begin with a sentence that gives the main idea. Then put related notes together and link them.
items:
  - id: q1
    question_type: writing_paragraph
    prompt: Write one paragraph about the benefits of city parks. Use all four notes, but put them in a logical order.
    points:
      - free place to exercise
      - parents meet at the playground
      - trees protect people from heat
      - concerts bring neighbours together
    min_word_count: 80
    model_answer:
      text: City parks benefit residents in two main ways. First, they help people to stay healthy. Anyone can run or play football there without paying, so even families who cannot afford a gym are able to exercise. The trees also provide shade, which protects people from the heat in summer. Second, these green spaces bring communities together. For example, parents often get to know each other while their children use the playground. Larger events, such as outdoor concerts, attract neighbours of all ages. For these reasons, every district needs a park within walking distance.
      annotations:
        - quote: City parks benefit residents in two main ways.
          criterion: writing_coherence_and_cohesion
          comment: The topic sentence gives the main idea and shows how the paragraph is organised.
        - quote: so even families who cannot afford a gym are able to exercise
          criterion: writing_task_achievement
          comment: The note is developed with a result.
        - quote: these green spaces
          criterion: writing_coherence_and_cohesion
          comment: This phrase refers back to parks without repeating the word.
        - quote: within walking distance
          criterion: writing_lexical_resource
          comment: This natural phrase is more exact than “near”.
    self_check:
      - My first sentence gives the main idea.
      - I put related notes next to each other.
      - I used at least three different linking words.
      - I used “they” or “these” to refer back.
