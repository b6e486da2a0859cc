import * as fc from 'fast-check';

fc.configureGlobal({ seed: 7810, numRuns: 200 });
