export default {
  workspaces: {
    '.': { entry: ['.ci/*.js'] },
    app: {
      // Native peer dependencies of expo-font and expo-linking, which autolinking must find.
      ignoreDependencies: ['expo-asset', 'expo-constants'],
    },
    backoffice: {
      // A style sheet loads its font files by URL.
      ignoreDependencies: ['@fontsource-variable/inter'],
    },
    dev: {
      entry: ['app.config.cjs', 'console/page/main.js'],
      // Autolinking adds it to the development build.
      ignoreDependencies: ['expo-dev-client'],
      // Its Expo config extends the app's, whose plugins are the app's dependencies.
      expo: false,
    },
  },
};
