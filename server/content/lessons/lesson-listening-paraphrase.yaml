id: lesson-listening-paraphrase
title: Hearing the same idea in new words
criterion: listening_paraphrase
minutes: 6
drill: listening-host-family
blocks:
  - kind: paragraph
    text: The question and the recording usually say the same thing in different words. This is called paraphrase. If you wait to hear the exact words of the question, the answer may pass without your noticing. You need to listen for the meaning.
  - kind: heading
    text: Five ways to say it differently
  - kind: list
    items:
      - A similar word. “Purchase” becomes “buy”.
      - An opposite with “not”. “Cheap” becomes “it doesn’t cost much”.
      - Examples instead of a group. “Furniture” becomes “tables, beds and chairs”.
      - A description instead of a name. “Temporary” becomes “it’s only there until March”.
      - Different grammar. “Booking is essential” becomes “you have to reserve a place”.
  - kind: paragraph
    text: Questions often use short, formal words, while speakers use longer, everyday phrases. Before the recording starts, look at each option and ask yourself how you would say it to a friend.
  - kind: example
    text: |-
      The question asks why a woman likes her gym. The options are “It is cheap”, “It is conveniently located” and “It has modern equipment”.
      You hear: “The equipment has seen better days, and it’s hardly cheap, but I can be there two minutes after leaving my desk.”
    note: Two minutes from her desk means “conveniently located”. You hear “equipment” and “cheap”, but both belong to wrong options. The right option shares no important word with the recording.
  - kind: heading
    text: Paraphrase around a gap
  - kind: paragraph
    text: In a completion question, the missing word is exactly the word that you hear. It is the words around the gap that change. Their order can change too, so the answer may come before the phrase that tells you it is the answer. Try to hold the whole sentence in your mind until the speaker finishes it.
  - kind: example
    text: |-
      The notes say “The bridge was closed because of damage caused by ___”.
      You hear: “Ice had opened up cracks in the stone, so the council stopped people from crossing.”
    note: “Opened up cracks” is the damage, and “stopped people from crossing” means closed. The answer, “ice”, is the last word of the note but the first word that you hear.
  - kind: heading
    text: Learn from every drill
  - kind: paragraph
    text: After a drill, replay the evidence for each question. Write the question’s phrase and the speaker’s phrase side by side, such as “delayed” and “running late”. Learning words in pairs like these prepares you for the way the test is written.
  - kind: tip
    text: When you hear the exact words of an option, do not choose it at once. Check that the whole sentence means the same thing.
