const { createElement, useEffect, useMemo } = require("react");
const { View } = require("react-native");

/** Like the native player, it throws when it is used after its release. */
class FakeVideoPlayer {
  playing = false;
  currentTime = 0;
  bufferedPosition = 0;
  isReleased = false;
  listeners = { sourceLoad: new Set(), statusChange: new Set() };

  constructor(source) {
    this.source = source;
  }

  assertNotReleased() {
    if (this.isReleased) throw new Error("player was already released");
  }

  release() {
    this.isReleased = true;
  }

  play() {
    this.assertNotReleased();
    this.playing = true;
  }

  pause() {
    this.assertNotReleased();
    this.playing = false;
  }

  async replaceAsync(source) {
    this.assertNotReleased();
    this.source = source;
    this.currentTime = 0;
    this.emitStatus("idle");
  }

  seekBy(seconds) {
    this.assertNotReleased();
    this.currentTime += seconds;
  }

  addListener(eventName, listener) {
    this.listeners[eventName].add(listener);
    return { remove: () => this.listeners[eventName].delete(listener) };
  }

  emitSourceLoad() {
    this.listeners.sourceLoad.forEach((listener) => listener({}));
  }

  /** Tests call this in place of the stream's progress. */
  emitStatus(status) {
    this.listeners.statusChange.forEach((listener) => listener({ status }));
  }
}

function useVideoPlayer(source, setUp) {
  const player = useMemo(() => {
    const newPlayer = new FakeVideoPlayer(source);
    setUp?.(newPlayer);
    return newPlayer;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The library runs setUp once for each source.
  }, [source]);
  // Releasing leaves `playing` set, since audio can outlive the native view.
  useEffect(() => () => player.release(), [player]);
  return player;
}

/** Tests reach the player through this view's props. */
function VideoView(props) {
  return createElement(View, { ...props, testID: "video-view" });
}

module.exports = { useVideoPlayer, VideoView };
