id: lesson-writing-lexical-resource
title: Choosing precise words
criterion: writing_lexical_resource
minutes: 6
drill: writing-use-word-forms
blocks:
  - kind: paragraph
    text: Lexical Resource is about the range and accuracy of your vocabulary. Rare words do not earn a high band by themselves. A common word in the right place is better than an impressive word with the wrong meaning.
  - kind: heading
    text: Say exactly what you mean
  - kind: paragraph
    text: "Words such as “good”, “bad” and “thing” tell the reader very little. When you notice one, ask yourself: good in what way? Which thing? Avoid conversational words too, such as “kids”, “stuff” and “loads of”."
  - kind: example
    text: |-
      Vague: “Factories do bad things to rivers.”
      Precise: “Factories pollute rivers with chemical waste.”
    note: Both sentences have six words, but the second tells us what happens and how.
  - kind: heading
    text: Learn words in pairs
  - kind: paragraph
    text: Some words naturally go together. These pairs are called collocations, and you often cannot translate them from your own language. When you record a new noun, record a verb or an adjective with it.
  - kind: list
    items:
      - "Research: conduct research, recent research"
      - "A problem: tackle a problem, a serious problem"
      - "Demand: meet demand, growing demand"
      - "Experience: gain experience, practical experience"
  - kind: heading
    text: Use the whole word family
  - kind: paragraph
    text: "One idea can be a noun, a verb, an adjective or an adverb: competition, compete, competitive, competitively. The words nearby show which form you need. Use a noun between “the” and “of”, a verb after “should”, an adjective before a noun, and an adverb to say how something happens."
  - kind: example
    text: Prices rose sharply in May. There was a sharp rise in prices in May.
    note: The verb “rose” becomes the noun “rise”, so the adverb “sharply” must become the adjective “sharp”. Changing the form gives you variety without changing the meaning.
  - kind: heading
    text: Paraphrase with care
  - kind: paragraph
    text: Your introduction should put the question in your own words. Do not replace each word with a synonym, because few synonyms mean exactly the same. Read the question, look away and write the whole idea in a new way. It is fine to repeat a basic term, such as “university”, if no other word fits.
  - kind: example
    text: |-
      Question: “Many people cannot afford to buy a home.”
      Weak: “Numerous humans cannot afford to acquire a habitat.”
      Better: “Home ownership has become too expensive for many people.”
    note: “Humans” and “habitat” belong in a biology lesson. The better version changes the structure and keeps the meaning.
  - kind: tip
    text: Spelling counts, and the exam has no spell check. Keep a list of the words that you get wrong, and look for them when you check your work.
