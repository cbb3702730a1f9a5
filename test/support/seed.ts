import fc from 'fast-check';

// Property tests give the same verdict on every run.
fc.configureGlobal({ seed: 20270108 });
