id: reading-the-story-of-vanilla
title: The story of vanilla
criterion: reading_main_ideas
band: 5.5
minutes: 10
summary: Follow the stages of a story and name each one.
introduction: Choose a heading for each paragraph, then answer two questions. There are more headings than you need.
passage:
  - Vanilla comes from the long, thin fruit, or pod, of a climbing plant that grows wild in Mexico. The Aztecs used it to
    flavour their chocolate, and Spanish ships carried it across the Atlantic in the sixteenth century. It gradually became
    fashionable among wealthy Europeans. Cooks added it first to drinks and later to cakes and ice cream, and demand for
    it grew steadily.
  - Naturally, other countries wanted to produce their own. Plants were taken to gardens in Europe and to warm islands in
    the Indian Ocean. They grew well and even flowered, but year after year they gave almost no pods. The growers were puzzled.
    For a long time, nobody realised that the insects which carry the plant's pollen had been left behind in Mexico.
  - A practical solution was found in 1841 on the island of Réunion, and it did not come from a scientist. Edmond Albius,
    an enslaved boy of twelve, used a thin stick to lift part of the flower and then pressed the pollen into place with
    his thumb. It took only seconds. His method is still used today, although Albius himself died in poverty.
  - Even with this technique, vanilla requires an enormous amount of labour. Each flower opens for just one day, so farmers
    must walk through their fields every morning during the flowering season. About nine months later, the pods are picked
    by hand. They are then dipped in hot water, wrapped in blankets and, for several weeks, carried out into the sun each
    day and brought in again.
  - Today, Madagascar is the leading producer, but its farmers can never be sure what they will earn. After a powerful storm
    damaged the crop in 2017, vanilla cost about as much as silver, and some growers slept in their fields to protect it
    from thieves. High prices encourage more planting, however, and a few years later there was too much vanilla and its
    value fell sharply.
  - In fact, most of the vanilla flavour that we eat has never been near the plant. Chemists learned to make its main ingredient
    in the 1870s, and factories now produce it from oil or wood for a small part of the price. The real pod contains many
    other substances that give it a richer smell. In an ordinary biscuit, though, few people can tell the difference.
option_lists:
  headings:
    title: List of headings
    options:
      - A taste that became popular abroad
      - The health benefits of natural foods
      - A low-cost alternative
      - Failed attempts to produce a crop
      - A long and demanding process
      - How scientists improved the plant
      - Damage caused by insects
      - A young person's discovery
      - An income that rises and falls
items:
  - id: q1
    question_type: matching_headings
    difficulty_band: 5.5
    prompt: Choose the heading for paragraph A.
    option_list: headings
    answer: A
    error_type: detail_vs_main_idea
    evidence: It gradually became fashionable among wealthy Europeans.
    explanation: The paragraph follows vanilla from Mexico to its success in Europe. Several foods are named, but nothing
      is said about health.
  - id: q2
    question_type: matching_headings
    difficulty_band: 5.5
    prompt: Choose the heading for paragraph B.
    option_list: headings
    answer: D
    error_type: keyword_match
    evidence: year after year they gave almost no pods
    explanation: Growers tried to get pods and failed. The problem was that insects were missing, not that they caused damage.
  - id: q3
    question_type: matching_headings
    difficulty_band: 5
    prompt: Choose the heading for paragraph C.
    option_list: headings
    answer: H
    error_type: keyword_match
    evidence: Edmond Albius, an enslaved boy of twelve, used a thin stick to lift part of the flower
    explanation: A boy of twelve found the method. A scientist is mentioned only to say that the solution did not come from
      one.
  - id: q4
    question_type: matching_headings
    difficulty_band: 5.5
    prompt: Choose the heading for paragraph D.
    option_list: headings
    answer: E
    error_type: missed_paraphrase
    evidence: vanilla requires an enormous amount of labour
    explanation: The details show many months of hard work. These steps succeed, so they are not failed attempts.
  - id: q5
    question_type: matching_headings
    difficulty_band: 5.5
    prompt: Choose the heading for paragraph E.
    option_list: headings
    answer: I
    error_type: detail_vs_main_idea
    evidence: its farmers can never be sure what they will earn
    explanation: Prices go up and then down. The damage in this paragraph came from a storm, and it is only a detail.
  - id: q6
    question_type: matching_headings
    difficulty_band: 6
    prompt: Choose the heading for paragraph F.
    option_list: headings
    answer: C
    error_type: missed_paraphrase
    evidence: factories now produce it from oil or wood for a small part of the price
    explanation: Factory-made flavour is a cheap replacement for the pod. Chemists copied the flavour, but they did not
      improve the plant.
  - id: q7
    question_type: single_choice
    difficulty_band: 5.5
    prompt: Why does the writer mention an ordinary biscuit?
    options:
      - To show that factory flavour is often good enough
      - To show how real vanilla improves simple food
      - To show that real vanilla has become cheap
      - To warn that food labels can be wrong
    answer: A
    error_type: detail_vs_main_idea
    evidence: In an ordinary biscuit, though, few people can tell the difference.
    explanation: In a biscuit, most people cannot tell factory flavour from real vanilla. The real pod smells richer, but
      the example shows that this does not always matter.
  - id: q8
    question_type: single_choice
    difficulty_band: 6
    prompt: Which subtitle best suits the whole passage?
    options:
      - How scientists rescued a rare plant
      - How one crop made its growers rich
      - Why a crop is so hard to supply
      - Why a flavour went out of fashion
    answer: C
    error_type: detail_vs_main_idea
    evidence: Even with this technique, vanilla requires an enormous amount of labour.
    explanation: The passage covers the problems of producing vanilla over several centuries. The solution did not come
      from a scientist, and growers can never be sure of their income.
