id: lesson-speaking-pronunciation
title: Being easy to understand
criterion: speaking_pronunciation
minutes: 6
drill: speaking-notice-sounds-and-stress
blocks:
  - kind: paragraph
    text: You do not need a British or an American accent. What matters is that the listener understands you without effort. Four habits make a large difference. Say the examples aloud as you read. CAPITALS show stress.
  - kind: heading
    text: Stress the right syllable
  - kind: paragraph
    text: Every longer word has one syllable that is stronger, longer and clearer than the others. Listeners use it to recognise the word. The stress can move when the ending changes. It usually falls just before “-tion”, “-ic” and “-ity”.
  - kind: example
    text: |-
      PHO-to-graph
      pho-TOG-ra-phy
      pho-to-GRAPH-ic
    note: One word family has three patterns. Make the weak syllables short and quiet, so that the strong one stands out.
  - kind: heading
    text: Stress the words that matter
  - kind: paragraph
    text: In a sentence, nouns, main verbs and adjectives are usually strong. Small words such as “to”, “of” and “and” are usually weak. The strongest stress goes on the information that is new or different.
  - kind: example
    text: |-
      Examiner: So you teach history?
      Candidate: No, I STUDY history.
      Examiner: So you study law?
      Candidate: No, I study HISTORY.
    note: The words are the same in both replies. The stress moves to the word that corrects the examiner.
  - kind: heading
    text: Finish your words
  - kind: paragraph
    text: Endings carry grammar. If the examiner cannot hear “-ed” or “-s”, a correct sentence sounds wrong. Follow the last sound of the word, not its last letter.
  - kind: list
    items:
      - After a “t” or “d” sound, “-ed” is an extra syllable, as in START-id.
      - After “p”, “k”, “f”, “s”, “sh” or “ch”, it sounds like “t”. “Helped” is “helpt”.
      - After a vowel or another voiced sound, it sounds like “d”. “Cleaned” is “cleand”.
      - After “s”, “z”, “sh”, “ch” or “j” sounds, a plural adds a syllable, as in DISH-iz.
  - kind: heading
    text: Keep similar sounds apart
  - kind: paragraph
    text: Two words that differ in only one sound are called a minimal pair. Examples are “ship” and “sheep”, “light” and “right”, and “vest” and “west”. You probably confuse only a few sounds, depending on your first language. Find those and practise them in pairs.
  - kind: example
    text: |-
      I often slip on the bus.
      I often sleep on the bus.
    note: For “slip”, relax your lips and keep the vowel short. For “sleep”, spread your lips as if you are smiling. One vowel changes the whole story.
  - kind: tip
    text: Choose ten seconds of a speaker that you like. Play it, pause, and copy the rhythm exactly. Record yourself and compare. Notice which words are strong and where the speaker pauses.
