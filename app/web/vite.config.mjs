import {existsSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

const here = import.meta.dirname;

/** Without the worklets transform, the drawer's animated styles never move. */
const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: /node_modules\/react-native-(reanimated|worklets|gesture-handler|drawer-layout)\/.*\.js$/,
      code: /['"]worklet['"]|useAnimated|useDerivedValue/,
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [['react-native-worklets/plugin', {disableSourceMaps: true}]],
      }).then(result => result.code),
  },
};

/** Metro turns `require('x.png')` into an image source; here it becomes an imported URL. */
const requiredImages = {
  name: 'required-images',
  enforce: 'pre',
  transform: {
    filter: {id: /node_modules\/.*\.js$/, code: /require\(['"][^'"]+\.png['"]\)/},
    handler(code, file) {
      const imports = [];
      const body = code.replace(/require\(['"]([^'"]+\.png)['"]\)/g, (_, image) => {
        if (!existsSync(path.resolve(path.dirname(file), image))) {
          return 'undefined';
        }
        imports.push(`import image${imports.length} from '${image}?inline';`);
        return `image${imports.length - 1}`;
      });
      return imports.join('') + body;
    },
  },
};

const OCR_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** What card scanning loads by name. It stays out of assets/, so only those who scan fetch it. */
const ocrFiles = {
  name: 'ocr-files',
  generateBundle() {
    const {resolve} = createRequire(import.meta.url);
    for (const file of OCR_FILES) {
      const fileName = `ocr/${path.basename(file)}`;
      this.emitFile({type: 'asset', fileName, source: readFileSync(resolve(file))});
    }
  },
};

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig({
  base: '/app/',
  define: {__DEV__: 'false', global: 'globalThis', 'process.env': '{}'},
  resolve: {
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'],
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {
        find: /^(components|layouts|lib|locales|screens|services|store|theme)(?=\/|$)/,
        replacement: path.join(here, '../src/$1'),
      },
    ],
  },
  plugins: [
    requiredImages,
    worklets,
    ocrFiles,
    // Keeps the app's files in the browser, so that it opens with no network.
    VitePWA({
      registerType: 'autoUpdate',
      injectRegister: 'script-defer',
      manifest: {
        name: 'Workplace',
        theme_color: '#e06c00',
        icons: [{src: 'icon.svg', sizes: 'any', type: 'image/svg+xml'}],
      },
      workbox: {
        globPatterns: ['index.html', 'registerSW.js', 'assets/*.{js,css,ttf}'],
        maximumFileSizeToCacheInBytes: 12 * 1024 * 1024,
        clientsClaim: true,
        skipWaiting: true,
      },
    }),
  ],
  build: {
    outDir: path.join(here, '../../dist/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 8000,
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      checks: {pluginTimings: false, moduleLevelDirective: false},
    },
  },
});
