import { runFirstVisit } from './support/firstVisit';
import { test } from './support/fixtures';

test('a new user finds a sample course, its card and a live tee time', ({ page, stack }) =>
  runFirstVisit({ page, stack }, { query: 'sea otter', courseName: 'Slough' }));
