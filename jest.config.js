module.exports = {
  roots: ['<rootDir>/test/logic'],
  setupFiles: ['<rootDir>/test/support/likeHermes.js', '<rootDir>/test/support/seedProperties.js'],
  maxWorkers: 2,
  testTimeout: 120000,
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@shopify|uuid|image-dimensions)/)',
  ],
};
