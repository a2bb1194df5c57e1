id: lesson-reading-main-ideas
title: Finding the main idea
criterion: reading_main_ideas
minutes: 6
drill: reading-water-from-fog
blocks:
  - kind: heading
    text: One paragraph, one point
  - kind: paragraph
    text: A paragraph in an academic text usually makes one point. The other sentences support it with examples, numbers or reasons. Questions about headings, titles and the writer's purpose all test whether you can tell the point from the support. Wrong options are often true. They are wrong because they cover only one sentence.
  - kind: heading
    text: A method for headings
  - kind: list
    items:
      - Read the paragraph before you study the headings, so that their words do not lead you.
      - Say its point to yourself in five or six words. Your own language is fine.
      - Choose the heading that is closest in meaning to your summary.
      - Test it. Does most of the paragraph support this heading, or only one line?
      - If two headings still seem possible, move on. A later paragraph may need one of them.
  - kind: example
    text: “Street trees do more than look attractive. Their shade cools nearby buildings. Their roots take up rainwater that might flood the drains, and their branches give birds a place to nest.” Which heading fits, “Preventing floods in cities” or “The practical value of trees”?
    note: The answer is “The practical value of trees”. Shade, drainage and nests are three examples of it. The heading about floods matches only half of one sentence.
  - kind: heading
    text: Watch for the turn
  - kind: paragraph
    text: The first sentence is not always the main idea. Writers often begin with a common belief and then turn against it. Look for “but”, “yet”, “however” and “in fact”. When a paragraph turns, the writer's own point usually comes after the turn.
  - kind: example
    text: “The company expected its open office to encourage discussion. Walls were removed and desks were pushed together. Yet within a month, most staff were wearing headphones and sending messages to colleagues two metres away.” Which heading fits, “A design that improved teamwork” or “A change with the opposite effect”?
    note: The answer is “A change with the opposite effect”. The first sentence gives only what the company expected. “Yet” introduces what really happened. A reader who stops after one sentence chooses the wrong heading.
  - kind: heading
    text: When no sentence states the point
  - kind: paragraph
    text: Some paragraphs give only details and leave you to add them up. Ask what the details have in common. Headings often use a general noun for this, such as causes, benefits, stages, obstacles or origins.
  - kind: example
    text: “The expedition's maps were forty years old. Two of its horses fell ill in the first week, and the river was too high to cross.” What is the point?
    note: Old maps, sick horses and a high river are all problems. A good heading is “A series of difficulties”, although the word “difficulty” never appears.
  - kind: tip
    text: Be careful with a heading that repeats an unusual word from the paragraph. The right heading usually gives the same idea in different words.
