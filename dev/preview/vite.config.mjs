import path from 'node:path';
import {transformAsync} from '@babel/core';
import {createFilter, defineConfig, transformWithOxc} from 'vite';

const projectDirectory = path.resolve(import.meta.dirname, '../..');
const isProjectSource = createFilter(['src/**/*.js', 'dev/**/*.js'], null, {
  resolve: projectDirectory,
});

// The UI libraries ship their own browser renderers as `.web.js` files, some with untranspiled JSX.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx'};

const transformWorklets = async (source, filename) => {
  const {code, map} = await transformAsync(source, {
    filename,
    configFile: false,
    parserOpts: {plugins: ['jsx']},
    plugins: ['react-native-worklets/plugin'],
    sourceMaps: true,
  });
  return {code, map};
};

// The zoom library relies on the app's Babel step for its worklets, which Metro runs on all packages.
const zoomLibraryPlugin = {
  name: 'zoom-library-worklets',
  transform: {
    filter: {id: /node_modules\/react-native-zoom-toolkit\//},
    handler: transformWorklets,
  },
};

const projectSourcePlugin = {
  name: 'project-source',
  enforce: 'pre',
  async transform(source, filename) {
    if (!isProjectSource(filename)) {
      return null;
    }
    const {code, map} = await transformWorklets(source, filename);
    return transformWithOxc(code, filename, {lang: 'jsx'}, map);
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [zoomLibraryPlugin, projectSourcePlugin],
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
  },
  resolve: {
    extensions,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: /^~/, replacement: `${projectDirectory}/src/`},
    ],
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {moduleTypes, plugins: [zoomLibraryPlugin], resolve: {extensions}},
  },
  build: {
    outDir: path.join(projectDirectory, 'dist/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    // The libraries' 'use client' directives matter only to server rendering.
    rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
  },
  server: {host: '127.0.0.1', port: Number(process.env.PREVIEW_PORT ?? 5173), strictPort: true},
}));
