import type { Translation } from '../types';
import { about } from './about';
import { backup } from './backup';
import { calendar } from './calendar';
import { categories } from './categories';
import { common } from './common';
import { diary } from './diary';
import { disclaimer } from './disclaimer';
import { errors } from './errors';
import { focus } from './focus';
import { goalEditor } from './goalEditor';
import { goalLibrary } from './goalLibrary';
import { help } from './help';
import { inspiration } from './inspiration';
import { library } from './library';
import { lock } from './lock';
import { onboarding } from './onboarding';
import { progress } from './progress';
import { reminders } from './reminders';
import { settings } from './settings';
import { share } from './share';
import { sos } from './sos';
import { today } from './today';

export const ru: Translation<'ru'> = {
  about,
  backup,
  calendar,
  categories,
  common,
  diary,
  disclaimer,
  errors,
  focus,
  goalEditor,
  goalLibrary,
  help,
  inspiration,
  library,
  lock,
  onboarding,
  progress,
  reminders,
  settings,
  share,
  sos,
  today,
};
