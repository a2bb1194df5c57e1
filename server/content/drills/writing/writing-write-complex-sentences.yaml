id: writing-write-complex-sentences
title: Write clear complex sentences
criterion: writing_grammatical_range_and_accuracy
band: 6.5
minutes: 40
summary: "Task 2: explain advantages and disadvantages with varied clauses."
introduction: Give reasons and examples. Include relative clauses, a contrast clause and a conditional, and keep a few short sentences for your main points.
items:
  - id: q1
    question_type: writing_task_2
    prompt: |-
      In some countries, many adults continue to live with their parents until they are thirty or older.

      What are the advantages and disadvantages of this?
    min_word_count: 250
    model_answer:
      text: |-
        As housing has become more expensive, the age at which people leave home has risen in many countries. Although this arrangement can strengthen a family's finances and relationships, it may also delay independence.

        The clearest advantage is financial. Young workers who rent a flat in a large city often hand over half of their salary to a landlord, which leaves them almost nothing to save. If they stay with their parents instead, they can repay their student loans or build up a deposit for a home of their own. The older generation benefits as well. When a parent falls ill or needs help with the shopping, there is someone nearby who can be relied on, and neither generation is likely to feel lonely.

        However, comfort has a price. Adults whose meals are cooked and whose bills are paid for them may never learn to run a household. Some also limit their careers, because they only apply for jobs that can be reached from the family home. If they were willing to move, they would have a much wider choice of employers.

        Sharing a home can also lead to conflict. While parents naturally feel that they should set the rules in their own house, a thirty-year-old does not expect to be asked where she has been all evening. Unless both sides agree on how money, housework and privacy will be handled, small disagreements can grow into lasting resentment.

        In conclusion, living with parents allows young adults to save money and support their relatives, but it can hold them back and create tension. It works best when everyone in the house is treated as an adult and behaves like one.
      annotations:
        - quote: which leaves them almost nothing to save
          criterion: writing_grammatical_range_and_accuracy
          comment: After a comma, “which” comments on the whole previous clause.
        - quote: However, comfort has a price.
          criterion: writing_coherence_and_cohesion
          comment: A short sentence marks the turn to the disadvantages.
        - quote: Adults whose meals are cooked and whose bills are paid for them
          criterion: writing_grammatical_range_and_accuracy
          comment: Two matching relative clauses, both passive, define the group.
        - quote: If they were willing to move, they would have
          criterion: writing_grammatical_range_and_accuracy
          comment: The second conditional shows that this situation is imagined.
        - quote: Unless both sides agree
          criterion: writing_grammatical_range_and_accuracy
          comment: “Unless” adds a condition and takes the present simple.
    self_check:
      - I explained both advantages and disadvantages.
      - I used at least two relative clauses.
      - I used a conditional with the right verb forms.
      - Every sentence has a main clause.
      - I never joined two sentences with only a comma.
