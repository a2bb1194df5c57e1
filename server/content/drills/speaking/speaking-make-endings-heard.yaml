id: speaking-make-endings-heard
title: Make your word endings heard
criterion: speaking_pronunciation
band: 5.5
minutes: 4
summary: Say “-ed” and “-s” endings clearly in Part 1.
introduction: Answer all three questions in one recording. Finish every past verb and every plural, then listen for those endings.
items:
  - id: q1
    question_type: speaking_part_1
    prompt: Let's talk about your first school.
    points:
      - How did you get to school each day?
      - Which lessons did you enjoy most?
      - What did you do when classes finished?
    preparation_seconds: 15
    speaking_seconds: 75
    model_answer:
      text: |-
        I walked, because we lived only a few streets away. My two best friends waited for me at the corner, and we talked and laughed all the way there. When it rained, my dad dropped us off at the gates, but that hardly ever happened.

        I loved the art classes most. We painted pictures and made little houses out of old boxes. The teacher never shouted, even when we mixed up all the colours and forgot to wash the brushes. I liked science too, but I hated spelling tests.

        Well, lessons ended at three, and I usually stayed outside and played games with the other kids. Then I rushed home and watched cartoons for a couple of hours. I only started my homework when my parents arrived, so they always believed I worked really hard.
      annotations:
        - quote: I walked
          criterion: speaking_pronunciation
          comment: 'One syllable that ends in a “t” sound: “walkt”.'
        - quote: waited
          criterion: speaking_pronunciation
          comment: 'After “t”, the ending is an extra syllable: WAIT-id.'
        - quote: When it rained
          criterion: speaking_pronunciation
          comment: One syllable that ends in a “d” sound. Do not say “rain-id”.
        - quote: dropped us off
          criterion: speaking_pronunciation
          comment: 'Join the final “t” sound to the next vowel: “drop-tus-off”.'
        - quote: little houses out of old boxes
          criterion: speaking_pronunciation
          comment: 'Both plurals gain a syllable: HOUS-iz and BOX-iz.'
    self_check:
      - I can hear the ending of every regular past verb.
      - I made “-ed” a syllable only after a “t” or “d” sound.
      - I can hear the ending of every plural.
      - I did not add a vowel after a final consonant.
