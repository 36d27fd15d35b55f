import account from './account.json';
import beat from './beat.json';
import common from './common.json';
import files from './files.json';
import focus from './focus.json';
import pattern from './pattern.json';
import setlists from './setlists.json';
import settings from './settings.json';
import song from './song.json';
import stage from './stage.json';
import storage from './storage.json';

export default {
  account,
  beat,
  common,
  files,
  focus,
  pattern,
  setlists,
  settings,
  song,
  stage,
  storage,
};
