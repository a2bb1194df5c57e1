id: lesson-listening-detail-and-spelling
title: Getting the details right
criterion: listening_detail_and_spelling
minutes: 6
drill: listening-swimming-lessons
blocks:
  - kind: paragraph
    text: In many Listening questions you write the answer yourself. You can understand the speaker perfectly and still lose the mark through one wrong letter, a missing plural or an extra word. Three habits protect those marks.
  - kind: heading
    text: Predict before you listen
  - kind: paragraph
    text: Read the words on both sides of each gap and decide what is missing. Is it a name, a price, a date or a thing? If it is a thing, does the grammar need one or more than one? It is much easier to catch a word when you know what kind of word is coming.
  - kind: example
    text: |-
      The question says “___ are provided for all walkers”, with a limit of one word.
      You hear: “Bring your own lunch, but we’ll give everyone waterproof maps.”
    note: The verb “are” tells you to expect a plural, and “we’ll give” means “provided”. The answer is “maps”. “Map” is wrong, and “waterproof maps” breaks the word limit.
  - kind: heading
    text: Know your letters and numbers
  - kind: paragraph
    text: Unusual names are spelled for you, usually once. Write each letter as you hear it, and trust the letters more than the sound of the name. Common words are not spelled, so you must know them already. Practise the points below aloud until you no longer need to think about them.
  - kind: list
    items:
      - A rhymes with “day”, E with “see” and I with “my”.
      - G rhymes with “see”, but J rhymes with “day”.
      - “Double L” means LL, but “double you” is the letter W.
      - Thirteen, fourteen and fifteen end in a long sound and an N. Thirty, forty and fifty end in a short sound.
      - In phone numbers, 0 is “oh” or “zero”, and “double five” is 55.
      - “Six pounds fifty” is £6.50, and “a quarter to nine” is 8.45.
  - kind: example
    text: |-
      The form says “Name: Anna ___” and “Fee: £___”.
      You hear: “It’s Anna Graye, G-R-A-Y-E.” “Thank you. That’s fourteen pounds twenty, please.”
    note: The name sounds like the colour, but the letters give “Graye”. The fee is 14.20. Use digits, which are quicker and safer than words, and leave out the pound sign because it is already on the form.
  - kind: heading
    text: Check what you wrote
  - kind: paragraph
    text: When the recording ends, read each sentence with your answer in it. Count the words, check singular or plural, and look at the spelling. Use the word that you heard, without changing its form. British and American spellings are both accepted, and a word with a hyphen counts as one word.
  - kind: tip
    text: Keep a list of the words that you misspell, and test yourself every week. Start with Wednesday, February, address, restaurant, library and accommodation.
