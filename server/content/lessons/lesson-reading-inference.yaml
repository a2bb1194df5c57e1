id: lesson-reading-inference
title: Reading what is implied
criterion: reading_inference
minutes: 7
drill: reading-a-library-of-tools
blocks:
  - kind: heading
    text: One small step from the text
  - kind: paragraph
    text: Writers do not say everything directly. When a question uses “suggest”, “imply” or “probably”, you must work out an idea from clues. This is called inference. A good inference is one small step from the words on the page. If you have to invent extra facts to make an option work, it is a guess.
  - kind: list
    items:
      - Read the lines in the question, with the sentence before and the sentence after.
      - Ask why the writer has included this detail.
      - Answer in your own words before you look at the options.
      - Reject options that go too far, or that sound sensible but have no clue in the text.
  - kind: example
    text: “The organisers had put out forty chairs. By seven o'clock, people were sitting on the stairs.” Does this suggest that the talk was free, or that the audience was larger than expected?
    note: The audience was larger than expected. The chairs show what the organisers expected, and the stairs show that more people came. The talk may have been free, but there is no clue about the price.
  - kind: heading
    text: Hear the writer's attitude
  - kind: paragraph
    text: A writer's choice of words often shows an opinion. “She showed that” accepts an idea, while “she claimed that” leaves room for doubt. “Supposedly” and “so-called” express distrust. “Only” and “as many as” tell you whether the writer finds a number small or large. “Admittedly” accepts a point from the other side, just before the writer returns to the main argument.
  - kind: example
    text: “The new ticket system, which was supposed to save passengers time, requires only eleven separate steps.” Is the writer impressed or critical?
    note: The writer is critical. “Was supposed to” hints that the system failed. Eleven steps is a lot for buying a ticket, so “only” is ironic. It means the opposite of what it seems to say.
  - kind: heading
    text: Notice facts placed side by side
  - kind: paragraph
    text: In harder passages, the writer may put two facts together and let you connect them. Ask what the second fact does to the first. Does it explain it, support it or make it less believable? Then choose the option that says this and no more.
  - kind: example
    text: “One study found that the drink improves memory. It was paid for by the manufacturer.” Does the writer imply that the result needs caution, or that the researchers lied?
    note: The result needs caution. The second sentence gives a reason to doubt the first. Saying that the researchers lied goes much further than the evidence.
  - kind: tip
    text: Test your answer by finishing the sentence “I know this because the passage says…”. If you can only say “It could be true”, look again.
