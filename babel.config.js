// Read by Jest only. Metro applies the same preset, with the same profile, by default.
module.exports = {
  presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
};
