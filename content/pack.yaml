format: 1
name: Stillpond starter library
notice: >-
  The texts in this library were written by a language model, and the voice in its recordings is
  synthetic. A qualified mindfulness teacher should read the texts before they are used with
  participants.
