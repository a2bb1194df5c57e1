groups:
  - id: remeasure-2-writing-1
    title: Writing skills
    time_limit_seconds: 360
    introduction: These questions test ideas, organisation, vocabulary and grammar. Answer as you would in formal written English.
    items:
      - id: q1
        criterion: writing_task_achievement
        question_type: single_choice
        difficulty_band: 4
        prompt: |-
          “Walking is good for your health.”
          Which sentence gives a reason for this idea?
        options:
          - Some towns have no parks.
          - It keeps the heart strong.
          - It is cheaper than the bus.
          - Many people walk to work.
        answer: B
        error_type: underdeveloped_idea
        explanation: A strong heart is a health benefit. Being cheaper than the bus is about money, not health.
      - id: q2
        criterion: writing_coherence_and_cohesion
        question_type: single_choice
        difficulty_band: 4
        prompt: |-
          Choose the word.
          Teachers work long hours. ___ often mark homework at night.
        options:
          - It
          - He
          - Them
          - They
        answer: D
        error_type: referencing
        explanation: “Teachers” is plural, so we refer back with “they”. “Them” is plural too, but it cannot be the subject.
      - id: q3
        criterion: writing_lexical_resource
        question_type: single_choice
        difficulty_band: 4
        prompt: |-
          Choose the verb.
          Many families ___ a lot of money on food.
        options:
          - sell
          - buy
          - spend
          - cost
        answer: C
        error_type: word_choice
        explanation: People “spend” money on something. Things “cost” money, but people who buy them do not.
      - id: q4
        criterion: writing_grammatical_range_and_accuracy
        question_type: sentence_completion
        difficulty_band: 4
        prompt: |-
          Type the correct form of “cheap”.
          Buses are usually ___ than taxis.
        accepted_answers:
          - cheaper
        max_word_count: 1
        error_type: sentence_structure
        explanation: Before “than” we need the comparative, “cheaper”. “Cheapest” compares three or more things.
      - id: q5
        criterion: writing_task_achievement
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          A town’s annual rent increase was 8% in 2021, 5% in 2022 and 2% in 2023.
          Which overview is accurate?
        options:
          - Rents climbed throughout, but ever more slowly.
          - Rents fell to a quarter of their first level.
          - Rents peaked early, then declined steadily.
          - Rents rose at first, then lost that gain.
        answer: A
        error_type: inaccurate_data
        explanation: Each figure is an increase, so rents rose every year. It was the speed of the rise that declined, not the rents.
      - id: q6
        criterion: writing_coherence_and_cohesion
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          Choose the link.
          Many rural clinics cannot afford basic medicines, ___ the latest scanners.
        options:
          - albeit
          - much less
          - no less than
          - if not
        answer: B
        error_type: linking_device
        explanation: After a negative, “much less” adds something that is even less possible. “Albeit” means “although it is” and does not add a second thing.
      - id: q7
        criterion: writing_lexical_resource
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          Choose the adjective.
          Firms that sell textbooks have a ___ interest in frequent changes to the syllabus.
        options:
          - vested
          - partial
          - biased
          - bestowed
        answer: A
        error_type: collocation
        explanation: A “vested interest” is a personal reason, often money, for wanting something. “Biased” is close in meaning but does not form this phrase.
      - id: q8
        criterion: writing_grammatical_range_and_accuracy
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          Choose the verb form.
          The inspectors recommended that the bridge ___ until the repairs were complete.
        options:
          - not being reopened
          - not to be reopened
          - not be reopened
          - be not reopening
        answer: C
        error_type: tense
        explanation: "“Recommend that” can take the base verb, with “not” before it: “not be reopened”. A form with “to” cannot be the verb of a “that” clause."
  - id: remeasure-2-writing-2
    title: "Essay: living alone"
    time_limit_seconds: 900
    introduction: Write a short essay in paragraphs. Support your answer with reasons and an example.
    items:
      - id: q1
        question_type: writing_task_2
        prompt: |-
          In many countries, more adults are choosing to live alone.

          Is this a positive or a negative development?
        min_word_count: 120
        model_answer:
          text: |-
            One-person households are becoming common in many parts of the world. Despite the freedom that they offer, I consider this trend mainly negative.

            The first drawback is isolation. People who share a home talk to someone every day, whereas those who live alone may spend a whole weekend in silence. If they fall ill or become depressed, it can be days before anyone notices.

            Living alone is also wasteful. Four single adults need four kitchens and four heating systems, while a family of the same size needs only one of each. This extra demand for space pushes up rents, particularly in cities where housing is already scarce.

            In conclusion, although solo living gives people independence, I believe that its social and financial costs are greater.
          annotations:
            - quote: One-person households
              criterion: writing_lexical_resource
              comment: The topic is put in new and exact words.
            - quote: I consider this trend mainly negative
              criterion: writing_task_achievement
              comment: The writer chooses a side, as the question asks.
            - quote: whereas those who live alone may spend a whole weekend in silence
              criterion: writing_grammatical_range_and_accuracy
              comment: “Whereas” compares two groups in one sentence.
            - quote: This extra demand for space
              criterion: writing_coherence_and_cohesion
              comment: The phrase sums up the example and leads to its result.
        self_check:
          - I said whether the change is positive or negative.
          - I explained the effects of living alone.
          - Each paragraph begins with its main idea.
          - I found other ways to say “live alone”.
          - I wrote both simple and complex sentences.
