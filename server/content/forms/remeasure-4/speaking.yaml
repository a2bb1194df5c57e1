groups:
  - id: remeasure-4-speaking-1
    title: Spoken English
    time_limit_seconds: 300
    introduction: These questions are about what candidates say in a Speaking test. In pronunciation questions, CAPITALS show stress.
    items:
      - id: q1
        question_type: single_choice
        criterion: speaking_fluency_and_coherence
        difficulty_band: 4
        prompt: |-
          Examiner: What is your favourite season?
          Candidate: Spring.
          Which next sentence gives a reason?
        options:
          - It's the season that I like the most.
          - The parks are full of flowers then.
          - There are four seasons in my country.
          - Yes, spring is my favourite.
        answer: B
        error_type: underdeveloped_idea
        explanation: The flowers explain why the candidate likes spring. “The season that I like the most” only repeats “favourite”.
      - id: q2
        question_type: single_choice
        criterion: speaking_lexical_resource
        difficulty_band: 4
        prompt: |-
          Examiner: What did you learn to do as a child?
          Candidate: I learned to ___ a bicycle.
        options:
          - play
          - drive
          - ride
          - go
        answer: C
        error_type: collocation
        explanation: You “ride” a bicycle or a horse. You “drive” a car or a bus.
      - id: q3
        question_type: sentence_completion
        criterion: speaking_grammatical_range_and_accuracy
        difficulty_band: 4
        prompt: |-
          Type the correct form of the verb in brackets.
          Examiner: Are you a student?
          Candidate: Yes, I'm ___ (study) law at the moment.
        accepted_answers:
          - studying
        max_word_count: 1
        error_type: tense
        explanation: “I'm” and “at the moment” need the “-ing” form, “studying”. “I'm study” mixes two tenses.
      - id: q4
        question_type: single_choice
        criterion: speaking_pronunciation
        difficulty_band: 4
        prompt: |-
          Candidate: The shop sells bags, hats, dresses and shoes.
          Which word has two syllables?
        options:
          - shoes
          - hats
          - bags
          - dresses
        answer: D
        error_type: word_ending
        explanation: 'After an “s” sound, the plural adds a syllable: DRESS-iz. “Shoes” also ends in “-es”, but it has only one syllable.'
      - id: q5
        question_type: single_choice
        criterion: speaking_fluency_and_coherence
        difficulty_band: 8
        prompt: |-
          Examiner: Why do people keep buying things they know they don't need?
          Which reply answers exactly this question?
        options:
          - The thrill lies in the buying, so usefulness hardly comes into it.
          - They often can't tell beforehand whether a thing will be of any use.
          - Adverts leave them convinced that every gadget is a necessity.
          - It's led to staggering levels of household debt, not to mention waste.
        answer: A
        error_type: off_topic
        explanation: The question is about people who know that they don't need the thing, and the thrill of buying explains that. The reply about adverts describes people who believe that they do need it.
      - id: q6
        question_type: single_choice
        criterion: speaking_lexical_resource
        difficulty_band: 8
        prompt: |-
          Examiner: Would wider roads reduce congestion?
          Candidate: No, they attract more cars, so they'd only ___ the problem.
        options:
          - exasperate
          - extrapolate
          - exaggerate
          - exacerbate
        answer: D
        error_type: word_choice
        explanation: To “exacerbate” a problem is to make it worse. To “exaggerate” it is to describe it as worse than it is, and “exasperate” means to annoy someone.
      - id: q7
        question_type: single_choice
        criterion: speaking_grammatical_range_and_accuracy
        difficulty_band: 8
        prompt: |-
          Examiner: Are there enough places for children to play?
          Candidate: We have a dozen playgrounds, ___ in decent condition.
        options:
          - which none are
          - none of them
          - none of which
          - none of whose
        answer: B
        error_type: sentence_structure
        explanation: There is no verb after the gap, so you need the phrase “none of them”. “None of which” starts a relative clause, and would need “is” or “are”.
      - id: q8
        question_type: multiple_choice
        criterion: speaking_pronunciation
        difficulty_band: 8
        prompt: A candidate is discussing careers. Which TWO words have their main stress on the last syllable?
        options:
          - personnel
          - colleague
          - interviewee
          - committee
          - apprenticeship
        answers:
          - A
          - C
        error_type: word_stress
        explanation: 'Say per-son-NEL and in-ter-view-EE. “Committee” also ends in “-ee”, but its stress is in the middle: com-MIT-tee.'
  - id: remeasure-4-speaking-2
    title: Something you want to learn
    time_limit_seconds: 420
    introduction: You have one minute to prepare. Then speak for up to two minutes.
    items:
      - id: q1
        question_type: speaking_part_2
        prompt: Describe something that you would like to learn to do.
        points:
          - what it is
          - how you became interested in it
          - how you could learn it
        closing: and explain why you would like to learn it.
        preparation_seconds: 60
        speaking_seconds: 120
        model_answer:
          text: |-
            Something I've wanted to learn for ages is woodwork. I don't mean anything artistic, just how to make simple, solid furniture, like a bookcase or a kitchen table.

            I first got interested a couple of years ago, when I was furnishing my flat on a tight budget. I bought a cheap desk, and within six months it was falling apart. While I was looking online for a way to fix it, I stumbled on some videos by a carpenter who uses nothing but hand tools, and I was hooked. I must have watched about a hundred of them by now.

            Of course, watching isn't the same as doing, so I'd need proper lessons. Luckily, there's a community workshop not far from me that runs evening classes for beginners. They provide all the equipment, which is just as well, because my neighbours wouldn't be too pleased if I started sawing on the balcony. I'm planning to sign up once this exam is out of the way.

            The main reason it appeals to me is that my job's entirely on a screen. I work in accounts, and at the end of the day there's nothing I can actually pick up and show anyone. I think it would be incredibly satisfying to make something with my own hands. And on top of that, I like the idea of owning things that last. Who knows, maybe one day my grandchildren will be eating at my table.
          annotations:
            - quote: on a tight budget
              criterion: speaking_lexical_resource
              comment: A natural word partnership for having little money to spend.
            - quote: I must have watched
              criterion: speaking_grammatical_range_and_accuracy
              comment: “Must have” makes a confident guess about the past.
            - quote: watching isn't the same as doing
              criterion: speaking_pronunciation
              comment: Stress “watching” and “doing”, the two ideas in contrast.
            - quote: wouldn't be too pleased if I started
              criterion: speaking_grammatical_range_and_accuracy
              comment: The second conditional describes an imagined situation.
            - quote: on top of that
              criterion: speaking_fluency_and_coherence
              comment: A spoken linker adds the second reason.
        self_check:
          - I covered every point on the card.
          - I gave at least two reasons or examples.
          - I spoke for nearly two minutes without long pauses.
          - I used “would” or “could” for things I imagined.
          - I paused between ideas, not in the middle of them.
