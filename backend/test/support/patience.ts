// No test here measures time, so a busy machine should slow them down and fail none.
jest.setTimeout(120_000);
