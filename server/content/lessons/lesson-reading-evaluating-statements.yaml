id: lesson-reading-evaluating-statements
title: True, False or Not Given?
criterion: reading_evaluating_statements
minutes: 7
drill: reading-the-walking-bus
blocks:
  - kind: heading
    text: What the three answers mean
  - kind: paragraph
    text: True means that the passage says the same thing, usually in different words. False means that the passage says something that makes the statement impossible. Not Given means that the passage does not let you decide. Use only the text. What you already know about the topic does not count.
  - kind: list
    items:
      - Turn the statement into a question.
      - Find the part of the passage on that subject. The statements follow the order of the text.
      - If the passage answers “yes”, choose True. If it answers “no”, choose False.
      - If the statement could be either right or wrong, choose Not Given.
  - kind: example
    text: The passage says, “The museum opened in 1985 and has never charged for entry.” The first statement is “Visitors had to buy tickets in 1985.” The second is “The museum was popular in 1985.”
    note: Did visitors have to buy tickets? No, the museum has never charged, so the first is False. Was it popular? A free museum may be full or empty, and we are not told. The second is Not Given.
  - kind: heading
    text: Small words decide the answer
  - kind: paragraph
    text: A statement is True only if all of it is true. Check words of quantity (all, most, few), frequency (always, often, rarely) and certainty (will, may). Check time as well. A plan to do something is not the same as having done it.
  - kind: example
    text: The passage says, “Most of the island's birds leave in autumn, although a few remain all year.” The statement is “All of the island's birds spend the winter elsewhere.”
    note: This is False. Nearly every idea matches, but “a few remain” makes “all” impossible.
  - kind: heading
    text: Comparisons and causes
  - kind: paragraph
    text: A statement may take two things from the passage and add a link between them. It may say that one is bigger, or that one caused the other. Finding both things is not enough. You must find the link too.
  - kind: example
    text: The passage says, “Both rice and cotton are grown in the region.” The statement is “Rice is more important to the region than cotton.”
    note: This is Not Given. Both crops are mentioned, but they are not compared. Being first in the sentence does not make rice more important.
  - kind: paragraph
    text: Yes, No and Not Given questions work in the same way, but they ask about the writer's opinion. Check who is speaking. After “critics claim” or “it is often said”, the writer may go on to disagree.
  - kind: tip
    text: Before you choose False, point to the words that prove the statement wrong. If there are none, and nothing proves it right, choose Not Given and move on.
