import type { KnipConfig } from 'knip';

// Knip runs the app's config, which refuses to load without a server address.
process.env.API_URL ??= 'https://api.example.com';

export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      entry: [
        'bench/{main,*.bench}.ts',
        'test/browser/{serve,playwright.config,*.spec}.ts',
        'test/support/*',
      ],
      // Tests take these from the app, so that there is only ever one copy.
      ignoreDependencies: [
        'expo',
        '@expo/ui',
        'react',
        'react-native-safe-area-context',
        '@testing-library/react-native',
      ],
      // The peer has its own package.json, outside the default install.
      ignore: ['bench/peer/**'],
    },
    core: { entry: ['**/*.test.ts'], includeEntryExports: true },
    server: { entry: ['**/*.test.ts'], includeEntryExports: true },
    app: {
      entry: ['**/*.{ios,android}.ts', '**/*.test.{ts,tsx}', 'plugins/*', 'targets/*/*.js'],
      // Loaded by the Markdown library, expo-auth-session and Expo's own tools.
      ignoreDependencies: [
        'punycode',
        'expo-web-browser',
        'babel-plugin-react-compiler',
        'expo-updates',
      ],
      ignoreUnresolved: ['babel-jest'],
    },
    dev: {
      entry: [
        '{run,eval,replay,openapi}/main.ts',
        'eval/parts/*.ts',
        '*.config.*',
        '**/*.test.ts',
        // Used from test/ and bench/.
        '{chromium,run/preview,device/node-services,health/reading-device}.ts',
      ],
      ignoreDependencies: ['@dawnline/app', 'expo-dev-client'],
      // Its native modules and config plugins are the app's.
      expo: false,
    },
  },
} satisfies KnipConfig;
