id: writing-link-causes-to-solutions
title: Link causes to their solutions
criterion: writing_coherence_and_cohesion
band: 6.5
minutes: 40
summary: "Task 2: organise a causes and solutions essay."
introduction: Plan two causes and one solution for each. Present the solutions in the same order as the causes, with reasons and examples.
items:
  - id: q1
    question_type: writing_task_2
    prompt: |-
      In many countries, shops and households throw away large amounts of food that could have been eaten.

      What are the causes of this problem, and what measures could reduce it?
    min_word_count: 250
    model_answer:
      text: |-
        Every day, huge quantities of perfectly good food end up in the bin. This waste stems mainly from the way supermarkets sell food and from poor planning at home, so any solution must involve both retailers and their customers.

        The problem begins in the shops. Because full shelves attract buyers, managers deliberately order more bread, fruit and vegetables than they expect to sell, and the surplus is discarded at closing time. They also promote offers such as three packs for the price of two, which persuade people to take home more than they need.

        Once that food reaches the kitchen, a second cause takes over. Busy families rarely plan their meals, so fresh ingredients lie forgotten at the back of the fridge. Many people are also confused by date labels. Believing that anything past its “best before” date is dangerous, they throw away products that are still safe to eat.

        The first of these causes can be tackled by law. Large stores could be required to give unsold food to charities and to publish how much they waste each year. Such rules would make over-ordering embarrassing as well as expensive. Bulk offers on fresh produce, meanwhile, could be replaced by simple price cuts.

        Household habits are harder to regulate, but they can be changed through better information. If schools taught pupils to plan a week's meals and cook with leftovers, these skills would last a lifetime. As for the confusion over labels, a single date showing when a product becomes unsafe would remove it almost entirely.

        In conclusion, food is wasted because shops supply too much and households manage it badly. Stricter rules for the former and clearer guidance for the latter would keep far more of it on our plates.
      annotations:
        - quote: both retailers and their customers
          criterion: writing_coherence_and_cohesion
          comment: The introduction sets the order that the whole essay follows.
        - quote: the surplus is discarded
          criterion: writing_lexical_resource
          comment: Exact words avoid repeating “extra food is thrown away”.
        - quote: Once that food reaches the kitchen, a second cause takes over.
          criterion: writing_coherence_and_cohesion
          comment: The sentence leads from one paragraph into the next without “Secondly”.
        - quote: Large stores could be required to give unsold food to charities
          criterion: writing_task_achievement
          comment: The solution is specific and says who should act.
        - quote: As for the confusion over labels
          criterion: writing_coherence_and_cohesion
          comment: The reader is reminded which cause this solution answers.
    self_check:
      - Each paragraph has one clear purpose.
      - Every solution answers a cause that I described.
      - My causes and solutions come in the same order.
      - I used “this” or “such” with a summary noun.
      - Most sentences do not begin with a linking adverb.
