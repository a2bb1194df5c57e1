groups:
  - id: remeasure-4-writing-1
    title: Writing skills
    time_limit_seconds: 360
    introduction: These questions test ideas, organisation, vocabulary and grammar. Answer as you would in formal written English.
    items:
      - id: q1
        criterion: writing_task_achievement
        question_type: single_choice
        difficulty_band: 4
        prompt: |-
          Essay question: “Why do people learn foreign languages?”
          Which idea answers the question?
        options:
          - They often forget new words.
          - Some languages are hard to learn.
          - Language classes can be large.
          - They hope to find work abroad.
        answer: D
        error_type: off_topic
        explanation: The question asks “why”, and finding work abroad is a reason. Saying that languages are hard is on the same topic but gives no reason to learn one.
      - id: q2
        criterion: writing_coherence_and_cohesion
        question_type: single_choice
        difficulty_band: 4
        prompt: |-
          Choose the linking word.
          First, the apples are picked. ___, they are washed. Finally, they are packed.
        options:
          - Lastly
          - However
          - Next
          - Instead
        answer: C
        error_type: linking_device
        explanation: Washing is the middle step, so “next” fits. “Lastly” is wrong because another step follows.
      - id: q3
        criterion: writing_lexical_resource
        question_type: sentence_completion
        difficulty_band: 4
        prompt: |-
          Type the noun for a person, made from “farm”.
          My uncle is a ___ who grows rice and beans.
        accepted_answers:
          - farmer
        max_word_count: 1
        error_type: word_form
        explanation: "Add -er to name the person: “farmer”. “Farming” is the activity."
      - id: q4
        criterion: writing_grammatical_range_and_accuracy
        question_type: single_choice
        difficulty_band: 4
        prompt: |-
          Choose the verb form.
          Governments should ___ more hospitals.
        options:
          - to build
          - build
          - building
          - builds
        answer: B
        error_type: sentence_structure
        explanation: "After “should”, use the base verb: “should build”. We never put “to” after “should”."
      - id: q5
        criterion: writing_task_achievement
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          An essay argues: “Economic growth is necessary for ending poverty, but it is not sufficient.”
          Which conclusion keeps this position?
        options:
          - Poverty may survive growth, but will not end without it.
          - Poverty will end with growth, though other routes also exist.
          - Poverty persists only where growth is absent.
          - Poverty can end without growth, if only slowly.
        answer: A
        error_type: unclear_position
        explanation: “Necessary” means that poverty cannot end without growth, and “not sufficient” means that it may continue even with growth. “Persists only where growth is absent” says that growth is enough.
      - id: q6
        criterion: writing_coherence_and_cohesion
        question_type: sentence_completion
        difficulty_band: 8
        prompt: |-
          Type the pronoun that avoids repeating “the diet”.
          The diet of a modern office worker is far more varied than ___ of a medieval farmer.
        accepted_answers:
          - that
        max_word_count: 1
        error_type: referencing
        explanation: In a formal comparison, “that of” replaces a singular noun. “Those of” is for plurals, and “it” cannot be followed by “of” here.
      - id: q7
        criterion: writing_lexical_resource
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          Choose the word that means “seeming right but actually false”.
          The argument is ___, and it has misled many voters.
        options:
          - contentious
          - tenuous
          - specious
          - cogent
        answer: C
        error_type: word_choice
        explanation: A “specious” argument looks right but is wrong. A “tenuous” one is just weak, and a “contentious” one causes disagreement.
      - id: q8
        criterion: writing_grammatical_range_and_accuracy
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          Choose the word.
          ___ was the demand for places that the college opened a second campus.
        options:
          - Much
          - Such
          - Great
          - So
        answer: B
        error_type: sentence_structure
        explanation: "“Such was the demand that …” means that the demand was very great. “So” needs an adjective after it: “So great was the demand”."
  - id: remeasure-4-writing-2
    title: "Essay: studying alone or in groups"
    time_limit_seconds: 900
    introduction: Write a short essay in paragraphs. Support your answer with reasons and an example.
    items:
      - id: q1
        question_type: writing_task_2
        prompt: |-
          Some people think that students learn best in groups. Others believe that studying alone is more effective.

          Discuss both views and give your own opinion.
        min_word_count: 120
        model_answer:
          text: |-
            People disagree about whether learning is best done together or alone. In my view, private study matters more, although groups have a useful role.

            Supporters of group work point out that discussion exposes gaps in understanding. A student who tries to explain a chemical reaction to classmates, for instance, soon discovers which steps she has not grasped.

            Those who prefer solitude reply that difficult material demands concentration. Working alone, learners can set their own pace and spend an hour on one problem if necessary. I find this argument stronger, because weaker members of a group often copy answers without understanding them.

            In conclusion, groups are a good place to test knowledge, but I believe that most of it has to be built through individual effort.
          annotations:
            - quote: exposes gaps in understanding
              criterion: writing_lexical_resource
              comment: A natural collocation states the benefit exactly.
            - quote: Those who prefer solitude reply that
              criterion: writing_coherence_and_cohesion
              comment: “Reply” connects the second view to the first without a standard linking word.
            - quote: Working alone, learners can set their own pace
              criterion: writing_grammatical_range_and_accuracy
              comment: An -ing clause gives the sentence a different opening.
            - quote: I find this argument stronger, because
              criterion: writing_task_achievement
              comment: The writer judges the two views and gives a reason.
        self_check:
          - I explained both views.
          - I gave my own opinion and a reason for it.
          - Each view has its own paragraph.
          - I used varied words about learning.
          - I checked my sentences for missing words.
