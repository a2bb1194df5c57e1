id: lesson-speaking-lexical-resource
title: Finding the right words as you speak
criterion: speaking_lexical_resource
minutes: 6
drill: speaking-everyday-word-partners
blocks:
  - kind: paragraph
    text: Lexical Resource means your vocabulary and how well you use it. Rare words alone do not raise your band. What helps is saying exactly what you mean, putting words together naturally, and carrying on when a word is missing.
  - kind: heading
    text: Be exact
  - kind: paragraph
    text: Words such as “good”, “nice”, “bad” and “thing” fit almost anywhere, so they tell the listener very little. When one comes to mind, ask yourself “In what way?” and say that instead.
  - kind: example
    text: |-
      Examiner: What is your room like?
      First try: It's nice, but the view is bad.
      Better: It's bright and airy, but it looks out onto a car park.
    note: None of the new words is difficult, but now the examiner can picture the room.
  - kind: heading
    text: Learn words with their partners
  - kind: paragraph
    text: Many English words have usual partners, called collocations. People will understand “strong rain”, but they say “heavy rain”. When you meet a new word, write down the whole phrase and say it aloud in a sentence about your own life.
  - kind: list
    items:
      - "Verb and noun: make a mistake, keep a promise, catch a cold"
      - "Adjective and noun: a close friend, a strong accent, a balanced diet"
      - "Adverb and adjective: highly skilled, bitterly cold"
      - "Phrasal verbs: grow up, eat out, run out of time"
  - kind: heading
    text: Talk around a missing word
  - kind: paragraph
    text: Everyone forgets words in a test. Do not stop, and do not use your own language. Say what kind of thing it is, then what it does or what it looks like. This is called paraphrase, and it is a skill that examiners listen for.
  - kind: example
    text: |-
      Examiner: What did you take on the camping trip?
      Candidate: A tent, and one of those metal bottles that keep your tea hot all day.
    note: The candidate has forgotten “flask”, but the meaning is clear and there is no silence.
  - kind: heading
    text: Sound like a person talking
  - kind: paragraph
    text: The test is a polite conversation. Very formal words sound as if you have learned them by heart, and heavy slang sounds careless. An idiom helps only when it fits and every word of it is right. One natural phrase is worth more than five forced ones.
  - kind: example
    text: |-
      Examiner: What do you do on Friday evenings?
      Too formal: I consume a meal with my acquaintances.
      Natural: I usually grab a bite to eat with a few friends.
    note: “Grab a bite to eat” uses short words, but it shows more skill because it suits the situation.
  - kind: tip
    text: Listen to one of your recordings and note every “good”, “nice” and “very”. Find a more exact phrase for three of them, then record the answer again.
