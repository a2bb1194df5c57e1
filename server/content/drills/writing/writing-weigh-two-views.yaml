id: writing-weigh-two-views
title: Weigh two views and judge them
criterion: writing_task_achievement
band: 7.5
minutes: 40
summary: "Task 2: treat both sides fairly and reach your own view."
introduction: Present each view as its supporters would. Then explain exactly why you find one more convincing, using reasons and examples.
items:
  - id: q1
    question_type: writing_task_2
    prompt: |-
      Some people believe that governments should fund only scientific research that has a clear practical use. Others argue that research should be funded even when it has no obvious application.

      Discuss both views and give your own opinion.
    min_word_count: 250
    model_answer:
      text: |-
        Since research budgets are finite, governments must decide whether to back only projects with a foreseeable use or to pay for pure curiosity as well. Although the first approach has an obvious appeal, I believe it would ultimately starve practical science of the ideas on which it depends.

        Those who insist on usefulness make a serious moral point. Public money is taken from people who may be struggling themselves, and every grant awarded to the study of distant galaxies is unavailable for work on malaria or drought-resistant crops. Applied projects are also easier to hold to account: a new vaccine either works or does not, whereas a theorist can always plead for another decade.

        The opposing view rests on the observation that usefulness is rarely visible in advance. The physicists who developed quantum theory were trying to understand the atom, yet their work made modern electronics possible. Similarly, prime numbers were studied for centuries before they came to protect online payments. A committee demanding practical results would have rejected both lines of enquiry.

        To my mind, the deciding consideration is who else might pay. Companies have every incentive to finance research that is close to yielding a product, but very few will wait fifty years for a return that may go to their competitors. If the state withdraws from basic science, therefore, much of it will simply not be done. This does not justify neglecting urgent problems, particularly those affecting people too poor to attract commercial interest, but it does justify reserving a fixed share of the budget for open-ended work.

        In conclusion, while pressing needs deserve generous support, they should not be the sole claim on public funds. Governments are uniquely placed to invest in questions whose value has yet to emerge.
      annotations:
        - quote: Those who insist on usefulness make a serious moral point.
          criterion: writing_task_achievement
          comment: The view that the writer rejects is still presented at its strongest.
        - quote: both lines of enquiry
          criterion: writing_coherence_and_cohesion
          comment: One phrase gathers the two examples and ties them to the argument.
        - quote: the deciding consideration is who else might pay
          criterion: writing_task_achievement
          comment: The opinion has its own reason instead of repeating one side.
        - quote: have every incentive to
          criterion: writing_lexical_resource
          comment: This natural phrase expresses a strong motive in few words.
        - quote: This does not justify neglecting urgent problems
          criterion: writing_task_achievement
          comment: The writer marks the limits of the position, which makes it easier to defend.
    self_check:
      - I explained each view with its strongest reason.
      - I responded to the word “only” in the first view.
      - I said why one argument outweighs the other.
      - My examples prove the points that they follow.
      - My position is the same from start to finish.
