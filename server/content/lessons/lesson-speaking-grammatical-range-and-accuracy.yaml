id: lesson-speaking-grammatical-range-and-accuracy
title: Building sentences as you speak
criterion: speaking_grammatical_range_and_accuracy
minutes: 6
drill: speaking-fix-common-slips
blocks:
  - kind: paragraph
    text: This criterion has two halves. Range is how many kinds of sentence you use. Accuracy is how often they are correct. Short, safe sentences limit your band even when they have no mistakes, so you need to try longer ones too.
  - kind: heading
    text: Listen for the tense
  - kind: paragraph
    text: The examiner's question usually shows you how to begin. Start in the same tense, then move to another time if you have more to say.
  - kind: list
    items:
      - “Do you…?” asks about habits. Begin with “I usually go”.
      - “Did you…?” asks about a finished time. Begin with “I went” or “I used to go”.
      - “How long have you…?” links past and present. Begin with “I've been going”.
      - “Would you…?” asks you to imagine. Begin with “I'd go”.
  - kind: example
    text: |-
      Examiner: Did you like vegetables as a child?
      Candidate: No, I hated them. But I've been cooking for myself since last year, and now I eat them every day.
    note: The answer starts in the past, like the question. Then it moves to the present. That is three verb forms in two natural sentences.
  - kind: heading
    text: Join your ideas
  - kind: paragraph
    text: A complex sentence is simply two ideas joined by a word such as “because”, “although”, “when”, “if”, “who” or “which”. You do not need to plan it all before you start. Say one idea, then add a comment with “which”.
  - kind: example
    text: |-
      Simple: I have a cousin. She lives in Lisbon. I can stay there for free. That's great.
      Joined: I have a cousin who lives in Lisbon, so I can stay there for free, which is great.
    note: “Who” replaces “she”. Do not keep both, as in “a cousin who she lives in Lisbon”.
  - kind: heading
    text: Imagine and guess
  - kind: paragraph
    text: Part 3 often asks about changes and the future. Use “might” or “is likely to” when you are not sure. Use “if” with a past verb, followed by “would”, for a situation that is not real.
  - kind: example
    text: |-
      Examiner: How could people be persuaded to recycle more?
      Candidate: If they got a little money back for each bottle, they'd probably make the effort.
    note: “Got” is a past form, but here it shows an imagined present. “Would” goes in the other half of the sentence, not after “if”.
  - kind: heading
    text: Know your own slips
  - kind: paragraph
    text: Most learners repeat the same few mistakes. Common ones are a missing “-s” after “he” or “she”, a missing “a” or “the”, and present verbs in a past story. If you notice a slip, correct that word and carry on.
  - kind: tip
    text: Write down 30 seconds of your own recording, exactly as you said it. Find your most frequent mistake, and listen for only that one this week.
