import { EventEmitter } from 'node:events';
import { createElement, useEffect, useMemo } from 'react';
import { Platform, View } from 'react-native';
import { phone } from '../phone';

// Follows expo-video's native source in what can trip the app up: the rate starts an iOS player,
// Android forgets an early seek, and a released player throws. It loads its source for real.
class Player extends EventEmitter {
  status = 'idle';
  playing = false;
  released = false;
  preservesPitch = Platform.OS === 'ios';
  #time = 0;
  #rate = 1;
  #wanted = false;

  constructor(source) {
    super();
    this.source = source;
    if (!source) return;
    phone.player = this;
    this.status = 'loading';
    this.#load().then(
      () => this.#ready(),
      () => this.fail(),
    );
  }

  async #load() {
    const { uri, headers } = this.source;
    if (await phone.files.has(uri)) return;
    if (!phone.online) throw new Error('No connection');
    await require('axios').get(uri, { headers: { ...headers, range: 'bytes=0-1' } });
  }

  #ready() {
    if (Platform.OS === 'android') this.#time = 0;
    this.#update('readyToPlay');
  }

  #update(status = this.status) {
    const [oldStatus, wasPlaying] = [this.status, this.playing];
    this.status = status;
    this.playing = this.#wanted && status === 'readyToPlay';
    if (status !== oldStatus) this.emit('statusChange', { status, oldStatus });
    if (this.playing !== wasPlaying) this.emit('playingChange', { isPlaying: this.playing });
  }

  #use() {
    if (this.released) throw new Error('Cannot use shared object that was already released');
  }

  #want(wanted) {
    this.#use();
    this.#wanted = wanted;
    this.#update();
  }

  addListener(event, listener) {
    this.on(event, listener);
    return { remove: () => this.off(event, listener) };
  }
  get currentTime() {
    this.#use();
    return this.#time;
  }
  set currentTime(second) {
    this.#use();
    this.#time = second;
  }
  get playbackRate() {
    return this.#rate;
  }
  set playbackRate(rate) {
    this.#rate = rate;
    if (Platform.OS === 'ios') this.#want(true);
  }
  play() {
    this.#want(true);
  }
  pause() {
    this.#want(false);
  }

  // For tests: what the network and the clock do to a player.
  fail() {
    this.#update('error');
  }
  stall() {
    this.#update('loading');
  }
  recover() {
    this.#update('readyToPlay');
  }
  advance(seconds) {
    if (this.playing) this.#time += seconds * this.#rate;
  }
}

export function useVideoPlayer(source, setUp) {
  const written = JSON.stringify(source);
  const player = useMemo(() => {
    const made = new Player(JSON.parse(written));
    setUp?.(made);
    return made;
  }, [written]); // eslint-disable-line react-hooks/exhaustive-deps -- as in the library
  useEffect(() => () => void (player.released = true), [player]);
  return player;
}

export const VideoView = () => createElement(View, { testID: 'video-view' });
