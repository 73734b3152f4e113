import { writeDuas } from './duas';
import { writePlaces } from './places';
import { writeQuran } from './quran';

// Extracts the bundled texts and places from pinned packages into git-ignored files.
void Promise.all([writeQuran(), writeDuas(), writePlaces()]);
