import { getCatalogueDirectory } from '@marram/dev/database/templates';
import { runFirstVisit } from './support/firstVisit';
import { test } from './support/fixtures';

test.skip(!getCatalogueDirectory(), 'CATALOGUE_DIR is not set');
test.use({ catalogue: 'real' });

test('a new user finds Torrey Pines, its card and a live tee time', ({ page, stack }) =>
  runFirstVisit({ page, stack }, { query: 'torrey pines', courseName: 'South' }));
