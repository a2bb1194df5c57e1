id: reading-the-shipping-container
title: The shipping container
criterion: reading_main_ideas
band: 6
minutes: 11
summary: Separate a paragraph's main idea from its examples.
introduction: Choose a heading for each paragraph, then answer two questions. There are more headings than you need.
passage:
  - Until the middle of the twentieth century, loading a ship was rather like packing an enormous suitcase. Sacks, barrels
    and crates arrived at the dock separately, and gangs of workers fitted them into the hold one by one. A vessel might
    spend as long in port as it did at sea. Goods were frequently dropped or stolen, and moving them the few metres between
    shore and ship could account for a large share of the price of the whole journey.
  - The person usually credited with changing this had made his career on the roads. Malcom McLean had built up an American
    trucking firm, and he had no attachment to the traditions of the sea. Established shipping lines believed that their
    business was sailing ships; McLean saw that it was moving cargo. Why unpack a lorry at all, he reasoned, if its whole
    body could be lifted aboard? In 1956, his converted tanker carried fifty-eight such boxes from Newark to Houston.
  - Competitors soon appeared, but each chose boxes to suit its own trade, so one firm's containers would not fit another's
    ships or cranes. As long as this continued, the savings were limited. It took years of argument in national and international
    committees to settle on common lengths and a single design of corner fitting. These dull meetings arguably mattered
    as much as the first voyage, since afterwards a box could be sent almost anywhere.
  - Not everyone had reason to celebrate. A crane driver could now do the work of many labourers, and dock employment collapsed.
    Older ports near city centres lacked the deep water and open land that the new system required. In London, the upriver
    docks had all closed by the early 1980s, and the shops, pubs and small factories that depended on them declined as well.
  - The deepest effects, though, were felt far from the coast. Once transport was cheap and dependable, a factory no longer
    needed to be close to either its suppliers or its customers. Companies began to divide production into stages and to
    place each one wherever it cost least. A bicycle sold in Europe today may contain parts from a dozen countries, some
    of which have crossed an ocean more than once.
  - 'Ships have kept growing, and the largest can now carry more than twenty thousand standard boxes. Yet each increase
    in size saves less than the one before, while obliging ports to dig deeper channels and buy taller cranes. It also concentrates
    risk: in 2021, one ship stuck in the Suez Canal held up hundreds of others for six days. Some economists suspect that
    vessels are already as large as it is sensible to build them.'
option_lists:
  headings:
    title: List of headings
    options:
      - Doubts about further expansion
      - A slow and wasteful way of working
      - Communities that paid the price
      - The importance of reaching agreement
      - Why roads replaced sea routes
      - A new geography of manufacturing
      - New measures against theft
      - An outsider's fresh view
      - The rising demand for skilled labour
items:
  - id: q1
    question_type: matching_headings
    difficulty_band: 5.5
    prompt: Choose the heading for paragraph A.
    option_list: headings
    answer: B
    error_type: detail_vs_main_idea
    evidence: A vessel might spend as long in port as it did at sea.
    explanation: The paragraph shows how much time and money the old method used. Theft is one detail, and no measures against
      it are described.
  - id: q2
    question_type: matching_headings
    difficulty_band: 6
    prompt: Choose the heading for paragraph B.
    option_list: headings
    answer: H
    error_type: missed_paraphrase
    evidence: he had no attachment to the traditions of the sea
    explanation: McLean came from trucking, so he saw shipping differently. Roads are mentioned, but they did not replace
      ships.
  - id: q3
    question_type: matching_headings
    difficulty_band: 6
    prompt: Choose the heading for paragraph C.
    option_list: headings
    answer: D
    error_type: missed_paraphrase
    evidence: These dull meetings arguably mattered as much as the first voyage
    explanation: To “settle on” common sizes is to reach agreement, and the writer says this mattered greatly. The talks
      were slow, but they were not wasteful.
  - id: q4
    question_type: matching_headings
    difficulty_band: 6
    prompt: Choose the heading for paragraph D.
    option_list: headings
    answer: C
    error_type: keyword_match
    evidence: the shops, pubs and small factories that depended on them declined as well
    explanation: Dock workers and their neighbourhoods suffered. A crane driver is mentioned, but demand for labour fell.
  - id: q5
    question_type: matching_headings
    difficulty_band: 6.5
    prompt: Choose the heading for paragraph E.
    option_list: headings
    answer: F
    error_type: missed_paraphrase
    evidence: Companies began to divide production into stages and to place each one wherever it cost least.
    explanation: The paragraph is about where things are made. “Far from the coast” does not mean that roads replaced sea
      routes.
  - id: q6
    question_type: matching_headings
    difficulty_band: 6
    prompt: Choose the heading for paragraph F.
    option_list: headings
    answer: A
    error_type: detail_vs_main_idea
    evidence: Some economists suspect that vessels are already as large as it is sensible to build them.
    explanation: After “Yet”, every sentence questions whether ships should grow any more. The delay in the canal is only
      an example.
  - id: q7
    question_type: single_choice
    difficulty_band: 6
    prompt: Why does the writer mention shops and pubs?
    options:
      - To show what attracted workers to the ports
      - To show how the old docks found new uses
      - To explain why city ports had no room to grow
      - To show that the losses went beyond dock workers
    answer: D
    error_type: detail_vs_main_idea
    evidence: the shops, pubs and small factories that depended on them declined as well
    explanation: They show that the harm went beyond the dock workers themselves. The ports did lack land, but the shops
      are not given as the reason.
  - id: q8
    question_type: single_choice
    difficulty_band: 6.5
    prompt: Which statement best expresses the writer's overall view of the container?
    options:
      - It owed its success to one man's determination.
      - It changed industry even more than it changed ports.
      - Its benefits were outweighed by the jobs it destroyed.
      - Its savings have come mainly from ever larger ships.
    answer: B
    error_type: detail_vs_main_idea
    evidence: The deepest effects, though, were felt far from the coast.
    explanation: The “deepest effects” were on factories, far from the coast. Committees mattered as much as McLean, and
      the writer never says that the lost jobs outweighed the gains.
