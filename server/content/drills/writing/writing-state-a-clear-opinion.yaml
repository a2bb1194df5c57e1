id: writing-state-a-clear-opinion
title: State and keep a clear opinion
criterion: writing_task_achievement
band: 6
minutes: 40
summary: "Task 2: hold one position through an opinion essay."
introduction: Decide your answer before you write. State it in the introduction, support it with reasons and examples, and return to it at the end.
items:
  - id: q1
    question_type: writing_task_2
    prompt: |-
      Some people think that secondary schools should teach all pupils how to manage money, even if this leaves less time for other subjects.

      To what extent do you agree or disagree?
    min_word_count: 250
    model_answer:
      text: |-
        Many young people leave school able to solve difficult equations but unable to understand a bank statement. I strongly agree that every secondary pupil should learn to manage money, even if other subjects lose a little time.

        The main reason is that school leavers face serious financial decisions almost immediately. At eighteen, they may be offered a credit card, a student loan or a contract for a flat. Someone who does not understand interest can easily borrow too much and then spend years paying it back. A few lessons on comparing loans and planning a monthly budget would help teenagers to avoid such mistakes.

        A second reason is fairness. Some people say that money is a matter for parents, but not all parents are able to teach it. Adults who are in debt themselves may have little useful advice to give, or may be too embarrassed to discuss the subject. If schools do nothing, their children are likely to have the same problems, while children from wealthier homes learn to save and invest.

        It is true that the timetable is already full and that subjects such as science and history are important. However, one lesson a week for a single year would be enough to cover the basics. Part of the course could even be taught in mathematics, where real examples would make percentages more interesting.

        In conclusion, I believe that money management should be compulsory in secondary schools. It protects young adults from debt and gives them a more equal start, and these benefits are worth a small loss of time elsewhere.
      annotations:
        - quote: I strongly agree that every secondary pupil should learn to manage money
          criterion: writing_task_achievement
          comment: The reader knows the position, and its strength, from the introduction.
        - quote: a credit card, a student loan or a contract for a flat
          criterion: writing_task_achievement
          comment: Specific examples support the general claim.
        - quote: A second reason is fairness.
          criterion: writing_coherence_and_cohesion
          comment: A short topic sentence announces the paragraph’s one idea.
        - quote: It is true that the timetable is already full
          criterion: writing_task_achievement
          comment: The writer deals with the “less time” part of the question without changing sides.
        - quote: compulsory
          criterion: writing_lexical_resource
          comment: One exact word restates “teach all pupils”.
    self_check:
      - My introduction says how far I agree.
      - I dealt with the loss of time for other subjects.
      - Each reason has an explanation or an example.
      - My conclusion gives the same opinion as my introduction.
