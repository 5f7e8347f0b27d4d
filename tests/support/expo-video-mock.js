const { createElement, useEffect, useMemo } = require("react");
const { View } = require("react-native");

/** Like the native player, it throws when it is used after its release. */
class FakeVideoPlayer {
  playing = false;
  currentTime = 0;
  bufferedPosition = 0;
  isReleased = false;
  statusListeners = new Set();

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
    if (eventName !== "statusChange")
      throw new Error(`eventName must be statusChange, received ${eventName}`);
    this.statusListeners.add(listener);
    return { remove: () => this.statusListeners.delete(listener) };
  }

  /** Tests call this in place of the stream's progress. */
  emitStatus(status) {
    this.statusListeners.forEach((listener) => listener({ status }));
  }
}

function useVideoPlayer(source) {
  const player = useMemo(() => new FakeVideoPlayer(source), [source]);
  // Releasing leaves `playing` set, since audio can outlive the native view.
  useEffect(() => () => player.release(), [player]);
  return player;
}

/** Tests reach the player through this view's props. */
function VideoView(props) {
  return createElement(View, { ...props, testID: "video-view" });
}

module.exports = { useVideoPlayer, VideoView };
