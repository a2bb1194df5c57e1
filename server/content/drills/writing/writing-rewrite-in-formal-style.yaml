id: writing-rewrite-in-formal-style
title: Rewrite in a formal style
criterion: writing_lexical_resource
band: 6
minutes: 12
summary: Replace casual and vague words with academic ones.
introduction: Keep every idea, but choose words that suit an essay. You may change the sentence structure and add detail.
items:
  - id: q1
    question_type: writing_paragraph
    prompt: |-
      Rewrite this paragraph for an academic essay.

      “Loads of kids these days eat way too much junk. It’s super cheap, and their mums and dads are too worn out to cook. This stuff is really bad for them: they get fat and can end up with nasty illnesses later on. The people in charge should do something, like getting rid of the ads and making good food cheaper.”
    min_word_count: 70
    model_answer:
      text: A large number of children today consume excessive amounts of processed food. Such products are extremely cheap, and many parents are too exhausted to prepare meals after work. However, a diet that is high in fat and sugar can seriously damage children's health. They are likely to become overweight and may develop serious conditions, such as diabetes, in later life. Governments should therefore take action, for example by banning advertisements for these products and reducing the cost of nutritious food.
      annotations:
        - quote: consume excessive amounts of processed food
          criterion: writing_lexical_resource
          comment: This replaces “eat way too much junk” with formal, exact words.
        - quote: a diet that is high in fat and sugar
          criterion: writing_lexical_resource
          comment: The vague word “stuff” becomes a clear description.
        - quote: develop serious conditions
          criterion: writing_lexical_resource
          comment: “Develop” is the usual verb for an illness that begins slowly.
        - quote: by banning advertisements for these products and reducing
          criterion: writing_grammatical_range_and_accuracy
          comment: Two matching -ing forms follow “by”.
    self_check:
      - I replaced casual words such as “kids” and “loads of”.
      - I replaced vague words such as “stuff” and “good”.
      - I used no contractions or short forms such as “ads”.
      - I kept all the ideas of the original.
      - I checked the spelling of my new words.
