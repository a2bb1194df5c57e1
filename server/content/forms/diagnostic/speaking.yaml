groups:
  - id: diagnostic-speaking-1
    title: Spoken English
    time_limit_seconds: 420
    introduction: These questions are about what candidates say in a Speaking test. In pronunciation questions, CAPITALS show stress.
    items:
      - id: q1
        question_type: single_choice
        criterion: speaking_fluency_and_coherence
        difficulty_band: 4
        prompt: |-
          Examiner: How do you get to college?
          Which reply answers the question and adds a reason?
        options:
          - I like it, because it's friendly.
          - At eight, because I start early.
          - By bus. Yes, I go there by bus.
          - By bus, because it's too far to walk.
        answer: D
        error_type: off_topic
        explanation: “How do you get there?” asks about transport, and “too far to walk” is the reason. “At eight” says when, not how.
      - id: q2
        question_type: single_choice
        criterion: speaking_lexical_resource
        difficulty_band: 4
        prompt: |-
          Examiner: What do you do on holiday?
          Candidate: I walk around and ___ a lot of photos.
        options:
          - take
          - do
          - put
          - catch
        answer: A
        error_type: collocation
        explanation: In English you “take” photos. “Do” goes with many activities, but not with using a camera.
      - id: q3
        question_type: sentence_completion
        criterion: speaking_grammatical_range_and_accuracy
        difficulty_band: 4
        prompt: |-
          Type the correct form of the verb in brackets.
          Examiner: What did you do last Saturday?
          Candidate: I went to the market and ___ (buy) some shoes.
        accepted_answers:
          - bought
        max_word_count: 1
        error_type: tense
        explanation: 'Last Saturday is finished, so you need the past simple. “Buy” is irregular: “bought”, not “buyed”.'
      - id: q4
        question_type: single_choice
        criterion: speaking_pronunciation
        difficulty_band: 4
        prompt: |-
          Candidate: I use a computer every day.
          Where is the stress in “computer”?
        options:
          - COM-pu-ter
          - com-PU-ter
          - com-pu-TER
        answer: B
        error_type: word_stress
        explanation: 'The middle syllable is the strong one: com-PU-ter. The first syllable is short and weak, although many nouns start strongly.'
      - id: q5
        question_type: single_choice
        criterion: speaking_fluency_and_coherence
        difficulty_band: 6
        prompt: |-
          Examiner: Do you like your flat?
          Candidate: It's tiny, and the street is noisy. ___, I wouldn't want to live anywhere else.
        options:
          - In other words
          - As a result
          - Even so
          - For instance
        answer: C
        error_type: linking_device
        explanation: Wanting to stay is a surprise after two complaints, and “even so” shows that contrast. “As a result” would make the noise a reason to stay.
      - id: q6
        question_type: multiple_choice
        criterion: speaking_lexical_resource
        difficulty_band: 6
        prompt: |-
          Candidate: After the night shift I was very tired.
          Which TWO expressions mean “very tired”?
        options:
          - worn out
          - laid back
          - taken aback
          - worked up
          - drained
        answers:
          - A
          - E
        error_type: word_choice
        explanation: “Worn out” and “drained” both mean that you have no energy left. “Worked up” looks connected with work, but it means upset or excited.
      - id: q7
        question_type: single_choice
        criterion: speaking_grammatical_range_and_accuracy
        difficulty_band: 6
        prompt: |-
          Examiner: Is the museum in your town popular?
          Candidate: Not very. I don't really know why ___.
        options:
          - go so few people there
          - so few people goes there
          - do so few people go there
          - so few people go there
        answer: D
        error_type: sentence_structure
        explanation: 'After “I don''t know why”, use statement order: the subject, then the verb. “Do so few people go” is the order of a direct question.'
      - id: q8
        question_type: single_choice
        criterion: speaking_pronunciation
        difficulty_band: 6
        prompt: |-
          Candidate: We arrived, unpacked, rested and then explored.
          In which word does “-ed” add a syllable?
        options:
          - arrived
          - unpacked
          - rested
          - explored
        answer: C
        error_type: word_ending
        explanation: 'A verb''s “-ed” is a separate syllable only after a “t” or “d” sound: REST-id. “Unpacked” just ends in a “t” sound.'
      - id: q9
        question_type: single_choice
        criterion: speaking_fluency_and_coherence
        difficulty_band: 8
        prompt: |-
          Examiner: Should cities charge drivers to enter the centre?
          Candidate: On balance, yes. ___, it's hard on people with low incomes, but they also gain most from better buses.
        options:
          - By the same token
          - Granted
          - To that end
          - Accordingly
        answer: B
        error_type: linking_device
        explanation: “Granted” admits a point against your view before “but” answers it. “By the same token” would add a point that follows from the same reasoning, and no reason has been given yet.
      - id: q10
        question_type: single_choice
        criterion: speaking_lexical_resource
        difficulty_band: 8
        prompt: |-
          Examiner: Do companies take the environment seriously?
          Candidate: Some do, but plenty just ___ lip service to it.
        options:
          - pay
          - speak
          - make
          - spend
        answer: A
        error_type: collocation
        explanation: To “pay lip service to” something is to support it in words only. “Speak” suits the meaning, but it is not part of this fixed phrase.
      - id: q11
        question_type: single_choice
        criterion: speaking_grammatical_range_and_accuracy
        difficulty_band: 8
        prompt: |-
          Examiner: Did anyone influence your career?
          Candidate: My aunt. ___ for her, I'd never have applied to medical school.
        options:
          - Unless it had been
          - Had it not been
          - Should it not be
          - If it wouldn't have been
        answer: B
        error_type: sentence_structure
        explanation: “Had it not been for her” means “without her help in the past”. “Should it not be” has similar word order, but it is about a possible future.
      - id: q12
        question_type: single_choice
        criterion: speaking_pronunciation
        difficulty_band: 8
        prompt: |-
          Examiner: So it was a bad course?
          The candidate wants to hint that, privately, this is exactly her opinion. Which stress does this?
        options:
          - I NEVER said the course was bad.
          - I never SAID the course was bad.
          - I never said the COURSE was bad.
          - I never said the course was BAD.
        answer: B
        error_type: sentence_stress
        explanation: 'Stress on “said” contrasts saying with thinking: she thought so but kept quiet. Stress on “never” is simply a strong denial.'
  - id: diagnostic-speaking-2
    title: A place you often go to
    time_limit_seconds: 420
    introduction: You have one minute to prepare. Then speak for up to two minutes.
    items:
      - id: q1
        question_type: speaking_part_2
        prompt: Describe a place where you like to spend your free time.
        points:
          - where it is
          - how often you go there
          - what you do there
        closing: and explain why you like spending time there.
        preparation_seconds: 60
        speaking_seconds: 120
        model_answer:
          text: |-
            The place I'd like to talk about is an old stone pier, about fifteen minutes' walk from my flat. It used to be part of the fishing harbour, but the boats moved along the coast years ago, so these days it's a bit off the beaten track.

            I've been going there ever since I moved to the city, which was about three years ago. Actually, I came across it by accident when I got lost on my way to the supermarket. Now I go most Sunday mornings, and in summer I sometimes stop by after work as well.

            As for what I do there, well, not very much, and that's really the point. I usually pick up a coffee on the way, walk right to the end and sit on the wall. Sometimes I take a book, although I rarely get through more than a few pages, because I end up watching the ferries or chatting to the old men who fish there.

            I suppose the main reason I like it is that it helps me clear my head. I work in a call centre, where somebody's talking in my ear all day long, so an hour with nothing but the sound of the waves is a real luxury. It also reminds me of the village where I grew up. So if I ever had to move away, I think that pier is what I'd miss most.
          annotations:
            - quote: off the beaten track
              criterion: speaking_lexical_resource
              comment: A natural idiom for a place that few people visit.
            - quote: I've been going there ever since I moved
              criterion: speaking_grammatical_range_and_accuracy
              comment: The present perfect continuous links a past starting point to a present habit.
            - quote: As for what I do there
              criterion: speaking_fluency_and_coherence
              comment: A short signpost moves the talk to the next point on the card.
            - quote: a real luxury
              criterion: speaking_pronunciation
              comment: Stress the first syllable, LUX-u-ry, and let your voice fall to finish the idea.
            - quote: if I ever had to move away
              criterion: speaking_grammatical_range_and_accuracy
              comment: An imagined situation adds range and gives the talk a clear ending.
        self_check:
          - I covered every point on the card.
          - I spoke for nearly two minutes without long pauses.
          - I gave at least one reason and one real detail.
          - I used more than one tense.
          - My key words are easy to hear in the recording.
