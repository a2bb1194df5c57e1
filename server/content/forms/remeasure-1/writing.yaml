groups:
  - id: remeasure-1-writing-1
    title: Writing skills
    time_limit_seconds: 360
    introduction: These questions test ideas, organisation, vocabulary and grammar. Answer as you would in formal written English.
    items:
      - id: q1
        criterion: writing_task_achievement
        question_type: single_choice
        difficulty_band: 4
        prompt: |-
          Essay question: “Should museums be free?”
          Which sentence gives the writer’s own opinion?
        options:
          - Some people say that tickets cost too much.
          - There are two sides to this question.
          - I will write about museum prices.
          - I believe nobody should pay to enter.
        answer: D
        error_type: unclear_position
        explanation: “I believe nobody should pay” tells us what the writer thinks. “Some people say” only reports the view of other people.
      - id: q2
        criterion: writing_coherence_and_cohesion
        question_type: single_choice
        difficulty_band: 4
        prompt: |-
          Choose the linking word.
          The flat is very small, ___ it is still comfortable.
        options:
          - but
          - or
          - because
          - so
        answer: A
        error_type: linking_device
        explanation: “Very small” is a bad point and “comfortable” is a good one, so “but” fits. “So” would introduce a result.
      - id: q3
        criterion: writing_lexical_resource
        question_type: sentence_completion
        difficulty_band: 4
        prompt: |-
          Type the adjective made from “danger”.
          It is very ___ to use a phone while driving.
        accepted_answers:
          - dangerous
        max_word_count: 1
        error_type: word_form
        explanation: After “it is very” we need the adjective “dangerous”. “Danger” is a noun.
      - id: q4
        criterion: writing_grammatical_range_and_accuracy
        question_type: single_choice
        difficulty_band: 4
        prompt: |-
          Choose the verb.
          Today, many people ___ their food online.
        options:
          - buying
          - buy
          - is buying
          - buys
        answer: B
        error_type: agreement
        explanation: “People” is plural, so the verb is “buy”. “Buys” goes with one person.
      - id: q5
        criterion: writing_task_achievement
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          Essay question: “Fines are the most effective way to reduce littering. Do you agree?”
          Which position addresses the exact claim?
        options:
          - Fines reduce litter, provided that they are strictly enforced.
          - Fines work far better in cities than in villages.
          - Fines deter some, but extra bins prevent more litter.
          - Fines are the least fair way to punish littering.
        answer: C
        error_type: off_topic
        explanation: “Most effective” asks you to compare fines with another method, such as extra bins. Saying that fines reduce litter does not show whether they work best.
      - id: q6
        criterion: writing_coherence_and_cohesion
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          Choose the words.
          The report is only a first draft and should be treated ___.
        options:
          - as such
          - like that one
          - as the same
          - as so
        answer: A
        error_type: referencing
        explanation: “As such” refers back to the noun phrase and means “as a first draft”. “So” can replace a clause, but it cannot follow “as” in this way.
      - id: q7
        criterion: writing_lexical_resource
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          Choose the verb.
          Short contracts ___ against long-term planning, since staff rarely stay to see the results.
        options:
          - counteract
          - impede
          - alleviate
          - militate
        answer: D
        error_type: word_choice
        explanation: To “militate against” something is to make it less likely. “Impede” and “counteract” are close in meaning but are never followed by “against”.
      - id: q8
        criterion: writing_grammatical_range_and_accuracy
        question_type: sentence_completion
        difficulty_band: 8
        prompt: |-
          Type the missing word.
          ___ it not been for a public campaign, the theatre would have closed in 2015.
        accepted_answers:
          - Had
        max_word_count: 1
        error_type: sentence_structure
        explanation: “Had it not been for” is the formal form of “If it had not been for”. “If” alone does not fit, because the verb “had” would be missing.
  - id: remeasure-1-writing-2
    title: "Essay: cars in city centres"
    time_limit_seconds: 900
    introduction: Write a short essay in paragraphs. Support your answer with reasons and an example.
    items:
      - id: q1
        question_type: writing_task_2
        prompt: |-
          Some people think that private cars should be kept out of city centres.

          To what extent do you agree or disagree?
        min_word_count: 120
        model_answer:
          text: |-
            Many city centres are crowded with traffic. I largely agree that private cars should be excluded from them, provided that people have another way to travel.

            The strongest reason is public health. Slow traffic fills narrow streets with exhaust fumes, which damage the lungs of those who live and work there. Removing cars would clean the air and make walking and cycling safer.

            Such a ban must be fair, however. A nurse who finishes work at midnight cannot rely on a bus service that stops at ten, and some disabled people cannot use buses at all. Councils should therefore extend public transport first and issue permits to those in real need.

            In conclusion, I support car-free centres, as long as nobody loses access to them.
          annotations:
            - quote: I largely agree that private cars should be excluded from them
              criterion: writing_task_achievement
              comment: The writer says how far they agree in the introduction.
            - quote: exhaust fumes
              criterion: writing_lexical_resource
              comment: This is more exact than “bad air”.
            - quote: which damage the lungs of those who live and work there
              criterion: writing_grammatical_range_and_accuracy
              comment: A relative clause adds the effect without a new sentence.
            - quote: Such a ban must be fair, however.
              criterion: writing_coherence_and_cohesion
              comment: The topic sentence refers back and introduces the new point.
        self_check:
          - My opinion on cars in city centres is clear.
          - I explained at least two points.
          - I linked my paragraphs clearly.
          - I used exact words about transport.
          - I checked my verbs and punctuation.
