id: reading-the-value-of-a-bog
title: The value of a bog
criterion: reading_main_ideas
band: 6.5
minutes: 12
summary: Find the point when it is not in the first sentence.
introduction: Choose a heading for each paragraph, then answer two questions. There are more headings than you need.
passage:
  - Mountains have their poets and forests their defenders. Bogs, being too wet to plough and too soft to build on, have
    generally had to manage without either. Travellers feared them, folk tales filled them with evil spirits, and official
    surveys classed them simply as waste. Well into the twentieth century, a landowner who drained one was thought to be
    performing a public service, and in Britain could expect a government grant for doing so.
  - In most landscapes, a plant that dies is broken down within a few years. In a bog, the ground is so waterlogged that
    little oxygen can enter, and the mosses that grow there make their surroundings acidic. The organisms responsible for
    decay can barely function. Each generation of plants is therefore pressed down, only partly rotted, beneath the next,
    and the resulting material, peat, accumulates at roughly a millimetre a year. A layer as deep as a house is tall represents
    several thousand years of growth.
  - People cutting peat for fuel have turned up leather shoes, wooden roads and containers of ancient butter. Less spectacular,
    but more informative, are the grains of pollen that settled on the surface each summer and have remained in sequence
    ever since. By identifying them, researchers can tell when nearby forests were cleared and which crops replaced them.
    Thin bands of ash mark distant volcanic eruptions, and traces of lead reveal the activity of Roman mines. Few written
    archives are so continuous.
  - Peatlands cover only about three per cent of the world's land, yet they hold more carbon than the trees of all its forests.
    That carbon is secure only while it stays wet. Once ditches are dug, air reaches the peat and the decay that was postponed
    for millennia begins, releasing carbon dioxide year after year. Dry peat also burns, sometimes smouldering underground
    for months. A landscape that had been gently cooling the planet is thus converted into one that warms it.
  - Blocking a ditch is not complicated, and across northern Europe thousands of small dams have now been installed for
    the purpose. Water levels often respond within a season, and dragonflies soon follow. It would be a mistake, though,
    to suppose that the bog has then been repaired. The characteristic mosses may take decades to return, and on badly damaged
    sites they may not do so unaided. As for the peat that has been lost, nobody now living will see it replaced.
  - Much drained peatland, moreover, is now productive farmland, and those who work it are understandably reluctant to see
    it flooded. Trials in Germany and the Netherlands are exploring whether they need to choose. Reeds for roofing, bulrushes
    for insulation and moss for the garden trade can all be grown on wet ground, and water buffalo will graze where ordinary
    cattle would struggle. Markets for such products are still small, but they raise the prospect of land that keeps both
    its carbon and its inhabitants.
option_lists:
  headings:
    title: List of headings
    options:
      - Bogs as an inspiration for writers
      - How an asset becomes a threat
      - The conditions that create peat
      - Combining protection with income
      - The advantages of peat as a fuel
      - The limits of a quick remedy
      - A natural record of the past
      - Methods of controlling underground fires
      - A long-standing poor reputation
items:
  - id: q1
    question_type: matching_headings
    difficulty_band: 6
    prompt: Choose the heading for paragraph A.
    option_list: headings
    answer: I
    error_type: keyword_match
    evidence: Travellers feared them, folk tales filled them with evil spirits, and official surveys classed them simply
      as waste.
    explanation: All the examples show that people thought badly of bogs. Poets are mentioned because bogs did not have
      them.
  - id: q2
    question_type: matching_headings
    difficulty_band: 6
    prompt: Choose the heading for paragraph B.
    option_list: headings
    answer: C
    error_type: detail_vs_main_idea
    evidence: the resulting material, peat, accumulates at roughly a millimetre a year
    explanation: Water, acid and lack of oxygen explain how peat forms. Thousands of years are mentioned, but not what we
      can learn about them.
  - id: q3
    question_type: matching_headings
    difficulty_band: 6.5
    prompt: Choose the heading for paragraph C.
    option_list: headings
    answer: G
    error_type: detail_vs_main_idea
    evidence: Few written archives are so continuous.
    explanation: Objects, pollen and ash all tell us about history. Fuel appears in the first sentence only to say how some
      objects were found.
  - id: q4
    question_type: matching_headings
    difficulty_band: 7
    prompt: Choose the heading for paragraph D.
    option_list: headings
    answer: B
    error_type: missed_paraphrase
    evidence: A landscape that had been gently cooling the planet is thus converted into one that warms it.
    explanation: Drainage turns a useful carbon store into a source of warming. Fires are one detail, and no way of controlling
      them is given.
  - id: q5
    question_type: matching_headings
    difficulty_band: 7
    prompt: Choose the heading for paragraph E.
    option_list: headings
    answer: F
    error_type: detail_vs_main_idea
    evidence: It would be a mistake, though, to suppose that the bog has then been repaired.
    explanation: 'The point comes after “though”: dams work fast, but they do not bring back the whole bog. The paragraph
      is about protection, but it says nothing about income.'
  - id: q6
    question_type: matching_headings
    difficulty_band: 6.5
    prompt: Choose the heading for paragraph F.
    option_list: headings
    answer: D
    error_type: missed_paraphrase
    evidence: they raise the prospect of land that keeps both its carbon and its inhabitants
    explanation: Wet crops could protect the peat and still let farmers earn a living. Several products are listed, but
      fuel is not one of them.
  - id: q7
    question_type: single_choice
    difficulty_band: 6.5
    prompt: Which point do the dragonflies in paragraph E illustrate?
    options:
      - Insects help mosses to spread.
      - Certain species prefer badly damaged sites.
      - Dams can harm the existing wildlife.
      - Some signs of recovery appear early.
    answer: D
    error_type: detail_vs_main_idea
    evidence: Water levels often respond within a season, and dragonflies soon follow.
    explanation: Dragonflies are an example of fast change, in contrast to the slow mosses. The passage does not say that
      one helps the other.
  - id: q8
    question_type: single_choice
    difficulty_band: 7
    prompt: Which statement best sums up the writer's view of bogs?
    options:
      - Their importance lies in what they store.
      - Their chief value is as a home for rare wildlife.
      - They can be saved only if farming on them ends.
      - They soon recover once they are protected.
    answer: A
    error_type: detail_vs_main_idea
    evidence: Peatlands cover only about three per cent of the world's land, yet they hold more carbon than the trees of
      all its forests.
    explanation: Bogs store both a record of the past and a vast amount of carbon. Wildlife is only a detail, recovery is
      slow, and some farming can continue on wet ground.
