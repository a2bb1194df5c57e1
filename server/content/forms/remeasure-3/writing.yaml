groups:
  - id: remeasure-3-writing-1
    title: Writing skills
    time_limit_seconds: 360
    introduction: These questions test ideas, organisation, vocabulary and grammar. Answer as you would in formal written English.
    items:
      - id: q1
        criterion: writing_task_achievement
        question_type: single_choice
        difficulty_band: 4
        prompt: |-
          A shop sold 50 bicycles in May and 80 in June.
          Which sentence reports this correctly?
        options:
          - Sales did not change.
          - Sales went up in June.
          - Sales were higher in May.
          - Sales went down in June.
        answer: B
        error_type: inaccurate_data
        explanation: Eighty is more than fifty, so sales went up in June. May had the lower figure, not the higher one.
      - id: q2
        criterion: writing_coherence_and_cohesion
        question_type: single_choice
        difficulty_band: 4
        prompt: |-
          Choose the linking words.
          Some sports, ___ football and hockey, are played in teams.
        options:
          - such as
          - so that
          - because of
          - as a result
        answer: A
        error_type: linking_device
        explanation: Football and hockey are examples, so use “such as”. “Because of” gives a reason.
      - id: q3
        criterion: writing_lexical_resource
        question_type: single_choice
        difficulty_band: 4
        prompt: |-
          Choose the adjective.
          The road was closed because of ___ rain.
        options:
          - high
          - large
          - big
          - heavy
        answer: D
        error_type: collocation
        explanation: A lot of rain is “heavy rain”. “Big” and “large” describe size and do not go with “rain”.
      - id: q4
        criterion: writing_grammatical_range_and_accuracy
        question_type: sentence_completion
        difficulty_band: 4
        prompt: |-
          Type the correct form of “child”.
          Most families in the town have two ___.
        accepted_answers:
          - children
        max_word_count: 1
        error_type: singular_plural
        explanation: After “two” we need the plural, “children”. This word does not take an -s.
      - id: q5
        criterion: writing_task_achievement
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          You argue that music lessons raise maths marks. A critic says that abler pupils simply choose music.
          Which finding would answer the critic?
        options:
          - Pupils who chose music outscored the rest in every school.
          - Pupils who gave up music had lower marks.
          - Pupils given lessons by lottery outscored the rest.
          - The keenest musicians had the best marks of all.
        answer: C
        error_type: underdeveloped_idea
        explanation: A lottery removes the pupils’ choice, so their ability cannot explain the result. In the other findings, pupils still decide for themselves how much music to do.
      - id: q6
        criterion: writing_coherence_and_cohesion
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          Which sentence fills the gap?
          Tourism is often praised for creating jobs. ___ Few households, after all, can live for a year on four months’ pay.
        options:
          - Such work, though, is too seasonal to offer security.
          - Such work, though, seldom requires qualifications.
          - Such work, moreover, is plentiful in the summer.
          - Such praise, therefore, is largely deserved.
        answer: A
        error_type: paragraph_structure
        explanation: “After all” introduces a reason for the sentence before it, and “four months’ pay” explains why seasonal work is not secure. It says nothing about qualifications.
      - id: q7
        criterion: writing_lexical_resource
        question_type: sentence_completion
        difficulty_band: 8
        prompt: |-
          Type the negative adjective made from “reconcile”.
          The two aims are ___: no policy could ever satisfy both.
        accepted_answers:
          - irreconcilable
          - unreconcilable
        max_word_count: 1
        error_type: word_form
        explanation: Aims that can never be brought together are “irreconcilable”. “Unreconciled” would only mean that nobody has done it yet.
      - id: q8
        criterion: writing_grammatical_range_and_accuracy
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          Choose the words.
          ___, the scheme is unlikely to win public support.
        options:
          - However it is ingenious
          - Ingenious although it is
          - Ingenious though it is
          - Despite it is ingenious
        answer: C
        error_type: sentence_structure
        explanation: An adjective can come before “though” to mean “although it is ingenious”. This word order is not possible with “although”.
  - id: remeasure-3-writing-2
    title: "Essay: too little sleep"
    time_limit_seconds: 900
    introduction: Write a short essay in paragraphs. Support your answer with reasons and an example.
    items:
      - id: q1
        question_type: writing_task_2
        prompt: |-
          Many teenagers do not get enough sleep.

          What are the causes of this problem, and what can be done about it?
        min_word_count: 120
        model_answer:
          text: |-
            Large numbers of teenagers arrive at school exhausted. The main causes are screens and heavy workloads, and both can be tackled by adults.

            Many young people take their phones to bed, where messages and videos keep them alert long after midnight. Others stay up because they have several hours of homework to finish. Since lessons begin early, neither group can make up the lost sleep in the morning.

            The first problem is best solved at home. If every family member charged their phone in the kitchen overnight, teenagers would be less tempted to check theirs. Schools, meanwhile, could coordinate deadlines so that three essays are never due on the same day.

            In short, sensible phone rules and better planned homework would give teenagers the rest they need.
          annotations:
            - quote: The main causes are screens and heavy workloads, and both can be tackled by adults.
              criterion: writing_task_achievement
              comment: One sentence responds to both parts of the question.
            - quote: The first problem is best solved at home.
              criterion: writing_coherence_and_cohesion
              comment: The solutions follow the same order as the causes.
            - quote: If every family member charged their phone in the kitchen overnight
              criterion: writing_grammatical_range_and_accuracy
              comment: A second conditional introduces a suggestion.
            - quote: coordinate deadlines
              criterion: writing_lexical_resource
              comment: Two exact words name the action that schools should take.
        self_check:
          - I wrote about both causes and solutions.
          - Each solution matches a cause.
          - I put causes and solutions in a clear order.
          - I avoided repeating the same words.
          - I checked that subjects and verbs agree.
