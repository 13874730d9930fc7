const Sequencer = require('@jest/test-sequencer').default;

/** One worker compiles React Native while the others run the logic tests, so that no two compile the same files. */
module.exports = class extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests);
    const loadsEverything = sorted.find(({ path }) => path.endsWith('screens.test.tsx'));
    const turn = (test) => (test === loadsEverything ? 0 : test.path.endsWith('.ts') ? 1 : 2);
    return sorted.sort((a, b) => turn(a) - turn(b));
  }
};
