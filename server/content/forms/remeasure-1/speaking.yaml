groups:
  - id: remeasure-1-speaking-1
    title: Spoken English
    time_limit_seconds: 300
    introduction: These questions are about what candidates say in a Speaking test. In pronunciation questions, CAPITALS show stress.
    items:
      - id: q1
        question_type: single_choice
        criterion: speaking_fluency_and_coherence
        difficulty_band: 4
        prompt: |-
          Examiner: Do you have a pet?
          Candidate: I'd love a dog, ___ my flat is too small.
        options:
          - but
          - or
          - so
          - because
        answer: A
        error_type: linking_device
        explanation: The small flat stops the wish from coming true, so use “but”. “Because” would make it the reason for wanting a dog.
      - id: q2
        question_type: single_choice
        criterion: speaking_lexical_resource
        difficulty_band: 4
        prompt: |-
          Examiner: What is your best friend like?
          Candidate: She's very ___. She always makes me laugh.
        options:
          - enjoyable
          - funny
          - careful
          - tidy
        answer: B
        error_type: word_choice
        explanation: A “funny” person makes you laugh. “Enjoyable” describes an activity, not a person.
      - id: q3
        question_type: sentence_completion
        criterion: speaking_grammatical_range_and_accuracy
        difficulty_band: 4
        prompt: |-
          Type the correct form of the verb in brackets.
          Examiner: Do you and your brother share a room?
          Candidate: Not any more. Now he ___ (have) his own room.
        accepted_answers:
          - has
        max_word_count: 1
        error_type: agreement
        explanation: “Now” shows the present, and after “he” the verb is “has”. “Have” goes with “I”, “you”, “we” and “they”.
      - id: q4
        question_type: single_choice
        criterion: speaking_pronunciation
        difficulty_band: 4
        prompt: |-
          Candidate: The food there is cheap.
          Which word has the same vowel sound as “cheap”?
        options:
          - chip
          - head
          - feet
          - shape
        answer: C
        error_type: minimal_pair
        explanation: “Cheap” and “feet” share a long “ee” sound. “Head” has the same letters, “ea”, but a short vowel.
      - id: q5
        question_type: single_choice
        criterion: speaking_fluency_and_coherence
        difficulty_band: 8
        prompt: |-
          Examiner: Can young people afford to live in the capital?
          Candidate: Hardly. Most of them can't rent a room there, ___ buy a flat.
        options:
          - all the more
          - let alone
          - short of
          - if anything
        answer: B
        error_type: linking_device
        explanation: “Let alone” follows a negative and adds something even less possible. “If anything” adjusts a claim, and cannot add a harder case like this.
      - id: q6
        question_type: multiple_choice
        criterion: speaking_lexical_resource
        difficulty_band: 8
        prompt: |-
          Examiner: Has the new recycling scheme helped?
          Which TWO replies mean that its effect has been small?
        options:
          - It's left no stone unturned.
          - It's been no mean feat.
          - It's barely scratched the surface.
          - It's helped in no small measure.
          - It's hardly made a dent.
        answers:
          - C
          - E
        error_type: word_choice
        explanation: “Barely scratched the surface” and “hardly made a dent” both mean that most of the problem remains. “In no small measure” sounds negative, but it means “a lot”.
      - id: q7
        question_type: single_choice
        criterion: speaking_grammatical_range_and_accuracy
        difficulty_band: 8
        prompt: |-
          Examiner: Do people value their health enough?
          Candidate: No. Only when they fall ill ___ how much it matters.
        options:
          - that they realise
          - they realise
          - they do realise
          - do they realise
        answer: D
        error_type: sentence_structure
        explanation: After an opening “only when” clause, the main clause takes question order. “They realise” would be right only if “only” were removed.
      - id: q8
        question_type: single_choice
        criterion: speaking_pronunciation
        difficulty_band: 8
        prompt: A candidate is discussing the media. In which pair does the main stress fall on the same syllable, counting from the start of each word?
        options:
          - analyse, analysis
          - politics, political
          - comment, commentator
          - celebrate, celebrity
        answer: C
        error_type: word_stress
        explanation: COM-ment and COM-men-ta-tor both stress the first syllable. In the other pairs the stress moves, as in AN-a-lyse and a-NAL-y-sis.
  - id: remeasure-1-speaking-2
    title: A useful piece of advice
    time_limit_seconds: 420
    introduction: You have one minute to prepare. Then speak for up to two minutes.
    items:
      - id: q1
        question_type: speaking_part_2
        prompt: Describe a piece of advice that helped you.
        points:
          - who gave it to you
          - what the advice was
          - when you used it
        closing: and explain how it helped you.
        preparation_seconds: 60
        speaking_seconds: 120
        model_answer:
          text: |-
            The advice I want to talk about came from my old swimming coach, Mrs Danso, who taught me from the age of about ten. She was a woman of few words, so when she did say something, you listened.

            One day I was panicking before a long race, and she just said, “Don't swim forty lengths. Swim one length, forty times.” In other words, forget about the whole task and concentrate on the bit that's right in front of you. At the time I thought it was a silly thing to say, to be honest, but it got me to the end.

            It really came into its own years later, though, in my final term at university. I had to write a huge report, and I'd been putting it off for weeks because I simply didn't know where to start. Then one night her words came back to me. So I broke the thing down into tiny sections, and I promised myself I'd write just one page every morning. And in the end I handed it in three days early.

            As for how it's helped, I'd say it's made me a much calmer person. I still get nervous about big projects, but they don't overwhelm me any more, because I know there's always a first step I can manage. If she hadn't said that, I'm not sure I would have graduated on time. I really ought to write and thank her.
          annotations:
            - quote: a woman of few words
              criterion: speaking_lexical_resource
              comment: A fixed phrase sketches her character quickly.
            - quote: Swim one length, forty times
              criterion: speaking_pronunciation
              comment: Stress “one” and “times” to bring out the contrast.
            - quote: In other words
              criterion: speaking_fluency_and_coherence
              comment: The speaker explains the advice before moving on.
            - quote: putting it off
              criterion: speaking_lexical_resource
              comment: A natural phrasal verb for delaying a task.
            - quote: If she hadn't said that
              criterion: speaking_grammatical_range_and_accuracy
              comment: The third conditional imagines a different past.
        self_check:
          - I said who gave the advice and what it was.
          - I described one time when I used it.
          - I spoke for nearly two minutes without long pauses.
          - I kept my story in past tenses.
          - I stressed the most important words.
