import release from '../rolldown.config.js';

export default {
  ...release,
  input: 'dev/main.ts',
  output: { ...release.output, dir: '.cache/dev/server' },
};
