groups:
  - id: diagnostic-writing-1
    title: Writing skills
    time_limit_seconds: 480
    introduction: These questions test ideas, organisation, vocabulary and grammar. Answer as you would in formal written English.
    items:
      - id: q1
        criterion: writing_task_achievement
        question_type: single_choice
        difficulty_band: 4
        prompt: |-
          Essay question: “Should all children learn to cook at school?”
          Which sentence answers the question?
        options:
          - Every pupil needs cooking lessons.
          - Many children eat lunch at school.
          - Schools should pay their cooks more.
          - Cooking shows are popular with children.
        answer: A
        error_type: off_topic
        explanation: Only “Every pupil needs cooking lessons” gives a view on teaching children to cook. The others use words from the question but do not answer it.
      - id: q2
        criterion: writing_coherence_and_cohesion
        question_type: single_choice
        difficulty_band: 4
        prompt: |-
          Choose the linking word.
          Many people move to cities ___ there are more jobs there.
        options:
          - unless
          - or
          - because
          - but
        answer: C
        error_type: linking_device
        explanation: More jobs are the reason for moving, so “because” fits. “But” shows a contrast, and there is none here.
      - id: q3
        criterion: writing_lexical_resource
        question_type: single_choice
        difficulty_band: 4
        prompt: |-
          Choose the verb.
          Students often ___ mistakes when they write too quickly.
        options:
          - put
          - take
          - do
          - make
        answer: D
        error_type: collocation
        explanation: In English we “make” mistakes. “Do” goes with words such as “homework”, but not with “mistakes”.
      - id: q4
        criterion: writing_grammatical_range_and_accuracy
        question_type: sentence_completion
        difficulty_band: 4
        prompt: |-
          Type the correct form of “go”.
          Last year, more than 200 students ___ abroad to study.
        accepted_answers:
          - went
        max_word_count: 1
        error_type: tense
        explanation: “Last year” is a finished time, so use the past simple, “went”. “Gone” cannot be used without another verb.
      - id: q5
        criterion: writing_task_achievement
        question_type: single_choice
        difficulty_band: 6
        prompt: |-
          “Working from home can reduce a company’s costs.”
          Which sentence supports this claim?
        options:
          - Firms may need to buy laptops for staff at home.
          - With fewer desks in use, firms can rent smaller offices.
          - Reducing costs is a priority for most companies.
          - Staff spend less of their pay on train fares.
        answer: B
        error_type: underdeveloped_idea
        explanation: Smaller offices show how the company saves money. Train fares are a saving for the staff, not for the company.
      - id: q6
        criterion: writing_coherence_and_cohesion
        question_type: single_choice
        difficulty_band: 6
        prompt: |-
          Choose the phrase that refers back correctly.
          The council may ban cars from the old town next year. ___ has worried some shop owners.
        options:
          - Another plan
          - This success
          - These steps
          - This proposal
        answer: D
        error_type: referencing
        explanation: The ban is only an idea so far, so it is “this proposal”. “These steps” is plural, but there is one step and the verb is “has”.
      - id: q7
        criterion: writing_lexical_resource
        question_type: sentence_completion
        difficulty_band: 6
        prompt: |-
          Type the correct form of “maintain”, without -ing.
          The ___ of old bridges costs the city millions each year.
        accepted_answers:
          - maintenance
        max_word_count: 1
        error_type: word_form
        explanation: A noun is needed between “the” and “of”. The noun is “maintenance”; “maintainance” is a common spelling mistake.
      - id: q8
        criterion: writing_grammatical_range_and_accuracy
        question_type: single_choice
        difficulty_band: 6
        prompt: |-
          Choose the word.
          Children ___ parents read to them tend to learn new words faster.
        options:
          - which
          - whose
          - their
          - who
        answer: B
        error_type: sentence_structure
        explanation: “Whose” joins the two clauses and shows that the parents are the children’s. “Their” has a similar meaning but cannot join clauses.
      - id: q9
        criterion: writing_task_achievement
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          A chart shows only that rail’s share of a country’s freight fell from 40% to 30% in ten years.
          Which statement must be true?
        options:
          - Rail’s share shrank by a tenth.
          - Road’s share rose by ten points.
          - Rail lost a quarter of its share.
          - Rail carried a quarter less freight.
        answer: C
        error_type: inaccurate_data
        explanation: Ten points is a quarter of 40, so rail lost a quarter of its share. We cannot say that it carried less freight, because the total may have grown.
      - id: q10
        criterion: writing_coherence_and_cohesion
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          Choose the link.
          A high mark does not prove that a pupil is gifted. ___, a low one does not prove a lack of ability.
        options:
          - By the same token
          - In other words
          - On the contrary
          - With this end in view
        answer: A
        error_type: linking_device
        explanation: “By the same token” applies the same reasoning to a second case. “On the contrary” would have to correct the idea in the first sentence, and “in other words” would repeat it.
      - id: q11
        criterion: writing_lexical_resource
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          Choose the verb.
          The latest findings ___ weight to the argument for shorter school days.
        options:
          - pay
          - lend
          - grant
          - bear
        answer: B
        error_type: collocation
        explanation: Evidence “lends weight to” an argument when it makes it stronger. “Bear weight” is what a wall or a bridge does.
      - id: q12
        criterion: writing_grammatical_range_and_accuracy
        question_type: single_choice
        difficulty_band: 8
        prompt: |-
          Choose the words.
          Not until the river had flooded twice ___ to strengthen its banks.
        options:
          - the council agreed
          - that the council agreed
          - did the council agree
          - the council did agree
        answer: C
        error_type: sentence_structure
        explanation: "After an opening “Not until …” clause, the main clause takes question order: “did the council agree”. Normal order, “the council agreed”, is wrong here."
  - id: diagnostic-writing-2
    title: "Essay: part-time work for students"
    time_limit_seconds: 1200
    introduction: Write a short essay in paragraphs. Support your answer with reasons and an example.
    items:
      - id: q1
        question_type: writing_task_2
        prompt: |-
          Some people believe that every university student should have a part-time job while studying.

          To what extent do you agree or disagree?
        min_word_count: 150
        model_answer:
          text: |-
            It is sometimes argued that all undergraduates should combine their studies with paid work. Although a job can be valuable, I do not believe that it suits every student.

            Admittedly, part-time work teaches lessons that lectures cannot. A student who serves in a café, for example, learns to arrive on time, cooperate with colleagues and calm an angry customer. These habits impress future employers, and the wages reduce the need to borrow money.

            However, some courses leave very little spare time. Medical students often spend the whole day in a hospital and the evening revising, so any extra shifts would come at the expense of sleep. If they failed an examination as a result, repeating the year would cost far more than they had earned. Students who care for children or elderly relatives face similar pressure.

            In conclusion, a part-time job is worthwhile for those who can fit it around their course, but it should remain a personal choice.
          annotations:
            - quote: I do not believe that it suits every student
              criterion: writing_task_achievement
              comment: The position is clear and answers the word “every” in the question.
            - quote: These habits
              criterion: writing_coherence_and_cohesion
              comment: Two words sum up the previous sentence and link it to the next point.
            - quote: at the expense of sleep
              criterion: writing_lexical_resource
              comment: This phrase says exactly what the student would lose.
            - quote: If they failed an examination as a result, repeating the year would cost far more
              criterion: writing_grammatical_range_and_accuracy
              comment: A second conditional describes a possible result.
        self_check:
          - I said clearly how far I agree.
          - I supported each main idea with a reason or an example.
          - Each paragraph has one main idea.
          - I used my own words, not those of the question.
          - I checked verbs, articles and full stops.
