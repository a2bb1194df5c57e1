id: lesson-speaking-fluency-and-coherence
title: Keeping your answer moving
criterion: speaking_fluency_and_coherence
minutes: 6
drill: speaking-answer-then-add
blocks:
  - kind: paragraph
    text: Fluency is not speed. It means that you keep going at a comfortable pace, without long silences or many restarts. Coherence means that the listener can follow you from one idea to the next. Both become easier when you know what kind of sentence comes next.
  - kind: heading
    text: Answer, reason, detail
  - kind: paragraph
    text: In Part 1, two or three sentences are enough. Build them in the same order each time.
  - kind: list
    items:
      - Answer the exact question in your first few words.
      - Give a reason.
      - Add one real detail, such as when, where or who with.
  - kind: example
    text: |-
      Examiner: Do you like walking?
      Candidate: Yes, I do, mainly because it wakes me up. I get off the bus two stops early and go through the park.
    note: Each part adds something new. “Yes, I like walking because I enjoy it” has a “because”, but it only says the same thing twice.
  - kind: heading
    text: Use the card as a map
  - kind: paragraph
    text: In Part 2 you have one minute to prepare and up to two minutes to speak. Write key words, not sentences. Take the points in order, and save about 40 seconds for the last line, which asks you to explain. If you finish early, change the time. Say how things were before, or what may happen next.
  - kind: example
    text: |-
      Notes: market / Saturdays, Dad / cheese man / feel at home
      Candidate: As for who I go with, it's usually my dad. He knows all the sellers, so it takes ages. Anyway, the main reason I love it is that I feel at home there.
    note: “As for” opens a new point. “Anyway” closes a side detail and returns to the main one. The listener always knows where the talk is going.
  - kind: heading
    text: Think aloud
  - kind: paragraph
    text: Part 3 questions are about people in general, and they are harder. Everyone needs time to think. Use a short phrase such as “Let me think” or “It depends” in place of a silence. If a sentence goes wrong, say “What I mean is” and go forward. Do not return to the beginning.
  - kind: example
    text: |-
      Examiner: Why do some people dislike working in teams?
      Candidate: Hmm, let me think. I suppose it's about control. If one person is late, everybody suffers. Having said that, most big jobs can't be done alone.
    note: The candidate gains a moment, gives a view, explains it and then adds the other side.
  - kind: heading
    text: Link like a speaker
  - kind: paragraph
    text: Words such as “furthermore” and “in conclusion” belong in essays. In conversation, use “also”, “so”, “but”, “actually” and “on top of that”. Choose each one for its meaning. A wrong linking word confuses the listener more than no linking word at all.
  - kind: tip
    text: Record the same answer three times, without writing it down. Keep the ideas and let the words change. Count your long pauses each time. Do not learn whole answers by heart, because they rarely fit the question.
