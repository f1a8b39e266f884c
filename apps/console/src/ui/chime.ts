import { SECOND_MS } from '@salon/domain/time/duration';

/** E5, then C5: a door bell. */
const CHIME_HERTZ = [659, 523];
const NOTE_SECONDS = 0.45;
const RING_SECONDS = 1;

export const CHIME_MS = (NOTE_SECONDS + RING_SECONDS) * SECOND_MS;

export function chime(audio: AudioContext): void {
  for (const [index, frequency] of CHIME_HERTZ.entries()) {
    const start = audio.currentTime + index * NOTE_SECONDS;
    const tone = new OscillatorNode(audio, { frequency });
    const volume = new GainNode(audio);
    volume.gain.setValueAtTime(0.5, start).exponentialRampToValueAtTime(0.001, start + RING_SECONDS);
    tone.connect(volume).connect(audio.destination);
    tone.start(start);
    tone.stop(start + RING_SECONDS);
  }
}
