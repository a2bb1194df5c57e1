id: writing-organise-a-paragraph
title: Put ideas in a logical order
criterion: writing_coherence_and_cohesion
band: 7
minutes: 11
summary: Choose topic sentences, order ideas and link paragraphs.
introduction: Use the meaning and the reference words to decide where each sentence belongs.
option_lists:
  endings:
    title: Sentence endings
    options:
      - city air improves as they spread.
      - drivers will risk being stranded.
      - they remain expensive to buy.
      - making their batteries pollutes.
      - long trips will become easier.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 6
    prompt: |-
      Choose the topic sentence.
      ___ Dogs need daily walks, which keep their owners active. Animals also offer company to people who live alone.
    options:
      - Keeping an animal is a serious duty.
      - Dog owners take more exercise than other people.
      - Pets can benefit both body and mind.
      - Loneliness is a growing problem.
    answer: C
    error_type: paragraph_structure
    explanation: "A topic sentence must cover both details: exercise and company. The sentence about dog owners covers only the first."
  - id: q2
    question_type: single_choice
    difficulty_band: 6.5
    prompt: |-
      Choose the best order.
      1 This waste then washes into rivers.
      2 Large farms produce tonnes of manure.
      3 There it feeds algae.
      4 When these die and rot, fish run short of oxygen.
    options:
      - 1, 3, 2, 4
      - 2, 3, 1, 4
      - 2, 1, 4, 3
      - 2, 1, 3, 4
    answer: D
    error_type: paragraph_structure
    explanation: “This waste” refers to manure, “there” to rivers and “these” to algae. “There” cannot come before the rivers are mentioned.
  - id: q3
    question_type: single_choice
    difficulty_band: 6.5
    prompt: |-
      Which sentence breaks the paragraph’s unity?
      1 Night work can damage health.
      2 It disturbs the body’s sleep cycle.
      3 It is often better paid than day work.
      4 It also encourages irregular meals.
    options:
      - Sentence 2
      - Sentence 3
      - Sentence 4
    answer: B
    error_type: paragraph_structure
    explanation: The paragraph is about harm to health, and pay is a different subject. Irregular meals belong, because they affect health.
  - id: q4
    question_type: sentence_endings
    difficulty_band: 7
    prompt: Electric cars produce no exhaust fumes. As a result, …
    option_list: endings
    answer: A
    error_type: linking_device
    explanation: Cleaner air follows directly from having no fumes. Pollution from making batteries is a contrast, not a result.
  - id: q5
    question_type: sentence_endings
    difficulty_band: 7
    prompt: Electric cars produce no exhaust fumes. They are not entirely clean, however, since …
    option_list: endings
    answer: D
    error_type: linking_device
    explanation: The ending must explain why the cars are not completely clean. Their price is a drawback too, but it has nothing to do with being clean.
  - id: q6
    question_type: sentence_endings
    difficulty_band: 7
    prompt: Rural roads need many more charging points for electric cars. Otherwise, …
    option_list: endings
    answer: B
    error_type: linking_device
    explanation: “Otherwise” introduces what will happen if the points are not built. Easier long trips would be the result of building them.
  - id: q7
    question_type: single_choice
    difficulty_band: 7
    prompt: |-
      One paragraph describes the income from a new airport. The next is about noise.
      Which sentence best opens the second?
    options:
      - These gains, however, cost residents their peace.
      - Such noise is another financial benefit.
      - These gains, moreover, reach the whole region.
      - For example, aircraft are extremely loud.
    answer: A
    error_type: paragraph_structure
    explanation: “These gains” looks back to the income, and “cost residents their peace” introduces noise. “For example” is wrong because noise is not an example of income.
  - id: q8
    question_type: single_choice
    difficulty_band: 7.5
    prompt: |-
      Where does “Neither measure worked.” belong?
      The square was always full of litter. (1) The council added bins and raised fines. (2) It therefore tried paying for returned bottles. (3) Within weeks, the litter had gone. (4)
    options:
      - Position 1
      - Position 2
      - Position 3
      - Position 4
    answer: B
    error_type: paragraph_structure
    explanation: “Neither” needs exactly two measures before it, and their failure explains “therefore”. After the bottle scheme there are three measures, and the last one works.
  - id: q9
    question_type: multiple_choice
    difficulty_band: 7.5
    prompt: |-
      Which TWO links can fill the gap?
      The treatment is costly and its effects are modest. ___, demand for it continues to grow.
    options:
      - Even so
      - Nonetheless
      - On the contrary
      - Accordingly
      - Likewise
    answers:
      - A
      - B
    error_type: linking_device
    explanation: Growing demand is surprising after two drawbacks, so “even so” and “nonetheless” fit. “On the contrary” is used to reject an idea, but both sentences here are true.
  - id: q10
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      Which sentence fills the gap?
      Widening a road seems an obvious cure for congestion. ___ The extra space tempts more people to drive, and the queues soon return.
    options:
      - Journeys therefore become permanently faster.
      - Any relief, however, tends to be short-lived.
      - The building work, however, is extremely expensive.
      - A second remedy is to charge drivers.
    answer: B
    error_type: paragraph_structure
    explanation: The last sentence explains why the improvement does not last. Cost is also an objection, but the last sentence does not support it.
