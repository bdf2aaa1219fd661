const player = {
  status: 'readyToPlay',
  addListener: () => ({ remove: jest.fn() }),
  pause: jest.fn(),
  play: jest.fn(),
};

module.exports = { useVideoPlayer: jest.fn(() => player), VideoView: 'VideoView' };
