import type { Language } from '@salon/domain/people/profile';
import { stringsIn } from '@salon/frontend/strings';
import { useEffect, useSyncExternalStore } from 'react';
import { boardStrings } from '../../../strings/in-store.ts';
import { CHIME_MS, chime } from '../../../ui/chime.ts';

const audio = new AudioContext();

function speak(text: string, lang: Language): void {
  // A television's browser may have no speech.
  window.speechSynthesis?.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang }));
}

interface Call {
  number: number;
  chair: number | null;
}

/** A chime, and then each number and its chair in each language. */
export function announce(calls: readonly Call[], languages: readonly Language[]): void {
  // A chime that was held back would ring at the next tap, long after its call.
  if (audio.state !== 'running') return;
  chime(audio);
  setTimeout(() => {
    for (const { number, chair } of calls)
      for (const language of languages)
        speak(stringsIn(boardStrings, language).spoken(number, chair), language);
  }, CHIME_MS);
}

function allowSound(): void {
  if (audio.state === 'running') return;
  // Safari allows speech only after some has begun within a tap.
  speak('', 'en');
  void audio.resume().then(() => chime(audio));
}

function onAudioChange(listener: () => void): () => void {
  audio.addEventListener('statechange', listener);
  return () => audio.removeEventListener('statechange', listener);
}

/** Whether the browser lets the page make sound. A tap anywhere asks it to. */
export function useSoundAllowed(): boolean {
  useEffect(() => {
    addEventListener('click', allowSound);
    return () => removeEventListener('click', allowSound);
  }, []);
  return useSyncExternalStore(onAudioChange, () => audio.state === 'running');
}
