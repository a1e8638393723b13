import { expect } from '@playwright/test';

/** Records each audio element that the page plays from now on. expo-audio never attaches them. */
export function recordAudioElements(page) {
  return page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    window.audioElements = new Map();
    window.playedSoundIds = [];
    HTMLMediaElement.prototype.play = function () {
      const [, soundId] = decodeURIComponent(this.src).match(/\/([a-z_]+)[^/]*\.(wav|m4a)/);
      window.audioElements.set(soundId, this);
      window.playedSoundIds.push(soundId);
      return play.call(this);
    };
  });
}

export function listPlayedSounds(page) {
  return page.evaluate(() => window.playedSoundIds);
}

/** Waits until the playback position of `soundId` passes 1 second. */
export async function waitForPlayback(page, soundId) {
  await expect
    .poll(() => page.evaluate((id) => window.audioElements.get(id)?.currentTime ?? 0, soundId))
    .toBeGreaterThan(1);
}

/** Pauses the clock player from outside the app, as a call does. */
export function interruptPlayback(page) {
  return page.evaluate(() => window.audioElements.get('silence').pause());
}

export function failPlayback(page) {
  return page.evaluate(() => window.audioElements.get('silence').dispatchEvent(new Event('error')));
}
