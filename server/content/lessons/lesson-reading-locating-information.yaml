id: lesson-reading-locating-information
title: Finding details quickly
criterion: reading_locating_information
minutes: 6
drill: reading-a-dam-full-of-sand
blocks:
  - kind: heading
    text: Search first, then read
  - kind: paragraph
    text: In the exam you have sixty minutes for forty questions, so you cannot read the passage again for each one. Work at two speeds. First scan, which means moving your eyes quickly over the text to find the right place. Then slow down and read two or three sentences with care.
  - kind: list
    items:
      - Choose a search word that is hard to say in another way, such as a name, a date or a technical term.
      - Predict the answer. Is it a material, a person, a place or a number? Is it singular or plural?
      - Find your search word, then read the sentences around it.
      - Copy the answer exactly, and count your words against the limit.
  - kind: example
    text: The question is “In 1902, the roof was rebuilt using ___”, with a limit of one word. The passage says, “The original wooden roof burned down in 1901. Copper was considered, but the following year the builders replaced it with grey slate.”
    note: You need a material. The date 1902 is not there, but 1901 and “the following year” lead you to it. Copper was only considered, so the answer is “slate”. “Grey slate” has two words and would get no mark.
  - kind: heading
    text: Expect different words
  - kind: paragraph
    text: Names stay the same, but most other words change. “Cost” may become “price”, and “every year” may become “annual”. When a question asks which paragraph contains something, it often names a kind of information, such as a reason, a comparison or a warning. Imagine how that would look in the text before you search.
  - kind: example
    text: You must find “a comparison of journey times”. One paragraph says, “The journey was uncomfortable, and at times dangerous.” Another says, “By canal, the goods arrived in two days; by road, they had taken nine.”
    note: The second is right, because it compares two days with nine. The first contains the words “journey” and “times”, but it compares nothing.
  - kind: heading
    text: Use the order of the questions
  - kind: paragraph
    text: Sentence completion and short-answer questions normally follow the order of the passage. If you have found the first and third answers, the second is between them. Matching questions do not follow this order, so do them last, when you know the text better. For a table, flow chart or diagram, use the labels that are already there to find the right part of the passage. In diagrams, notice position words such as “beneath”, “at the base” and “on the far side”.
  - kind: tip
    text: Read your completed sentence once. If its grammar is wrong, you have probably copied the wrong word. You never need to change a word's form.
