id: writing-evaluate-with-precise-words
title: Evaluate a trend in precise words
criterion: writing_lexical_resource
band: 7.5
minutes: 40
summary: "Task 2: judge a development without “good” or “bad”."
introduction: First list ten collocations about work and pay. Use the ones that fit your reasons and examples, and let your word choice show your attitude.
items:
  - id: q1
    question_type: writing_task_2
    prompt: |-
      A growing number of people earn their living from short-term or freelance work instead of having a permanent job.

      Is this a positive or a negative development?
    min_word_count: 250
    model_answer:
      text: |-
        The salaried post, once the cornerstone of adult life, is steadily giving way to a patchwork of temporary contracts and freelance assignments. While this shift has liberated a fortunate minority, I regard it as damaging on balance, because it transfers risk to those least equipped to bear it.

        For people with sought-after expertise, the attractions are undeniable. An established software designer can command high fees, decline tedious projects and arrange her commitments around her family. Businesses gain too, since a fledgling company can draw on specialist skills without incurring the expense of a permanent appointment.

        Most casual workers, however, have no such bargaining power. For couriers, cleaners and hourly paid tutors, flexibility is often a euphemism for insecurity. Their earnings fluctuate from week to week, and they typically forgo sick pay, paid leave and pension contributions. A bout of flu that would merely inconvenience an employee can plunge a freelancer into debt. Without proof of a steady income, moreover, they struggle to obtain a mortgage, and many postpone starting a family indefinitely.

        The wider economy also suffers in less conspicuous ways. Employers have little incentive to nurture the talents of someone who will be gone by spring, so training is neglected and loyalty gradually erodes. Meanwhile, the savings that firms make are partly illusory from society's point of view: when workers reach old age with meagre pensions, it is the taxpayer who must make up the shortfall.

        In conclusion, independent work offers genuine autonomy to those who choose it, but a precarious existence to the many who have no alternative. Until basic protections are extended to everyone who works, its spread should be a cause for concern.
      annotations:
        - quote: it transfers risk to those least equipped to bear it
          criterion: writing_task_achievement
          comment: The judgement comes with one central reason, which the essay then develops.
        - quote: command high fees
          criterion: writing_lexical_resource
          comment: “Command” suggests both earning and having the power to set the price.
        - quote: flexibility is often a euphemism for insecurity
          criterion: writing_lexical_resource
          comment: Two abstract nouns set the positive and negative views side by side.
        - quote: merely inconvenience an employee can plunge a freelancer into debt
          criterion: writing_lexical_resource
          comment: A mild verb and a strong one show the difference in impact.
        - quote: it is the taxpayer who must make up the shortfall
          criterion: writing_grammatical_range_and_accuracy
          comment: “It is … who” puts the emphasis on who pays.
    self_check:
      - I gave a clear overall judgement.
      - I used exact collocations about work and pay.
      - My verbs and adjectives show my attitude.
      - I avoided “good”, “bad” and “thing”.
      - I am sure of the meaning of every less common word.
