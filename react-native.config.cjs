module.exports = {
  dependencies: {
    // Only the local PushGateway uses it. Android cannot link by build type, so its release
    // manifest takes the library's permissions and receivers out instead.
    'react-native-notify-kit': { platforms: { ios: { configurations: ['Debug'] } } },
  },
};
