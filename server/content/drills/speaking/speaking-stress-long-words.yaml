id: speaking-stress-long-words
title: Stress long words correctly
criterion: speaking_pronunciation
band: 6
minutes: 6
summary: Give each long word one clear, strong syllable in a Part 2 talk.
introduction: While you prepare, note five long words that you will need and mark the strong syllable in each. Make it longer and clearer when you speak.
items:
  - id: q1
    question_type: speaking_part_2
    prompt: Describe a school subject that you found interesting.
    points:
      - what the subject was
      - how it was taught
      - what you found difficult
    closing: and explain why it interested you.
    preparation_seconds: 60
    speaking_seconds: 120
    model_answer:
      text: |-
        The subject I enjoyed most was biology, which I studied for four years at secondary school. I wasn't particularly keen on science before that, so it came as a bit of a surprise.

        Our teacher was incredibly enthusiastic, and she believed in learning by doing. Instead of copying information from the board, we did an experiment nearly every week. Once she took us to a local river to investigate the effects of pollution. We collected insects above and below a factory, and then we had to identify them and give a presentation to the rest of the class.

        The most difficult part was definitely the vocabulary. There were hundreds of technical terms to memorise, and many of them looked almost identical. I also struggled with genetics, because you have to calculate probabilities, and mathematics has never been my strong point. Fortunately, a friend explained it to me using her own family photos.

        I think it interested me because it answered questions about everyday life, like why we get a fever or how plants know when it's spring. It gave me the opportunity to see how everything's connected, and it made me care much more about the environment. I didn't become a scientist in the end. I actually studied economics at university. But I've never lost that curiosity, and I still can't walk past a river without turning over a few stones.
      annotations:
        - quote: biology
          criterion: speaking_pronunciation
          comment: 'Words that end in “-ology” are stressed on “ol”: bi-OL-o-gy.'
        - quote: enthusiastic
          criterion: speaking_pronunciation
          comment: 'The main stress comes just before “-tic”: en-thu-si-AS-tic.'
        - quote: pollution
          criterion: speaking_pronunciation
          comment: 'The stress comes just before “-tion”: pol-LU-tion.'
        - quote: opportunity
          criterion: speaking_pronunciation
          comment: 'The main stress is on the third syllable: op-por-TU-ni-ty.'
        - quote: economics
          criterion: speaking_pronunciation
          comment: Say ec-o-NOM-ics. The stress moves from its place in e-CON-o-my.
    self_check:
      - I used at least five words of three or more syllables.
      - I can hear one strongest syllable in each of them.
      - My weak syllables are shorter and quieter.
      - I checked any doubtful words in a dictionary afterwards.
